import { shiftOf } from "@drinking-habit/core/coach/myDay";
import { PLAN_MAX } from "@drinking-habit/core/limits";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Card, Figure, ListRow, Note, Notice, Row, Toggle } from "../../../components";
import { useLocale } from "../../../state/locale";
import { changeSwitches, useConditions, useGlasses, useMyDay } from "../../../state/plan";
import GlassPicture from "./GlassPicture";
import MomentsCard from "./MomentsCard";
import RemindersCard from "./RemindersCard";
import SwapCard from "./SwapCard";

const MyDayCard = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const myDay = useMyDay();
  return (
    <Card testID="my-day">
      <Row spread wrap>
        <AppText variant="heading">{t.plan.myDay.title}</AppText>
        <AppText variant="label" tone="accentLight">
          {t.plan.myDay.shifts[shiftOf(myDay)]}
        </AppText>
      </Row>
      <Row wrap gap="lg">
        <Figure label={t.plan.myDay.wakeTime} value={myDay.wakeTime} style={styles.half} />
        <Figure label={t.plan.myDay.bedTime} value={myDay.bedTime} style={styles.half} />
      </Row>
      <Button
        kind="secondary"
        label={t.plan.myDay.change}
        onPress={() => navigation.navigate("MyDay")}
        testID="open-my-day"
      />
    </Card>
  );
};

const ConditionsCard = () => {
  const { t } = useLocale();
  const conditions = useConditions();
  const switching = useMutation({ mutationFn: (changes) => changeSwitches(changes) });
  return (
    <Card title={t.plan.conditions.title}>
      {["isPregnant", "hasFluidLimit"].map((condition) => (
        <Toggle
          key={condition}
          {...t.plan.conditions[condition]}
          value={conditions[condition]}
          onChange={(isOn) => switching.mutate({ [condition]: isOn })}
          testID={`condition-${condition}`}
        />
      ))}
      {switching.isError && <Notice isError>{t.common.saveFailed}</Notice>}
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
      <MomentsCard />
      <RemindersCard title={t.plan.reminders.title} />
      <SwapCard title={t.plan.swap.title} />
      <GlassesCard />
      <MyDayCard />
      <ConditionsCard />
    </>
  );
};

const styles = StyleSheet.create({ half: { flexGrow: 1 } });

export default PlanView;
