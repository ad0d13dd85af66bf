import { LATE_HOURS, lateCaffeine, volumesByDayPart } from "@drinking-habit/core/log/statistics";
import { StyleSheet, View } from "react-native";
import { Card, Fact, Note, Notice } from "../../../components";
import { space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";
import ClassBar from "./ClassBar";

const TimingCard = ({ entries, period, references }) => {
  const { t, format } = useLocale();
  const parts = volumesByDayPart(entries);
  const fullest = Math.max(...parts.map(({ total }) => total));
  const disturbing = references.caffeineNearBedtimeMg;
  const late = lateCaffeine(entries, disturbing.value);
  const mg = (value) => format.substance("caffeineMg", value);

  return (
    <Card title={t.logbook.timing} testID="timing">
      {period.length > 1 && <Note>{t.logbook.periodTotals}</Note>}
      {parts.map((part) => (
        <View key={part.name} style={styles.part}>
          <Fact
            variant="small"
            label={t.logbook.dayPart(t.logbook.dayParts[part.name], part.from, part.to)}
            value={format.ml(part.total)}
          />
          <ClassBar volumes={part} wholeMl={fullest} />
        </View>
      ))}
      {late.totalMg > 0 && (
        <Notice icon="moon" testID="late-caffeine">
          {[
            t.logbook.lateCaffeine(mg(late.totalMg), LATE_HOURS.from, LATE_HOURS.to),
            period.length > 1 &&
              late.disturbingDays > 0 &&
              t.logbook.lateDays(late.disturbingDays, mg(disturbing.value)),
            t.logbook.lateReference(mg(disturbing.value), disturbing.source),
          ]
            .filter(Boolean)
            .join(" ")}
        </Notice>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ part: { gap: space.xs } });

export default TimingCard;
