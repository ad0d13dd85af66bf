import { dailyMeans, volumesByDayPart } from "@drinking-habit/core/log/statistics";
import { StyleSheet, View } from "react-native";
import { Card, Icon, Note } from "../../../components";
import { colors, fonts, space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";
import LateCaffeine from "./LateCaffeine";
import StackedBars, { Tick } from "./StackedBars";

const ICONS = { morning: "sunrise", midday: "sun", afternoon: "coffee", evening: "sunset", night: "moon" };

const hourOf = (time) => Number(time.slice(0, 2));

const TimingCard = ({ history }) => {
  const { t, format } = useLocale();
  const parts = volumesByDayPart(history.entries);
  const { loggedDays } = dailyMeans(history.entries);
  const described = parts.map(
    ({ name, from, to, total }) =>
      `${t.logbook.dayParts[name]}, ${from}–${to}: ${format.ml(total / loggedDays)}`,
  );

  return (
    <Card title={t.logbook.timing} testID="timing">
      <View accessible role="img" aria-label={described.join("; ")}>
        <StackedBars bars={parts} height={72} topMl={Math.max(...parts.map(({ total }) => total))} />
        <View style={styles.axis}>
          {parts.map(({ name, from, to, total }) => (
            <View key={name} style={styles.part}>
              <Tick style={styles.amount}>{format.number(total / loggedDays)}</Tick>
              <Icon name={ICONS[name]} size={16} tone="muted" />
              <Tick>{`${hourOf(from)}–${hourOf(to)}`}</Tick>
            </View>
          ))}
        </View>
      </View>
      <Note>{history.period.length === 1 ? t.logbook.timingOfDay : t.logbook.timingOfDays}</Note>
      <LateCaffeine history={history} />
    </Card>
  );
};

const styles = StyleSheet.create({
  axis: { flexDirection: "row", paddingTop: space.xs },
  part: { flex: 1, alignItems: "center", gap: space.xs },
  amount: { fontFamily: fonts.semibold, color: colors.text },
});

export default TimingCard;
