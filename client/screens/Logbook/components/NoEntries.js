import { earliestEntryDay } from "@drinking-habit/core/log/entries";
import { Button, EmptyState } from "../../../components";
import { useToday } from "../../../state/clock";
import { useOpenLogSheet } from "../../../state/draft";
import { useLocale } from "../../../state/locale";

const NoEntries = ({ isLogEmpty, period }) => {
  const { t } = useLocale();
  const openLogSheet = useOpenLogSheet();
  const today = useToday();
  const canBackfill =
    period.length === 1 && period.lastDay < today && period.lastDay >= earliestEntryDay(today);
  const day = canBackfill ? period.lastDay : undefined;
  return (
    <EmptyState
      icon="droplet"
      title={isLogEmpty ? t.logbook.empty : t.logbook.emptyPeriod}
      message={isLogEmpty ? t.logbook.emptyHint : t.logbook.emptyPeriodHint}
      testID="logbook-empty"
    >
      <Button
        kind="secondary"
        testID="log-for-day"
        icon="plus"
        label={t.log.addDrink}
        onPress={() => openLogSheet({ day })}
      />
    </EmptyState>
  );
};

export default NoEntries;
