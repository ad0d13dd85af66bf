import { StyleSheet, View } from "react-native";
import { Card, Fact, Icon, Note, Row } from "../../../components";
import { useLocale } from "../../../state/locale";

const KINDS = {
  sugarG100: ["sugarAmount", "addedSugar", "sugarFree"],
  caffeineMg100: ["caffeineAmount", "caffeineSource", "caffeineFree"],
  alcoholPct: ["alcoholAmount", "alcoholSource", "alcoholFree"],
  sweetener: ["sweetener"],
};

/** Each ingredient with its value, or as still open, over the label's own words about it. */
const LabelFindings = ({ reading, values }) => {
  const { t, format } = useLocale();

  const shown = (field, value) => {
    if (value === null) return t.custom.open;
    if (field === "sweetener") return value ? t.common.yes : t.common.no;
    return t.custom.amount[field](format.number(value, 2));
  };
  const groundsFor = (field) =>
    reading.findings
      .filter(({ kind }) => KINDS[field].includes(kind))
      .map(({ text }) => t.custom.quoted(text.replace(/\s+/g, " ")))
      .join(", ") ||
    (reading[field]?.reason === "noSource" && t.custom.noSource);

  return (
    <Card title={t.custom.found} testID="label-findings">
      {Object.entries(values).map(([field, value]) => (
        <Row key={field} style={styles.row}>
          <Icon
            name={value === null ? "help-circle" : "check"}
            size={22}
            tone={value === null ? "muted" : "accentLight"}
          />
          <View style={styles.text}>
            <Fact label={t.custom.fieldName[field]} value={shown(field, value)} />
            {groundsFor(field) && <Note>{groundsFor(field)}</Note>}
          </View>
        </Row>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({ row: { alignItems: "flex-start" }, text: { flex: 1 } });

export default LabelFindings;
