import { addDays, wallTimeOf } from "../days.js";
import { groupBy } from "../drinks/intake.js";
import { PLAN_MAX } from "../limits.js";
import { countDays } from "../log/statistics.js";
import { MOST_AN_HOUR_ML } from "./coachLine.js";
import { EVERY_DAY } from "./moments.js";
import { addMinutes, drinkingMinutes, isSameMyDay, minutesBetween, myDayOn } from "./myDay.js";

const GLASS_ML = 250;
const STEP_ML = 50;
const EASY_COUNT = 8;
const APART_MIN = 60;
const DRY_HOURS_AT_LEAST = 3;
const DRY_SPELL_DAYS = 14;

// Cues that suit any shift, the firmest first, each with its place in the drinking hours from 0 to 1.
const ANCHORS = {
  gettingUp: 0.02,
  mainMeal: 0.37,
  lastMeal: 0.8,
  shortBreak: 0.2,
  halfway: 0.53,
  breather: 0.67,
  windingDown: 0.93,
  gettingStarted: 0.1,
  stretching: 0.28,
  refilling: 0.45,
};

/**
 * The longest run of waking hours with a drink on fewer than a third of the logged days: { from, to }, or null.
 * It goes by the last two weeks' whole days on today's shift.
 */
export const drySpellOf = ({ entries, myDays, today }) => {
  const myDay = myDayOn(myDays, today);
  const firstDay = addDays(today, -DRY_SPELL_DAYS);
  const counts = (day) => day >= firstDay && day < today && isSameMyDay(myDayOn(myDays, day), myDay);
  const sober = entries.filter(({ day, alcoholPct }) => alcoholPct === 0 && counts(day));
  const loggedDays = countDays(sober);
  const byHour = groupBy(sober, (entry) =>
    Math.floor(minutesBetween(myDay.wakeTime, wallTimeOf(entry)) / 60),
  );
  const hours = Math.floor(drinkingMinutes(myDay) / 60);

  let longest = { end: 0, length: 0 };
  let length = 0;
  for (let hour = 0; hour < hours; hour++) {
    length = countDays(byHour.get(hour) ?? []) * 3 < loggedDays ? length + 1 : 0;
    if (length > longest.length) longest = { end: hour + 1, length };
  }
  if (longest.length < DRY_HOURS_AT_LEAST || longest.length === hours) return null;
  const timeAt = (hour) => addMinutes(myDay.wakeTime, hour * 60);
  return { from: timeAt(longest.end - longest.length), to: timeAt(longest.end) };
};

export const plannedMl = (moments, weekday) =>
  moments
    .filter(({ weekdays }) => weekdays.includes(weekday))
    .reduce((sum, { amountMl }) => sum + amountMl, 0);

const freeAnchors = (myDay, drySpell, moments) => {
  const timeAt = (place) =>
    addMinutes(myDay.wakeTime, Math.round((place * drinkingMinutes(myDay)) / 15) * 15);
  const candidates = Object.entries(ANCHORS).map(([anchor, place]) => ({ anchor, time: timeAt(place) }));
  if (drySpell) {
    const middle = addMinutes(drySpell.from, minutesBetween(drySpell.from, drySpell.to) / 2);
    candidates.unshift({ anchor: "drySpell", time: middle });
  }
  const isNear = (a, b) => Math.min(minutesBetween(a, b), minutesBetween(b, a)) < APART_MIN;
  const free = [];
  for (const candidate of candidates) {
    if (![...moments, ...free].some(({ time }) => time && isNear(time, candidate.time))) free.push(candidate);
  }
  return free;
};

/**
 * What it takes, beside the user's own `moments`, to reach the target on every weekday:
 * [{ anchor, time, amountMl, weekdays }], the dry spell first. Too few free hours leave it short of the target.
 */
export const proposePlan = ({ myDay, targetMl, moments, drySpell }) => {
  const missingMl = targetMl - Math.min(...EVERY_DAY.map((weekday) => plannedMl(moments, weekday)));
  if (missingMl <= 0) return [];
  const wanted = Math.max(
    Math.min(Math.ceil(missingMl / GLASS_ML), EASY_COUNT),
    Math.ceil(missingMl / MOST_AN_HOUR_ML),
  );
  const anchors = freeAnchors(myDay, drySpell, moments).filter(
    (_, index) => index < Math.min(wanted, PLAN_MAX.moments - moments.length),
  );

  const steps = Math.max(2, Math.ceil(missingMl / STEP_ML));
  const proposed = [];
  for (const [index, anchor] of anchors.entries()) {
    const amountMl = Math.min(Math.ceil((steps - index) / anchors.length) * STEP_ML, MOST_AN_HOUR_ML);
    const weekdays = EVERY_DAY.filter((weekday) => plannedMl([...moments, ...proposed], weekday) < targetMl);
    proposed.push({ ...anchor, amountMl, weekdays });
  }
  return proposed;
};
