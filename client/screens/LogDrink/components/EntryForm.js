import { addDays } from "@drinking-habit/core/days";
import { AMOUNT_ML } from "@drinking-habit/core/limits";
import { fieldsOf, readDraft } from "@drinking-habit/core/log/draft";
import { earliestEntryDay } from "@drinking-habit/core/log/entries";
import { readMillilitres } from "@drinking-habit/core/numbers";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AmountField, Button, DateTimeField, Notice, QualityVerdict, Row } from "../../../components";
import { space } from "../../../constants/theme";
import { useTextScale } from "../../../device/textScale";
import { useToday } from "../../../state/clock";
import { useDraft, useDraftDispatch } from "../../../state/draft";
import { useDrinks } from "../../../state/drinks";
import { useLocale } from "../../../state/locale";

/** Amount and time for the draft's drink. `saving` is the mutation that `onSave` and `onDelete` start. */
const EntryForm = ({ saving, onSave, onDelete }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const draft = useDraft();
  const dispatch = useDraftDispatch();
  const [errors, setErrors] = useState({});
  const fieldWidth = { flexGrow: 1, flexBasis: 120 * useTextScale() };

  const { drink, brand, entry, offeredMl, stamp } = draft;
  const { amountText, day, time } = fieldsOf(draft);
  const amountMl = readMillilitres(amountText, AMOUNT_ML).value;
  const listed = useDrinks().findDrink(drink.id);
  const [firstDay, , lastDay] = [earliestEntryDay(today), today, stamp.day].sort();

  const change = (fields) => {
    setErrors({});
    dispatch({ type: "typed", fields });
  };

  const save = () => {
    const read = readDraft(draft, new Date());
    if (read.errors) setErrors(read.errors);
    else onSave(read.value);
  };

  return (
    <>
      <ScrollView
        style={styles.scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        <AmountField
          drink={drink}
          text={amountText}
          offeredMl={offeredMl}
          error={errors.amount}
          onChange={(text) => change({ amountText: text })}
          onSubmit={save}
        />
        <QualityVerdict
          drink={drink}
          testID="entry-class"
          action={
            <Button
              kind="quiet"
              label={t.log.details}
              onPress={() => navigation.navigate("DrinkDetail", { drink, amountMl: amountMl ?? offeredMl })}
              style={styles.details}
              testID="open-drink-detail"
            />
          }
        />
        {brand && (
          <Notice
            testID="typical-values"
            action={
              <Button
                kind="quiet"
                icon="file-text"
                label={t.log.enterLabel}
                onPress={() => navigation.navigate("CustomDrink", { name: brand, template: drink, amountMl })}
                style={styles.label}
                testID="enter-label"
              />
            }
          >
            {t.log.typicalValues(brand)}
          </Notice>
        )}
        <Row wrap>
          <DateTimeField
            mode="date"
            label={t.log.date}
            value={day}
            min={firstDay}
            max={lastDay}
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
        {(entry || listed?.isCustom) && (
          <Row wrap style={styles.actions}>
            {entry && (
              <Button
                kind="quiet"
                icon="repeat"
                label={t.log.changeDrink}
                onPress={() => dispatch({ type: "pickerShown" })}
                testID="change-drink"
              />
            )}
            {listed?.isCustom && (
              <Button
                kind="quiet"
                icon="edit-2"
                label={t.log.editCustomDrink}
                onPress={() => navigation.navigate("CustomDrink", { drink: listed })}
                testID="edit-custom-drink"
              />
            )}
            {entry && (
              <Button
                kind="quiet"
                icon="trash-2"
                label={t.log.delete}
                onPress={onDelete}
                testID="delete-entry"
              />
            )}
          </Row>
        )}
      </ScrollView>
      <View style={styles.foot}>
        {errors.time && <Notice isError>{t.log.timeError[errors.time]}</Notice>}
        {errors.time === "future" && day === today && (
          <Button
            kind="quiet"
            label={t.log.meantYesterday}
            onPress={() => change({ day: addDays(today, -1) })}
            testID="meant-yesterday"
          />
        )}
        {saving.isError && <Notice isError>{t.common.saveFailed}</Notice>}
        <Button label={t.common.save} busy={saving.isPending} onPress={save} testID="save-entry" />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  form: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xs },
  details: { marginVertical: -space.md, marginRight: -space.sm },
  label: { marginVertical: -space.sm },
  date: { flexGrow: 6 },
  actions: { justifyContent: "center", rowGap: 0 },
  foot: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});

export default EntryForm;
