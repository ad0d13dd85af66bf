import { addDays, dateAt, dayOf } from "../days.js";

/**
 * Turns the server's schedule, [{ date, tip }], into the `upcoming` notifications at `time`, [{ date, tip, at }].
 * `booked` is the previous plan's, [{ date, at }]: a day whose moment has passed there gets no second one.
 */
export const planPush = ({ schedule, time, booked, now }) => {
  // Yesterday stays on record, as a flight west can bring it back.
  const yesterday = addDays(dayOf(now), -1);
  const spent = booked.filter(({ date, at }) => date >= yesterday && at <= now.getTime());
  const upcoming = schedule
    .filter(({ date }) => !spent.some((shown) => shown.date === date))
    .map(({ date, tip }) => ({ date, tip, at: dateAt(date, time).getTime() }))
    .filter(({ at }) => at > now.getTime());
  return { upcoming, booked: [...spent, ...upcoming.map(({ date, at }) => ({ date, at }))] };
};
