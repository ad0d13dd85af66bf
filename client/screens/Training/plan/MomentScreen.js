import { checkMoment, currentMoments, EVERY_DAY } from "@drinking-habit/core/coach/moments";
import { addMinutes, isAsleep } from "@drinking-habit/core/coach/myDay";
import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { PLAN_MAX } from "@drinking-habit/core/limits";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  AmountField,
  AppText,
  Card,
  DateTimeField,
  EmptyState,
  Field,
  FieldFrame,
  ListRow,
  Notice,
  QualityBadge,
  Row,
  Screen,
  Toggle,
  Touchable,
} from "../../../components";
import { colors, radius, space } from "../../../constants/theme";
import useParamChange from "../../../hooks/useParamChange";
import { useLocale } from "../../../state/locale";
import { planMoments, removeMoment, useMoments, useMyDay, useUsualGreenDrink } from "../../../state/plan";
import PlanForm from "./PlanForm";

// Where the week does not fit in one line, the weekend moves down as a whole.
const WEEK_PARTS = [EVERY_DAY.slice(0, 5), EVERY_DAY.slice(5)];

const Weekdays = ({ value, onChange, error }) => {
  const { t } = useLocale();
  const checkbox = (weekday) => {
    const name = t.plan.moment.weekdayNames[weekday - 1];
    const isChosen = value.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-checked={isChosen}
        label={name}
        onPress={() =>
          onChange(EVERY_DAY.filter((day) => (day === weekday ? !isChosen : value.includes(day))))
        }
        style={[styles.weekday, isChosen && styles.chosen]}
        testID="moment-weekday"
      >
        <AppText variant="label" tone={isChosen ? "onAccent" : "muted"}>
          {name.slice(0, 2)}
        </AppText>
      </Touchable>
    );
  };
  return (
    <FieldFrame label={t.plan.moment.weekdays} error={error}>
      <Row wrap gap="xs" role="group" aria-label={t.plan.moment.weekdays}>
        {WEEK_PARTS.map((part) => (
          <Row key={part[0]} wrap gap="xs" style={styles.part}>
            {part.map(checkbox)}
          </Row>
        ))}
      </Row>
    </FieldFrame>
  );
};

const formOf = ({ cue, drink, amountMl, weekdays, time }, myDay) => ({
  cue,
  drink,
  amount: String(amountMl),
  weekdays,
  // A new moment has none yet, and starts as a timed one.
  hasTime: time !== null,
  time: time ?? addMinutes(myDay.wakeTime, 180),
});

const MomentScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const { moment, picked } = route.params ?? {};
  const myDay = useMyDay();
  const usual = useUsualGreenDrink();
  const [saved] = useState(formOf(moment ?? { cue: "", weekdays: EVERY_DAY, ...usual }, myDay));
  const [form, setForm] = useState(saved);
  const [isFull] = useState(currentMoments(useMoments()).length >= PLAN_MAX.moments && !moment);
  const change = (fields) => setForm({ ...form, ...fields });
  useParamChange(picked, () => change({ drink: picked }));
  const { value, errors = {} } = checkMoment({ ...form, time: form.hasTime ? form.time : null });

  if (isFull) {
    return (
      <Screen title={t.plan.moment.new}>
        <EmptyState icon="clock" title={t.plan.moments.full(PLAN_MAX.moments)} />
      </Screen>
    );
  }

  const cueErrors = { blank: t.plan.moment.cueBlank, tooLong: t.plan.nameTooLong(PLAN_MAX.name) };
  return (
    <PlanForm
      title={moment ? t.plan.moment.edit : t.plan.moment.new}
      isValid={Boolean(value)}
      hasChanges={JSON.stringify(form) !== JSON.stringify(saved)}
      onSave={() => planMoments([{ ...moment, ...value }])}
      removal={moment && { question: t.plan.moment.removeTitle, run: () => removeMoment(moment.id) }}
    >
      {(showsErrors) => (
        <>
          <Field
            label={t.plan.moment.cue}
            placeholder={t.plan.moment.cueExample}
            value={form.cue}
            onChangeText={(cue) => change({ cue })}
            error={showsErrors && cueErrors[errors.cue]}
            testID="moment-cue"
          />
          <Toggle
            label={t.plan.moment.hasTime}
            description={form.hasTime ? t.plan.moment.timedRule : t.plan.moment.untimedRule}
            value={form.hasTime}
            onChange={(hasTime) => change({ hasTime })}
            testID="moment-has-time"
          />
          {form.hasTime && (
            <DateTimeField
              mode="time"
              label={t.plan.moment.time}
              value={form.time}
              onChange={(time) => change({ time })}
              error={showsErrors && errors.time && t.plan.timeIncomplete}
              testID="moment-time"
            />
          )}
          {form.hasTime && !errors.time && isAsleep(myDay, form.time) && (
            <Notice icon="moon">{t.plan.moment.asleep}</Notice>
          )}
          <Weekdays
            value={form.weekdays}
            onChange={(weekdays) => change({ weekdays })}
            error={errors.weekdays && t.plan.moment.noWeekday}
          />
          <FieldFrame label={t.plan.moment.drink} error={errors.drink && t.plan.moment.alcohol}>
            <Card flush>
              <ListRow
                title={form.drink.name}
                subtitle={t.plan.moment.changeDrink}
                label={[
                  form.drink.name,
                  t.plan.moment.changeDrink,
                  t.quality.name[qualityOf(form.drink)],
                ].join(", ")}
                trailing={<QualityBadge quality={qualityOf(form.drink)} />}
                onPress={() => navigation.navigate("PickDrink", { returnTo: route.name })}
                testID="moment-drink"
              />
            </Card>
          </FieldFrame>
          <View style={styles.group}>
            <AmountField
              drink={form.drink}
              text={form.amount}
              offeredMl={Number(saved.amount)}
              onChange={(amount) => change({ amount })}
              error={showsErrors && errors.amountMl}
            />
          </View>
        </>
      )}
    </PlanForm>
  );
};

const styles = StyleSheet.create({
  group: { gap: space.sm },
  part: { maxWidth: "100%" },
  weekday: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.accentLight, backgroundColor: colors.accentLight },
});

export default MomentScreen;
