import { intakeOf, SUBSTANCES, topSources } from "@drinking-habit/core/drinks/intake";
import { periodEnding } from "@drinking-habit/core/log/statistics";
import { AlcoholAdvice, Card, Choices, Figure, Note, Screen, SugarCubes } from "../../components";
import { useToday } from "../../state/clock";
import { useHistory } from "../../state/history";
import { useLocale } from "../../state/locale";
import { useReferences } from "../../state/plan";
import IntakeReference from "./components/IntakeReference";
import LateCaffeine from "./components/LateCaffeine";
import Sources from "./components/Sources";

/** Today's sugar, caffeine or alcohol against its reference, and the drinks that brought it. Param: `substance`. */
const IntakeScreen = ({ navigation, route }) => {
  const { t, format } = useLocale();
  const { substance } = route.params;
  const references = useReferences();
  const history = useHistory(periodEnding(useToday(), 1));
  if (!history) return <Screen title={t.logbook.intakeToday} />;

  const intake = intakeOf(history.entries);
  const sources = topSources(history.entries, substance);

  return (
    <Screen title={t.logbook.intakeToday}>
      <Choices
        label={t.logbook.intakeToday}
        options={SUBSTANCES.map((value) => ({
          value,
          label: t.logbook.intakeShort[value],
          testID: `show-${value}`,
        }))}
        value={substance}
        onChange={(value) => navigation.setParams({ substance: value })}
      />
      <Card hero testID="intake">
        <Figure
          label={t.logbook.intake[substance]}
          value={format.substance(substance, intake[substance], references)}
          testID="intake-amount"
        />
        {references && <IntakeReference substance={substance} intake={intake} />}
        {substance === "freeSugarG" && <SugarCubes grams={intake.freeSugarG} />}
      </Card>
      {references && substance === "caffeineMg" && <LateCaffeine history={history} />}
      {sources.length > 0 ? (
        <Card title={t.logbook.sources}>
          <Sources sources={sources} substance={substance} />
        </Card>
      ) : (
        <Note centred>{t.logbook.noSources}</Note>
      )}
      {substance === "alcoholG" && sources.length > 0 && (
        <>
          <Note>{t.logbook.alcohol.harm}</Note>
          <AlcoholAdvice />
        </>
      )}
    </Screen>
  );
};

export default IntakeScreen;
