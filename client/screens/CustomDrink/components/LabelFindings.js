import { groupBy } from "@drinking-habit/core/drinks/intake";
import { INGREDIENT_MAX } from "@drinking-habit/core/drinks/quality";
import { View } from "react-native";
import { AppText, Card, Note } from "../../../components";
import { useLocale } from "../../../state/locale";

const LabelFindings = ({ reading }) => {
  const { t, format } = useLocale();
  const kinds = [...groupBy(reading.findings, ({ kind }) => kind)];
  const figures = Object.keys(INGREDIENT_MAX).filter((field) => reading[field].value !== null);

  return (
    <Card title={t.custom.found} testID="label-findings">
      {kinds.length === 0 && <Note>{t.custom.nothingFound}</Note>}
      {kinds.map(([kind, findings]) => (
        <View key={kind} accessible>
          <Note>{t.custom.finding[kind]}</Note>
          <AppText variant="strong">{findings.map(({ text }) => text).join(", ")}</AppText>
        </View>
      ))}
      {figures.map((field) => (
        <View key={field} accessible>
          <Note>{t.custom.field[field]}</Note>
          <AppText variant="strong">{`${format.typed(reading[field].value)} (${t.custom.because[reading[field].reason]})`}</AppText>
        </View>
      ))}
    </Card>
  );
};

export default LabelFindings;
