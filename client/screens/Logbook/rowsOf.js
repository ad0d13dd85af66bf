import { groupBy, SUBSTANCES } from "@drinking-habit/core/drinks/intake";
import { biggestLever } from "@drinking-habit/core/log/lever";
import { daysCovered } from "@drinking-habit/core/log/statistics";
import { EntryRow } from "../../components";
import AmountChart from "./components/AmountChart";
import ComparisonCard from "./components/ComparisonCard";
import DayHeading from "./components/DayHeading";
import IntakeCard from "./components/IntakeCard";
import LeverCard from "./components/LeverCard";
import NoEntries from "./components/NoEntries";
import SummaryCard from "./components/SummaryCard";
import TimingCard from "./components/TimingCard";

const card = (key, Part, props) => ({ key, type: key, isCard: true, Part, props });
const entryRow = (entry) => ({
  key: entry.id,
  type: "entry",
  Part: EntryRow,
  props: { entry, testID: "entry-row" },
});

/** The logbook as one list, cards included, so that only what is in view gets drawn. */
export const rowsOf = ({
  history: { period, entries, firstDay, comparison },
  catalogue,
  references,
  onOpenDay,
}) => {
  const shared = { entries, period, references, onOpenDay };
  const summary = card("summary", SummaryCard, shared);
  if (entries.length === 0)
    return [summary, card("empty", NoEntries, { period, isLogEmpty: firstDay === null })];

  const analysis = references
    ? [
        ...SUBSTANCES.map((substance) => card(substance, IntakeCard, { ...shared, substance })),
        card("timing", TimingCard, shared),
      ]
    : [];
  if (period.length === 1) return [summary, ...entries.map(entryRow), ...analysis];

  const lever = references && biggestLever({ entries, lastDay: period.lastDay, catalogue, references });
  return [
    summary,
    card("chart", AmountChart, { ...shared, firstLoggedDay: firstDay }),
    ...(comparison ? [card("comparison", ComparisonCard, { comparison })] : []),
    ...(lever
      ? [card("lever", LeverCard, { lever, isWeekly: daysCovered(entries, period.lastDay) >= 7 })]
      : []),
    ...analysis,
    ...[...groupBy(entries, ({ day }) => day)].flatMap(([day, ofDay]) => [
      { key: day, type: "day", Part: DayHeading, props: { entries: ofDay, onOpenDay } },
      ...ofDay.map(entryRow),
    ]),
  ];
};
