import { lateHoursOf, myDayOn } from "@drinking-habit/core/coach/myDay";
import { lateNights } from "@drinking-habit/core/log/statistics";
import { Notice } from "../../../components";
import { useLocale } from "../../../state/locale";
import { useMyDays, useReferences } from "../../../state/plan";

/** The caffeine around bedtime, night by night, or counted where there are many. */
const LateCaffeine = ({ history: { nearbyEntries, period } }) => {
  const { t, format } = useLocale();
  const myDays = useMyDays();
  const references = useReferences();
  const { value, source } = references.caffeineNearBedtimeMg;
  const nights = lateNights(nearbyEntries, period, myDays);
  if (nights.length === 0) return null;

  const mg = (amount) => format.substance("caffeineMg", amount, references);
  const describe = ({ night, caffeineMg }) => {
    const { from, to } = lateHoursOf(myDayOn(myDays, night));
    return t.logbook.lateNight(mg(caffeineMg), format.shortDay(night), from, to);
  };
  const disturbing = nights.filter(({ caffeineMg }) => caffeineMg >= value);
  const findings =
    nights.length > 2
      ? [t.logbook.lateNights(nights.length, disturbing.length, mg(value))]
      : nights.map(describe);
  return (
    <Notice icon="moon" testID="late-caffeine">
      {[...findings, t.logbook.lateReference(mg(value), source)].join(" ")}
    </Notice>
  );
};

export default LateCaffeine;
