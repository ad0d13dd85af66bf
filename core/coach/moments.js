import { addDays, dateAt, dayOf, daysFrom, isTime, wallTimeOf } from "../days.js";
import { QUALITIES, qualityOf, withoutAlcohol } from "../drinks/quality.js";
import { AMOUNT_ML, PLAN_MAX } from "../limits.js";
import { copyOfDrink } from "../log/entries.js";
import { readTypedName } from "../names.js";
import { readMillilitres } from "../numbers.js";
import { addMinutes, drinkingMinutes, isAsleep, minutesBetween, wakingMinutes } from "./myDay.js";

// A moment is { id, cue, amountMl, weekdays, time | null } with a copy of its drink, like an entry.
// Each change makes a new version of it, which holds from `fromDay` to `lastDay` (null while it is current).

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const KEPT_WITHIN_MS = 60 * 60_000;

/** Monday is 1. */
export const weekdayOf = (day) => dateAt(day).getDay() || 7;

export const currentMoments = (versions) => versions.filter(({ lastDay }) => lastDay === null);

const isDueOn = ({ fromDay, lastDay, weekdays }, day) =>
  fromDay <= day && (lastDay === null || day <= lastDay) && weekdays.includes(weekdayOf(day));

/** Each time that a moment is due on these days, [{ moment, day, at }]. Without a time, `at` is null. */
export const occasionsOn = (versions, days) =>
  days.flatMap((day) =>
    versions
      .filter((moment) => isDueOn(moment, day))
      .map((moment) => ({ moment, day, at: moment.time && dateAt(day, moment.time).getTime() })),
  );

const rankOf = (drink) => QUALITIES.indexOf(qualityOf(drink));

/** The occasions that an entry could keep, nearest first. Only its own drink can vouch for one without a time. */
const occasionsWithinReach = (entry, occasions) => {
  // By the clock on the wall, so that travel moves nothing.
  const takenAt = dateAt(entry.day, wallTimeOf(entry)).getTime();
  const distance = ({ at }) => (at === null ? KEPT_WITHIN_MS + 1 : Math.abs(at - takenAt));
  const fits = (occasion) =>
    occasion.at === null
      ? occasion.day === entry.day && occasion.moment.drinkId === entry.drinkId
      : distance(occasion) <= KEPT_WITHIN_MS && rankOf(entry) <= rankOf(occasion.moment);
  return occasions
    .filter((occasion) => entry.amountMl * 2 >= occasion.moment.amountMl && fits(occasion))
    .sort((a, b) => distance(a) - distance(b));
};

/** The occasions with `isKept`. One entry keeps one moment, and the entries keep as many as they can. */
export const markKept = (occasions, entries) => {
  const keepers = new Map();
  // An entry may take an occasion from an earlier one that can keep another instead.
  const place = (reach, tried) =>
    reach.some((occasion) => {
      if (tried.has(occasion)) return false;
      tried.add(occasion);
      const isFree = !keepers.has(occasion) || place(keepers.get(occasion), tried);
      if (isFree) keepers.set(occasion, reach);
      return isFree;
    });
  const sober = withoutAlcohol(entries).sort((a, b) => a.takenAt - b.takenAt);
  for (const entry of sober) place(occasionsWithinReach(entry, occasions), new Set());
  return occasions.map((occasion) => ({ ...occasion, isKept: keepers.has(occasion) }));
};

/** By their time, counted from `start`; then those without one. */
export const inDayOrder = (moments, start = "00:00") => {
  const position = ({ time }) => (time ? minutesBetween(start, time) : Number.MAX_SAFE_INTEGER);
  return [...moments].sort((a, b) => position(a) - position(b));
};

const timingOf = (at, now) => {
  if (at === null || Math.abs(at - now) <= KEPT_WITHIN_MS) return "now";
  return at > now ? "coming" : "past";
};

/**
 * Each current moment with its last seven days: { moment, days: [{ day, status }], keptCount, dueCount, timing }.
 * A status is "kept", "open" or "free". Today's `timing` is "coming", "now" while an entry would keep it, or "past";
 * today counts as due only once it is kept or past.
 */
export const momentWeeks = (versions, entries, now) => {
  const today = dayOf(now);
  const [eve, ...week] = daysFrom(addDays(today, -7), 8);
  // An entry can keep a moment on the other side of midnight.
  const occasions = markKept(
    occasionsOn(versions, [eve, ...week, addDays(today, 1)]),
    entries.filter(({ day }) => day >= eve),
  );
  const isDecided = ({ day, at, isKept }) => isKept || day < today || timingOf(at, now) === "past";

  return inDayOrder(currentMoments(versions)).map((moment) => {
    const own = occasions.filter(
      (occasion) => occasion.moment.id === moment.id && week.includes(occasion.day),
    );
    const statusOn = (day) => {
      const occasion = own.find((due) => due.day === day);
      return occasion ? (occasion.isKept ? "kept" : "open") : "free";
    };
    return {
      moment,
      days: week.map((day) => ({ day, status: statusOn(day) })),
      keptCount: own.filter(({ isKept }) => isKept).length,
      dueCount: own.filter(isDecided).length,
      timing: timingOf(moment.time && dateAt(today, moment.time), now),
    };
  });
};

/**
 * The moments whose time changes when they follow a new day. They keep their distance from waking, and close ranks
 * if the last would fall into the sleeping hours. Those that already lay in them stay.
 */
export const movedMoments = (moments, oldDay, newDay) => {
  const movable = moments.filter(({ time }) => time && !isAsleep(oldDay, time));
  const offsetOf = ({ time }) => minutesBetween(oldDay.wakeTime, time);
  const last = Math.max(...movable.map(offsetOf));
  const fit = (offset) =>
    last < wakingMinutes(newDay) ? offset : Math.floor((offset * drinkingMinutes(newDay)) / last / 5) * 5;
  const move = (moment) => {
    const time = addMinutes(newDay.wakeTime, fit(offsetOf(moment)));
    // Friday's last glass, moved past midnight, is on Saturday.
    const daysLater = Number(time < newDay.wakeTime) - Number(moment.time < oldDay.wakeTime);
    return { ...moment, time, weekdays: moment.weekdays.map((day) => (day + daysLater) % 7 || 7).sort() };
  };
  return movable.map(move).filter(({ time }, index) => time !== movable[index].time);
};

/** The timed moments as weekly calendar events from today on. They say nothing but the neutral `title`. */
export const calendarEventsOf = (moments, { myDay, today, title }) =>
  moments
    .filter(({ time }) => time && !isAsleep(myDay, time))
    .map(({ id, time, weekdays }) => ({
      uid: id,
      title,
      start: { day: daysFrom(today, 7).find((day) => weekdays.includes(weekdayOf(day))), time },
      durationMin: 5,
      weekdays,
      alarmMinutesBefore: 0,
      isFree: true,
    }));

const checkName = (text) => readTypedName(text, PLAN_MAX.name);

const checkDrink = (drink) => (drink.alcoholPct > 0 ? { error: "alcohol" } : { value: drink });

const collect = (fields) => {
  const pick = (part) =>
    Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field[part]]));
  return Object.values(fields).some(({ error }) => error)
    ? { errors: pick("error") }
    : { value: pick("value") };
};

/** Checks a typed glass. Returns { value: { name, amountMl } } or { errors: { name?, amountMl? } }. */
export const checkGlass = ({ name, amount }) =>
  collect({ name: checkName(name), amountMl: readMillilitres(amount, AMOUNT_ML) });

/** Checks a typed moment. Returns { value: moment } or { errors }, by field. */
export const checkMoment = ({ cue, drink, amount, weekdays, time }) => {
  const { value, errors } = collect({
    cue: checkName(cue),
    drink: checkDrink(drink),
    amountMl: readMillilitres(amount, AMOUNT_ML),
    weekdays: weekdays.length > 0 ? { value: [...weekdays].sort() } : { error: "none" },
    time: time === null || isTime(time) ? { value: time } : { error: "incomplete" },
  });
  if (errors) return { errors };
  const { drink: chosen, ...moment } = value;
  return { value: { ...moment, ...copyOfDrink(chosen) } };
};
