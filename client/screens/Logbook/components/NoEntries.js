import { earliestEntryDay } from "@drinking-habit/core/log/entries";
import { Button, EmptyState } from "../../../components";
import { useToday } from "../../../state/clock";
import { useOpenLogSheet } from "../../../state/draft";
import { useLocale } from "../../../state/locale";

/** An empty period. It offers to log only where the drink would land inside it. */
const NoEntries = ({ history: { period, earlierDay, laterDay }, onOpenDay }) => {
  const { t } = useLocale();
  const openLogSheet = useOpenLogSheet();
  const today = useToday();
  const isLogEmpty = !earlierDay && !laterDay;
  const isTooOld = period.lastDay < earliestEntryDay(today);
  const day = period.lastDay < today ? period.lastDay : undefined;
  return (
    <EmptyState
      icon="droplet"
      title={isLogEmpty ? t.logbook.empty : t.logbook.emptyPeriod}
      message={isTooOld ? t.log.timeError.tooOld : isLogEmpty && t.logbook.emptyHint}
      testID="logbook-empty"
    >
      {!isTooOld && period.lastDay <= today && (
        <Button
          kind="secondary"
          icon="plus"
          label={t.log.addDrink}
          onPress={() => openLogSheet({ day })}
          testID="log-for-day"
        />
      )}
      {earlierDay && (
        <Button
          kind="quiet"
          label={t.logbook.previousEntry}
          onPress={() => onOpenDay(earlierDay)}
          testID="previous-entry"
        />
      )}
    </EmptyState>
  );
};

export default NoEntries;
