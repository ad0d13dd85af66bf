import { SUBSTANCES } from "@drinking-habit/core/drinks/intake";
import { dailyMeans } from "@drinking-habit/core/log/statistics";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Icon, Note, Row } from "../../../components";
import { useLocale } from "../../../state/locale";

const ComparisonCard = ({ history: { comparison } }) => {
  const { t, format } = useLocale();
  const first = dailyMeans(comparison.firstWeek);
  const latest = dailyMeans(comparison.latestDays);
  const lines = [
    [t.logbook.amount, ({ amountMl }) => format.ml(amountMl)],
    [t.quality.score, ({ score }) => format.score(score)],
    ...SUBSTANCES.map((name) => [t.logbook.intake[name], (means) => format.substance(name, means[name])]),
  ];

  return (
    <Card title={t.logbook.comparison} testID="comparison">
      <Note>{t.logbook[first && latest ? "comparisonIntro" : "nothingToCompare"](comparison.dayCount)}</Note>
      {first &&
        latest &&
        lines.map(([label, text]) => (
          <Row key={label} spread wrap gap="xs">
            <AppText variant="small">{label}</AppText>
            <View
              accessible
              role="img"
              aria-label={t.logbook.fromTo(text(first), text(latest))}
              style={styles.change}
            >
              <Note>{text(first)}</Note>
              <Icon name="arrow-right" size={14} tone="muted" />
              <AppText variant="label">{text(latest)}</AppText>
            </View>
          </Row>
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  change: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
});

export default ComparisonCard;
