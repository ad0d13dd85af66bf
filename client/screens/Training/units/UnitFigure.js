import { heavyWeekG } from "@drinking-habit/core/coach/challenges";
import { weekPeriod } from "@drinking-habit/core/coach/recap";
import { decidingIngredients, qualityOf } from "@drinking-habit/core/drinks/quality";
import { figureOf } from "@drinking-habit/core/learning/unitFigures";
import { AMOUNT_ML } from "@drinking-habit/core/limits";
import { copyOfDrink } from "@drinking-habit/core/log/entries";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import {
  AlcoholAdvice,
  AppText,
  DrinkPicture,
  ListRow,
  Note,
  ProgressBar,
  QualityMark,
  Row,
  SugarCubes,
  SwapPair,
} from "../../../components";
import { colors, space } from "../../../constants/theme";
import useSavingText from "../../../hooks/useSavingText";
import { useCoachLog, useRecentLog } from "../../../state/coachLog";
import { useDrinks } from "../../../state/drinks";
import { useLocale } from "../../../state/locale";
import { useProfile } from "../../../state/profile";
import BarPair from "../components/BarPair";
import BestDay from "../components/BestDay";
import DayStrip from "../components/DayStrip";
import WeekComparison from "../components/WeekComparison";

/** A large number with a few words after it, perhaps over a bar and a line. */
const Big = ({ value, after, share, tone, line }) => (
  <>
    <AppText variant="figure">
      {value}
      {after && <Note> {after}</Note>}
    </AppText>
    {share !== undefined && <ProgressBar share={share} tone={tone} />}
    {line && <Note>{line}</Note>}
  </>
);

const Amount = ({ amountMl, targetMl, missingGlasses, isMet, t, format }) => (
  <Big
    value={format.number(amountMl)}
    after={t.figures.of(format.ml(targetMl))}
    share={amountMl / targetMl}
    line={
      missingGlasses > 0
        ? t.figures.missingGlasses(missingGlasses, format.ml(AMOUNT_ML.default))
        : isMet && t.figures.met
    }
  />
);

const UsualDrinks = ({ uses, t }) => {
  const navigation = useNavigation();
  const { drinkOf } = useDrinks();
  return uses.map(({ entry, count }) => {
    const drink = drinkOf(entry);
    const deciding = decidingIngredients(drink).map((ingredient) => t.quality.ingredient[ingredient]);
    const quality = qualityOf(drink);
    const verdict = [t.quality.name[quality], deciding.join(", ")].filter(Boolean).join(": ");
    return (
      <ListRow
        key={drink.id}
        leading={<DrinkPicture drink={drink} />}
        title={drink.name}
        subtitle={`${t.figures.times(count)} · ${verdict}`}
        trailing={<QualityMark quality={quality} />}
        onPress={() => navigation.navigate("DrinkDetail", { drink, amountMl: entry.amountMl })}
      />
    );
  });
};

const Sugar = ({ freeSugarG, log, t, format }) => (
  <>
    <Big value={format.substance("freeSugarG", freeSugarG, log.references)} after={t.figures.sugar} />
    <SugarCubes grams={freeSugarG} />
  </>
);

const SugarSource = ({ source, t, format }) => {
  const { drinkOf } = useDrinks();
  if (!source) return <AppText>{t.figures.noSugar}</AppText>;
  const drink = drinkOf(source);
  return (
    <Row gap="md">
      <DrinkPicture drink={drink} size={56} />
      <View style={styles.beside}>
        <Big
          value={format.grams(source.amount)}
          after={t.figures.sugar}
          line={t.figures.inSevenDays(drink.name)}
        />
      </View>
    </Row>
  );
};

const Lever = ({ lever, log, t }) => {
  const savingText = useSavingText();
  const { drinkOf } = useDrinks();
  if (!lever) return <AppText>{t.figures.noLever}</AppText>;
  const { drink, swap, saving } = lever;
  const heavyG = drink.alcoholPct > 0 && heavyWeekG(log);
  if (heavyG) return <AlcoholAdvice heavyG={heavyG} />;
  return (
    <>
      <SwapPair old={drinkOf(copyOfDrink(drink))} better={swap} />
      <Note>{t.figures.aWeek(savingText(saving, drink, swap))}</Note>
    </>
  );
};

const Caffeine = ({ caffeineMg, log, t, format }) => {
  const { value, source } = log.references.caffeineDayMg;
  const mg = (amount) => format.substance("caffeineMg", amount, log.references);
  return (
    <Big value={mg(caffeineMg)} share={caffeineMg / value} line={t.figures.reference(mg(value), source)} />
  );
};

const Alcohol = ({ alcoholG, log, t, format }) => {
  const heavyG = heavyWeekG(log);
  return (
    <>
      <Big value={format.substance("alcoholG", alcoholG, log.references)} line={t.figures.alcohol} />
      {heavyG && <AlcoholAdvice heavyG={heavyG} />}
    </>
  );
};

/** How each figure is drawn. A view gets the figure's own fields, the `log`, `t` and `format`. */
const VIEWS = {
  amountToday: Amount,
  amountYesterday: Amount,
  usualAmount: ({ amountMl, format }) => <Big value={format.ml(amountMl)} />,
  firstDrink: ({ time, t }) => <Big value={time} after={t.figures.usually} />,
  drySpell: ({ spell, t }) =>
    spell ? (
      <Big value={`${spell.from}–${spell.to}`} line={t.figures.drySpell} />
    ) : (
      <AppText>{t.figures.noDrySpell}</AppText>
    ),
  bestDay: BestDay,
  daysMet: ({ days, daysWon, t }) => (
    <>
      <Big value={daysWon} after={t.challenges.ofDays(days.length)} />
      <DayStrip days={days} />
    </>
  ),
  weekend: ({ weekdayMl, weekendMl, t, format }) => (
    <BarPair
      bars={[
        { label: t.figures.weekdays, value: weekdayMl, text: format.ml(weekdayMl) },
        { label: t.figures.weekend, value: weekendMl, text: format.ml(weekendMl) },
      ]}
    />
  ),
  score: ({ score, green, total, t, format }) => (
    <Big
      value={score}
      after={t.figures.of(100)}
      share={score / 100}
      tone="green"
      line={t.figures.greenShare(format.ml(green), format.ml(total))}
    />
  ),
  usualDrinks: UsualDrinks,
  sugarYesterday: Sugar,
  sugarSource: SugarSource,
  sweetDrinks: ({ sweetMl, totalMl, t, format }) => (
    <Big
      value={format.number(sweetMl)}
      after={t.figures.of(format.ml(totalMl))}
      share={sweetMl / totalMl}
      line={t.figures.sweet}
    />
  ),
  lever: Lever,
  caffeineToday: Caffeine,
  lateCaffeine: ({ caffeineMg, fromTime, t, format }) => (
    <Big value={format.substance("caffeineMg", caffeineMg)} line={t.challenges.counting.late(fromTime)} />
  ),
  alcoholWeek: Alcohol,
  change: WeekComparison,
};

/** One of the user's own figures, as it stands today. */
const UnitFigure = ({ name }) => {
  const { t, format } = useLocale();
  const { startDate } = useProfile();
  const { catalogue } = useDrinks();
  const log = useRecentLog();
  const firstWeek = useCoachLog(weekPeriod(startDate, 1))?.entries;
  if (!log || !firstWeek) return null;

  const figure = figureOf(name, { ...log, startDate, firstWeek, catalogue });
  const FigureView = VIEWS[name];
  return (
    <View style={styles.figure} testID="unit-figure">
      <AppText variant="label" tone="accentLight">
        {t.figures.label[name]}
      </AppText>
      {figure ? <FigureView {...figure} log={log} t={t} format={format} /> : <Note>{t.figures.noData}</Note>}
    </View>
  );
};

const styles = StyleSheet.create({
  figure: { gap: space.sm, paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  beside: { flex: 1 },
});

export default memo(UnitFigure);
