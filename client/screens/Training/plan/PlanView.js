import { CONDITIONS } from "@drinking-habit/core/coach/myDay";
import { PLAN_MAX } from "@drinking-habit/core/limits";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button, Card, ListRow, Note } from "../../../components";
import { useLocale } from "../../../state/locale";
import { useConditions, useGlasses, useMyDay } from "../../../state/plan";
import GlassPicture from "./GlassPicture";
import MomentsCard from "./MomentsCard";
import RemindersCard from "./RemindersCard";
import SwapCard from "./SwapCard";

const MyDayCard = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { wakeTime, bedTime } = useMyDay();
  const conditions = useConditions();
  const applying = CONDITIONS.filter((name) => conditions[name]).map((name) => t.plan.conditions[name].label);
  return (
    <Card flush>
      <ListRow
        icon="sunrise"
        title={`${t.plan.myDay.title}: ${wakeTime}–${bedTime}`}
        subtitle={applying.join(", ") || t.plan.myDay.holds}
        onPress={() => navigation.navigate("MyDay")}
        testID="open-my-day"
      />
    </Card>
  );
};

const GlassesCard = () => {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const glasses = useGlasses();
  return (
    <Card title={t.plan.glasses.title}>
      {glasses.length === 0 ? (
        <Note>{t.plan.glasses.empty}</Note>
      ) : (
        <View>
          {glasses.map((glass, index) => (
            <ListRow
              key={glass.id}
              title={glass.name}
              subtitle={format.ml(glass.amountMl)}
              leading={<GlassPicture amountMl={glass.amountMl} />}
              divided={index > 0}
              onPress={() => navigation.navigate("Glass", { glass })}
              testID="glass-row"
            />
          ))}
        </View>
      )}
      {glasses.length < PLAN_MAX.glasses ? (
        <Button
          kind="secondary"
          icon="plus"
          label={t.plan.glasses.add}
          onPress={() => navigation.navigate("Glass")}
          testID="add-glass"
        />
      ) : (
        <Note>{t.plan.glasses.full(PLAN_MAX.glasses)}</Note>
      )}
    </Card>
  );
};

/** The cards of My plan, for a scrolling screen. */
const PlanView = () => {
  const { t } = useLocale();
  return (
    <>
      <MyDayCard />
      <MomentsCard />
      <RemindersCard title={t.plan.reminders.title} />
      <SwapCard title={t.plan.swap.title} />
      <GlassesCard />
    </>
  );
};

export default PlanView;
