import { addDays } from "@drinking-habit/core/days";
import { StyleSheet } from "react-native";
import { AppText, IconButton, Row } from "../../../components";
import { useToday } from "../../../state/clock";
import { useLocale } from "../../../state/locale";

/** `onChange` gets the new last day, or null for the period that ends today. */
const PeriodPager = ({ period: { firstDay, lastDay, length }, earliestDay, onChange }) => {
  const { t, format } = useLocale();
  const today = useToday();
  const isThisYear = lastDay.slice(0, 4) === today.slice(0, 4);
  const next = addDays(lastDay, length);
  const named = { [today]: t.common.today, [addDays(today, -1)]: t.common.yesterday };
  const title =
    length === 1
      ? (named[lastDay] ?? (isThisYear ? format.shortDay : format.fullDate)(lastDay))
      : `${format.dayAndMonth(firstDay)} – ${(isThisYear ? format.dayAndMonth : format.fullDate)(lastDay)}`;

  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-left"
        label={t.logbook.earlier}
        disabled={!earliestDay || earliestDay >= firstDay}
        onPress={() => onChange(addDays(lastDay, -length))}
        testID="period-earlier"
      />
      <AppText variant="strong" centred aria-live="polite" style={styles.title} testID="period-title">
        {title}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t.logbook.later}
        disabled={lastDay >= today}
        onPress={() => onChange(next < today ? next : null)}
        testID="period-later"
      />
    </Row>
  );
};

const styles = StyleSheet.create({ title: { flex: 1 } });

export default PeriodPager;
