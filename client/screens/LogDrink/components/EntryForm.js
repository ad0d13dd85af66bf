import { addDays, dayOf, timeOf, wallTimeOf } from "@drinking-habit/core/days";
import { AMOUNT_PRESETS_ML, earliestEntryDay, readTakenAt } from "@drinking-habit/core/log/entries";
import { AMOUNT_ML } from "@drinking-habit/core/limits";
import { readMillilitres } from "@drinking-habit/core/numbers";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  Choices,
  DateTimeField,
  Field,
  Notice,
  QualityVerdict,
  Row,
} from "../../../components";
import { space } from "../../../constants/theme";
import { useTextScale } from "../../../device/textScale";
import useTask from "../../../hooks/useTask";
import { useToday } from "../../../state/clock";
import { useLocale } from "../../../state/locale";

const momentOf = (entry, now) =>
  entry ? { day: entry.day, time: wallTimeOf(entry) } : { day: dayOf(now), time: timeOf(now) };

/**
 * Amount and time for a drink. `onSave({ amountMl, stamp })` gets no stamp while the time is untouched: a new
 * entry then takes the moment of saving, and an old one keeps its own.
 */
const EntryForm = ({ drink, entry, offeredMl, draft, onDraftChange, onSave, onDetails, children }) => {
  const { t, format } = useLocale();
  const today = useToday();
  const [initialMoment] = useState(() => momentOf(entry, new Date()));
  const [errors, setErrors] = useState({});
  const fieldWidth = { flexGrow: 1, flexBasis: 120 * useTextScale() };

  const { amountText = String(offeredMl), day = initialMoment.day, time = initialMoment.time } = draft;
  const amount = readMillilitres(amountText, AMOUNT_ML);
  const amounts = [...new Set([...AMOUNT_PRESETS_ML, offeredMl])].sort((a, b) => a - b);

  const change = (fields) => {
    setErrors({});
    onDraftChange({ ...draft, ...fields });
  };

  const saving = useTask(async () => {
    const isUntouched = day === initialMoment.day && time === initialMoment.time;
    const takenAt = isUntouched ? {} : readTakenAt({ day, time }, new Date());
    setErrors({ amount: amount.error, time: takenAt.error });
    if (!amount.error && !takenAt.error) await onSave({ amountMl: amount.value, stamp: takenAt.value });
  });

  const earliest = earliestEntryDay(today);
  return (
    <>
      <ScrollView
        style={styles.scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        <QualityVerdict
          drink={drink}
          testID="entry-class"
          action={
            <Button
              kind="quiet"
              label={t.log.details}
              onPress={() => onDetails(amount.value ?? offeredMl)}
              style={styles.details}
              testID="open-drink-detail"
            />
          }
        />
        <Field
          numeric
          label={t.log.amount}
          value={amountText}
          onChangeText={(text) => change({ amountText: text })}
          onSubmitEditing={() => saving.run()}
          error={errors.amount && t.common.millilitreError[errors.amount](format.range(AMOUNT_ML))}
          testID="amount"
        />
        <Choices
          label={t.log.usualAmounts}
          options={amounts.map((value) => ({ value, label: format.number(value), testID: "amount-preset" }))}
          value={amount.value}
          onChange={(value) => change({ amountText: String(value) })}
        />
        <Row wrap>
          <DateTimeField
            mode="date"
            label={t.log.date}
            value={day}
            min={initialMoment.day < earliest ? initialMoment.day : earliest}
            max={initialMoment.day > today ? initialMoment.day : today}
            onChange={(value) => change({ day: value })}
            style={[fieldWidth, styles.date]}
            testID="taken-date"
          />
          <DateTimeField
            mode="time"
            label={t.log.time}
            value={time}
            onChange={(value) => change({ time: value })}
            style={fieldWidth}
            testID="taken-time"
          />
        </Row>
        {children}
      </ScrollView>
      <View style={styles.foot}>
        {errors.time && (
          <AppText variant="small" tone="danger" role="alert">
            {t.log.timeError[errors.time]}
          </AppText>
        )}
        {errors.time === "future" && day === today && (
          <Button
            kind="quiet"
            label={t.log.meantYesterday}
            onPress={() => change({ day: addDays(today, -1) })}
            testID="meant-yesterday"
          />
        )}
        {saving.error && <Notice isError>{t.common.saveFailed}</Notice>}
        <Button label={t.common.save} busy={saving.isBusy} onPress={saving.run} testID="save-entry" />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  form: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xs },
  details: { marginVertical: -space.md, marginRight: -space.sm },
  date: { flexGrow: 6 },
  foot: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});

export default EntryForm;
