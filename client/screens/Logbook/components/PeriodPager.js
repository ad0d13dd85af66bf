import { addDays } from "@drinking-habit/core/days";
import { adjacentLastDays } from "@drinking-habit/core/log/statistics";
import { StyleSheet, View } from "react-native";
import { AppText, Button, IconButton, Notice, Row } from "../../../components";
import { space } from "../../../constants/theme";
import { useToday } from "../../../state/clock";
import { useLocale } from "../../../state/locale";

/** `onChange` gets the new period's last day. */
const PeriodPager = ({ history, onChange }) => {
  const { t, format } = useLocale();
  const today = useToday();
  const { firstDay, lastDay, length } = history.period;
  const { earlier, later } = adjacentLastDays(history, today);
  const isThisYear = lastDay.slice(0, 4) === today.slice(0, 4);
  const named = { [today]: t.common.today, [addDays(today, -1)]: t.common.yesterday };
  const title =
    length === 1
      ? (named[lastDay] ?? (isThisYear ? format.shortDay : format.fullDate)(lastDay))
      : `${format.dayAndMonth(firstDay)} – ${(isThisYear ? format.dayAndMonth : format.fullDate)(lastDay)}`;

  return (
    <View style={styles.pager}>
      <Row gap="xs">
        <IconButton
          icon="chevron-left"
          label={t.logbook.earlier}
          disabled={!earlier}
          onPress={() => onChange(earlier)}
          testID="period-earlier"
        />
        <AppText variant="strong" centred aria-live="polite" style={styles.title} testID="period-title">
          {title}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t.logbook.later}
          disabled={!later}
          onPress={() => onChange(later)}
          testID="period-later"
        />
      </Row>
      {lastDay > today && <Notice icon="clock">{t.logbook.inFuture}</Notice>}
      {lastDay === today && later && (
        <Button
          kind="quiet"
          icon="clock"
          label={t.logbook.showFuture}
          onPress={() => onChange(later)}
          testID="show-future"
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ pager: { paddingHorizontal: space.lg }, title: { flex: 1 } });

export default PeriodPager;
