import { addDays, dateAt, dayOf, daysFrom, timeOf } from "../days.js";
import { volumesOf } from "../drinks/quality.js";
import { isMet } from "../log/targets.js";
import { KEPT_WITHIN_MS, markKept, occasionsOn } from "./moments.js";
import { isAsleep, myDayOn } from "./myDay.js";

/** iOS keeps no more than this many. */
export const NOTIFICATIONS_MAX = 64;

// Today's and four weeks'.
const TIPS_AT_LEAST = 29;
const REMINDER_DAYS = 14;

const planTips = ({ schedule, time }, booked, now) => {
  // Yesterday stays on record, as a flight west can bring it back.
  const spent = booked.filter(({ date, at }) => date >= addDays(dayOf(now), -1) && at <= now);
  const tips = schedule.flatMap(({ date, tip }) => {
    const shown = spent.find((booking) => booking.date === date);
    const at = shown?.at ?? dateAt(date, time).getTime();
    const until = dateAt(addDays(date, 1), "00:00").getTime();
    return (shown ? until : at) > now ? [{ kind: "tip", id: date, at, until, tip }] : [];
  });
  return { tips, spent };
};

const planReminders = ({ moments, myDays, targets, entries }, now) => {
  const today = dayOf(now);
  const isDone = (day) => isMet(targets, day, volumesOf(entries.filter((entry) => entry.day === day)).total);
  const isAwake = ({ day, at }) => !isAsleep(myDayOn(myDays, day), timeOf(new Date(at)));
  return markKept(occasionsOn(moments, daysFrom(addDays(today, -1), REMINDER_DAYS + 1)), entries)
    .filter(({ at, isKept }) => at !== null && !isKept && at + KEPT_WITHIN_MS > now)
    .filter((occasion) => isAwake(occasion) && !isDone(occasion.day))
    .sort((a, b) => a.at - b.at)
    .filter(({ at }, index, all) => at !== all[index - 1]?.at)
    .map(({ moment, at }) => ({
      kind: "reminder",
      id: `reminder-${at}`,
      at,
      until: at + KEPT_WITHIN_MS,
      moment,
    }));
};

/**
 * All notifications that should be scheduled or on show: [{ kind, id, at, until }], a "tip" with its `tip` and a
 * "reminder" with its `moment`. One whose time has come stays listed `until` it is stale.
 *
 * `tips` is the server's { schedule: [{ date, tip }] } with the chosen `time`, `reminders` is
 * { moments, myDays, targets, entries }; each is null while switched off. `booked` comes from the previous plan:
 * a day whose tip has been shown gets no second one.
 */
export const planNotifications = ({ tips, reminders, booked, now }) => {
  const planned = planTips(tips ?? { schedule: [] }, booked, now);
  const room = NOTIFICATIONS_MAX - Math.min(planned.tips.length, TIPS_AT_LEAST);
  const nextReminders = reminders ? planReminders(reminders, now).slice(0, room) : [];
  const nextTips = planned.tips.slice(0, NOTIFICATIONS_MAX - nextReminders.length);
  return {
    notifications: [...nextReminders, ...nextTips].sort((a, b) => a.at - b.at),
    booked: [
      ...planned.spent,
      ...nextTips.filter(({ at }) => at > now).map(({ id, at }) => ({ date: id, at })),
    ],
  };
};
