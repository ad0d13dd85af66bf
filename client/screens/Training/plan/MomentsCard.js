import { currentMoments, EVERY_DAY, momentWeeks, weekdayOf } from "@drinking-habit/core/coach/moments";
import { plannedMl } from "@drinking-habit/core/coach/proposedPlan";
import { timeOf } from "@drinking-habit/core/days";
import { PLAN_MAX } from "@drinking-habit/core/limits";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Card, DrinkPicture, Figure, Note, Row } from "../../../components";
import { useNow, useToday } from "../../../state/clock";
import { useRecentLog } from "../../../state/coachLog";
import { useLocale } from "../../../state/locale";
import { useConditions, useMoments, useMyDay, useTargetMl } from "../../../state/plan";
import DayBar from "./DayBar";
import MomentRow from "./MomentRow";

const WATER = { category: "water" };

const sumOf = (weeks, count) => weeks.reduce((sum, week) => sum + week[count], 0);

const MomentList = () => {
  const { t } = useLocale();
  const now = useNow();
  const myDay = useMyDay();
  const entries = useRecentLog()?.entries;
  const weeks = momentWeeks(useMoments(), entries ?? [], now);
  const due = weeks
    .filter(({ days }) => days.at(-1).status !== "free")
    .map(({ moment, days }) => ({ ...moment, isKept: days.at(-1).status === "kept" }));

  const figure = (keptCount, dueCount) =>
    entries && dueCount > 0 ? { value: keptCount, unit: t.plan.moments.of(dueCount) } : { value: "–" };

  return (
    <>
      <Row wrap gap="lg">
        <Figure
          label={t.plan.moments.today}
          {...figure(due.filter(({ isKept }) => isKept).length, due.length)}
          style={styles.half}
          testID="kept-today"
        />
        <Figure
          label={t.plan.moments.lastWeek}
          {...figure(sumOf(weeks, "keptCount"), sumOf(weeks, "dueCount"))}
          style={styles.half}
          testID="kept-in-week"
        />
      </Row>
      <DayBar myDay={myDay} marks={due} time={timeOf(now)} />
      <View>
        {weeks.map((week) => (
          <MomentRow key={week.moment.id} {...week} />
        ))}
      </View>
    </>
  );
};

const MomentsCard = () => {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const targetMl = useTargetMl();
  const moments = currentMoments(useMoments());
  const { hasFluidLimit } = useConditions();
  const isEmpty = moments.length === 0;
  const hasRoom = moments.length < PLAN_MAX.moments;
  const isShort = EVERY_DAY.some((weekday) => plannedMl(moments, weekday) < targetMl);

  return (
    <Card hero title={t.plan.moments.title} testID="moments">
      {isEmpty ? (
        <>
          <Row style={styles.picture}>
            {[0.2, 0.45, 0.7, 0.95].map((fill) => (
              <DrinkPicture key={fill} drink={WATER} fill={fill} size={56} />
            ))}
          </Row>
          <AppText>{t.plan.moments.empty}</AppText>
        </>
      ) : (
        <>
          <MomentList />
          <Note testID="planned-today">
            {t.plan.moments.planned(format.ml(plannedMl(moments, weekdayOf(today))), format.ml(targetMl))}
          </Note>
        </>
      )}
      {hasRoom && isShort && !hasFluidLimit && (
        <Button
          kind={isEmpty ? "primary" : "secondary"}
          label={isEmpty ? t.plan.proposal.open : t.plan.proposal.complete}
          onPress={() => navigation.navigate("ProposedPlan")}
          testID="propose-plan"
        />
      )}
      {hasRoom ? (
        <Button
          kind="secondary"
          icon="plus"
          label={t.plan.moments.add}
          onPress={() => navigation.navigate("Moment")}
          testID="add-moment"
        />
      ) : (
        <Note>{t.plan.moments.full(PLAN_MAX.moments)}</Note>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ half: { flexGrow: 1 }, picture: { justifyContent: "center" } });

export default MomentsCard;
