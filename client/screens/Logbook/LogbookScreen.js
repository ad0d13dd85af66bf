import { heavyWeekG } from "@drinking-habit/core/coach/challenges";
import { groupBy, SUBSTANCES } from "@drinking-habit/core/drinks/intake";
import { volumesOf, withoutAlcohol } from "@drinking-habit/core/drinks/quality";
import { biggestLever } from "@drinking-habit/core/log/lever";
import { PERIOD_DAYS, periodEnding } from "@drinking-habit/core/log/statistics";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Choices, EntryRow, List, Screen, Touchable } from "../../components";
import { space } from "../../constants/theme";
import useDrawnValue from "../../hooks/useDrawnValue";
import useParamChange from "../../hooks/useParamChange";
import { useToday } from "../../state/clock";
import { useDrinks } from "../../state/drinks";
import { useHistory } from "../../state/history";
import { useLocale } from "../../state/locale";
import { useReferences } from "../../state/plan";
import AmountChart from "./components/AmountChart";
import ComparisonCard from "./components/ComparisonCard";
import IntakeCard from "./components/IntakeCard";
import LeverCard from "./components/LeverCard";
import NoEntries from "./components/NoEntries";
import PeriodPager from "./components/PeriodPager";
import SummaryCard from "./components/SummaryCard";
import TimingCard from "./components/TimingCard";

const TOP_ENTRIES = 3;
const NONE = [];
const VIEW_IDS = { day: "view-day", week: "view-week", fourWeeks: "view-four-weeks" };

const DayHeading = ({ day, entries, onOpenDay }) => {
  const { format } = useLocale();
  const total = format.ml(volumesOf(entries).total);
  return (
    <Touchable
      label={`${format.longDay(day)}, ${total}`}
      onPress={() => onOpenDay(day)}
      style={styles.heading}
      testID="day-heading"
    >
      <AppText variant="label" tone="accentLight">
        {format.longDay(day)}
      </AppText>
      <AppText variant="label" tone="muted">
        {total}
      </AppText>
    </Touchable>
  );
};

const entryRow = (entry) => ({
  key: entry.id,
  type: "entry",
  element: <EntryRow entry={entry} testID="entry-row" />,
});

const cardsOf = (history) => (key, Part, props) => ({
  key,
  type: key,
  isCard: true,
  element: <Part history={history} {...props} />,
});

/** What a period shows without scrolling. As the list's header, it is drawn without being measured first. */
const topRowsOf = ({ history, onOpenDay }) => {
  const { period, entries } = history;
  const card = cardsOf(history);
  const summary = card("summary", SummaryCard);
  if (entries.length === 0) return [summary, card("empty", NoEntries, { onOpenDay })];
  if (period.length === 1) return [summary, ...entries.slice(0, TOP_ENTRIES).map(entryRow)];
  return [summary, card("chart", AmountChart, { onOpenDay })];
};

/** The rest as one list, cards included, so that only what is in view gets drawn. */
const lowerRowsOf = ({ history, drinks, references, onOpenDay }) => {
  const { period, entries, lookBack, comparison } = history;
  if (entries.length === 0) return NONE;

  const card = cardsOf(history);
  const heavyG =
    references && lookBack.length > 0 && heavyWeekG({ entries: lookBack, today: period.lastDay, references });
  const analysis = references
    ? [
        ...SUBSTANCES.map((substance) => card(substance, IntakeCard, { substance, heavyG })),
        card("timing", TimingCard),
      ]
    : [];
  if (period.length === 1) return [...entries.slice(TOP_ENTRIES).map(entryRow), ...analysis];

  // A sudden stop can be dangerous after heavy drinking. The alcohol card then points to a doctor.
  const swappable = heavyG ? withoutAlcohol(entries) : entries;
  const lever =
    references &&
    biggestLever({ entries: swappable, lastDay: period.lastDay, catalogue: drinks.catalogue, references });
  return [
    ...(comparison ? [card("comparison", ComparisonCard)] : []),
    ...(lever ? [card("lever", LeverCard, { lever })] : []),
    ...analysis,
    ...[...groupBy(entries, ({ day }) => day)].flatMap(([day, ofDay]) => [
      { key: day, type: "day", element: <DayHeading day={day} entries={ofDay} onOpenDay={onOpenDay} /> },
      ...ofDay.map(entryRow),
    ]),
  ];
};

const keyOf = (row) => row.key;
const typeOf = (row) => row.type;
const Spaced = ({ item }) => <View style={item.isCard ? styles.card : styles.line}>{item.element}</View>;

// Today is kept as null, which follows it across midnight.
const choiceOf = ({ view = "day", day = null } = {}, today) => ({
  view,
  lastDay: day === today ? null : day,
});

/** Params, both optional: the `view`, and the `day` that it ends on. */
const LogbookScreen = ({ route }) => {
  const { t } = useLocale();
  const today = useToday();
  const drinks = useDrinks();
  const references = useReferences();
  const list = useRef(null);
  const [{ view, lastDay }, setChoice] = useState(choiceOf(route.params, today));
  const show = useCallback((params) => setChoice(choiceOf(params, today)), [today]);

  useParamChange(route.params, () => show(route.params));

  const history = useHistory(periodEnding(lastDay ?? today, PERIOD_DAYS[view]));
  const periodKey = history && `${history.period.firstDay} ${history.period.lastDay}`;
  const isTopDrawn = useDrawnValue(periodKey, null) === periodKey;
  const onOpenDay = useCallback((day) => show({ day }), [show]);
  const rows = useMemo(
    () => (history && isTopDrawn ? lowerRowsOf({ history, drinks, references, onOpenDay }) : NONE),
    [history, isTopDrawn, drinks, references, onOpenDay],
  );
  const top = useMemo(
    () =>
      history && (
        <>
          <PeriodPager
            history={history}
            onChange={(day) => setChoice((choice) => choiceOf({ view: choice.view, day }, today))}
          />
          {topRowsOf({ history, onOpenDay }).map((row) => (
            <Spaced key={row.key} item={row} />
          ))}
        </>
      ),
    [history, today, onOpenDay],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [periodKey]);

  const todayButton = lastDay && (
    <Button
      kind="quiet"
      icon="calendar"
      label={t.common.today}
      onPress={() => show({ view })}
      style={styles.today}
      testID="period-today"
    />
  );

  return (
    <Screen isTab title={t.common.tabs.Logbook} action={todayButton} scrolls={false}>
      <View style={styles.views}>
        <Choices
          label={t.logbook.period}
          options={Object.entries(VIEW_IDS).map(([value, testID]) => ({
            value,
            testID,
            label: t.logbook.view[value],
          }))}
          value={view}
          onChange={(value) => show({ view: value })}
        />
      </View>
      <List
        ref={list}
        data={rows}
        renderItem={Spaced}
        keyExtractor={keyOf}
        getItemType={typeOf}
        ListHeaderComponent={top}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  today: { marginRight: space.xs },
  views: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { paddingBottom: 40 },
  card: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  line: { paddingHorizontal: space.xl },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
});

export default LogbookScreen;
