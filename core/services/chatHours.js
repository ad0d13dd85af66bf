import { DateTime } from "luxon";

export const DEFAULT_TIME_ZONE = "Europe/Berlin";

// Two weeks hold the whole of the next slot, even when that is six days away and six days long.
const DAYS_AHEAD = 15;

const wallClock = (date, time, zone) => {
  const [hour, minute] = time.split(":").map(Number);
  const { year, month, day } = date;
  return DateTime.fromObject({ year, month, day, hour, minute }, { zone }).toMillis();
};

const slotsOn = (date, chatHours, zone) =>
  chatHours
    .filter(({ weekday }) => weekday === date.weekday)
    .map(({ from, to }) => ({
      from: wallClock(date, from, zone),
      to: wallClock(to > from ? date : date.plus({ days: 1 }), to, zone),
    }))
    .filter(({ from, to }) => to > from);

const joinTouching = (slots) => {
  const joined = [];
  for (const slot of slots.sort((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last && slot.from <= last.to) last.to = Math.max(last.to, slot.to);
    else joined.push(slot);
  }
  return joined;
};

/**
 * Where `now` stands in a programme's chat hours: { isOpen, closesAt, nextSlot: { from, to } }, as Dates.
 * closesAt is null when closed or open around the clock; nextSlot is null when the chat never opens anew.
 */
export const chatStatus = ({ chatHours, timeZone = DEFAULT_TIME_ZONE }, now) => {
  const local = DateTime.fromJSDate(now, { zone: timeZone });
  const today = DateTime.utc(local.year, local.month, local.day);
  // Yesterday's slot may run past midnight.
  const dates = Array.from({ length: DAYS_AHEAD + 2 }, (_, index) => today.plus({ days: index - 1 }));
  const slots = joinTouching(dates.flatMap((date) => slotsOn(date, chatHours, timeZone)));

  const current = slots.find(({ from, to }) => from <= now.getTime() && now.getTime() < to);
  const next = slots.find(({ from }) => from > now.getTime());
  return {
    isOpen: Boolean(current),
    closesAt: current && next ? new Date(current.to) : null,
    nextSlot: next ? { from: new Date(next.from), to: new Date(next.to) } : null,
  };
};

/** [{ first, last, times }]: neighbouring weekdays with the same hours share a line. */
export const weeklyHours = (chatHours) => {
  const lines = [];
  for (let weekday = 1; weekday <= 7; weekday++) {
    const times = chatHours
      .filter((slot) => slot.weekday === weekday)
      .map(({ from, to }) => `${from}–${to}`)
      .sort()
      .join(", ");
    const line = lines.at(-1);
    if (line?.times === times) line.last = weekday;
    else lines.push({ first: weekday, last: weekday, times });
  }
  return lines.filter(({ times }) => times !== "");
};
