import { addDays, dayOf, daysBetween, daysFrom, timeOf } from "../days.js";
import { intakeOf } from "../drinks/intake.js";
import { alcoholFreeMl, qualityOf, volumesOf } from "../drinks/quality.js";
import { BACKFILL_DAYS } from "../limits.js";
import { usualPairs } from "../log/usualDrinks.js";
import { KEPT_WITHIN_MS, markKept, occasionsOn } from "./moments.js";
import { drinkingMinutes, isAsleep, LATE_CAFFEINE_MIN, minutesBetween, paceAt } from "./myDay.js";

export const MOST_AN_HOUR_ML = 500;

const MINUTE_MS = 60_000;
const SMALLEST_OFFER_ML = 100;
const SMALLEST_GLASS_ML = 200;
const BEHIND_FROM_ML = 200;
const AWAY_DAYS = 3;
const NEAR_REFERENCE = 0.75;
// Leaves out decaffeinated coffee and cocoa.
const NOTABLE_CAFFEINE_MG = 20;

/** The green { drink, amountMl } that the user logs most around this hour, or a glass of water. */
export const usualGreenDrink = (uses, findDrink, hour) => {
  const glasses = uses.filter(({ amountMl }) => amountMl >= SMALLEST_GLASS_ML);
  const findGreen = (id) => [findDrink(id)].find((drink) => drink && qualityOf(drink) === "green");
  return usualPairs(glasses, findGreen, { hour })[0];
};

/** What the rules go by. */
const factsOf = ({ now, entries, targetMl, myDay, conditions, moments, references, usual }) => {
  const day = dayOf(now);
  const time = timeOf(now);
  const today = entries.filter((entry) => entry.day === day);
  const within = (minutes) => entries.filter(({ takenAt }) => takenAt >= now - minutes * MINUTE_MS);
  const awakeMin = minutesBetween(myDay.wakeTime, time);
  const totalMl = volumesOf(today).total;
  const roomMl = Math.min(MOST_AN_HOUR_ML - volumesOf(within(60)).total, targetMl - totalMl);
  const offerOf = ({ drink, amountMl }) =>
    qualityOf(drink) === "green" && roomMl >= Math.min(amountMl, SMALLEST_OFFER_ML)
      ? { drink, amountMl: Math.min(amountMl, roomMl) }
      : undefined;

  const planned = markKept(occasionsOn(moments, daysFrom(addDays(day, -1), 3)), entries)
    .filter(({ at, isKept }) => at !== null && !isKept && at + KEPT_WITHIN_MS >= now)
    .filter(({ moment }) => qualityOf(moment) === "green" && !isAsleep(myDay, moment.time))
    .map(({ moment, at }) => ({ ...moment, inMin: (at - now) / MINUTE_MS }))
    .sort((a, b) => Math.abs(a.inMin) - Math.abs(b.inMin));

  return {
    ...conditions,
    ...intakeOf(today),
    myDay,
    time,
    awakeMin,
    toBedMin: minutesBetween(time, myDay.bedTime),
    sinceWaking: within(awakeMin + 60),
    lastHour: intakeOf(within(60)),
    latest: intakeOf([...today].sort((a, b) => b.takenAt - a.takenAt).slice(0, 1)),
    targetMl,
    totalMl,
    soberMl: alcoholFreeMl(today),
    paceMl: paceAt(myDay, targetMl, time),
    caffeineDayMg: references?.caffeineDayMg.value ?? Infinity,
    freeSugarDayG: references?.freeSugarDayG.value ?? Infinity,
    planned,
    offerOf,
    offer: usual && offerOf(usual),
  };
};

const caffeine = ({ caffeineMg, caffeineDayMg }) =>
  caffeineMg >= caffeineDayMg * NEAR_REFERENCE && {
    kind: "caffeine",
    caffeineMg,
    referenceMg: caffeineDayMg,
  };

const lateCaffeine = ({ toBedMin, myDay }) =>
  toBedMin <= LATE_CAFFEINE_MIN && { kind: "lateCaffeine", bedTime: myDay.bedTime };

const dueMoment = ({ planned, offerOf }) => {
  const moment = planned.find(({ inMin }) => inMin <= 30);
  const offer = moment && offerOf(moment);
  // Less than half would not keep it.
  return offer && offer.amountMl * 2 >= moment.amountMl && { kind: "moment", cue: moment.cue, offer };
};

const behind = ({ paceMl, totalMl, offer }) =>
  paceMl - totalMl >= BEHIND_FROM_ML && {
    kind: offer ? "behind" : "noHurry",
    behindMl: Math.round((paceMl - totalMl) / 50) * 50,
    offer,
  };

const nextMoment = ({ planned, toBedMin }) => {
  const moment = planned.find(({ inMin }) => inMin > 30 && inMin < toBedMin);
  return moment && { kind: "next", cue: moment.cue, time: moment.time };
};

const alcohol = ({ soberMl, offer }) => ({ kind: offer ? "waterBetween" : "alcohol", soberMl, offer });

// The first rule that has something to say wins. None above "fluidLimit" may urge or offer anything.
const RULES = [
  ({ myDay, time }) => isAsleep(myDay, time) && { kind: "asleep", wakeTime: myDay.wakeTime },
  (facts) => facts.lastHour.caffeineMg >= NOTABLE_CAFFEINE_MG && (caffeine(facts) || lateCaffeine(facts)),
  (facts) => facts.hasFluidLimit && (caffeine(facts) || { kind: "fluidLimit" }),
  (facts) => facts.lastHour.alcoholG > 0 && alcohol(facts),
  ({ soberMl, targetMl }) => soberMl >= targetMl && { kind: "targetMet" },
  ({ awakeMin, myDay }) => awakeMin >= drinkingMinutes(myDay) && { kind: "bedtime" },
  dueMoment,
  ({ awakeMin, sinceWaking, offer }) =>
    awakeMin < 120 && sinceWaking.length === 0 && offer && { kind: "firstGlass", offer },
  behind,
  caffeine,
  // Once, as the late hours begin, and only for someone who drinks caffeine.
  (facts) =>
    facts.toBedMin > LATE_CAFFEINE_MIN - 60 &&
    intakeOf(facts.sinceWaking).caffeineMg >= NOTABLE_CAFFEINE_MG &&
    lateCaffeine(facts),
  // Until the next glass has been without.
  ({ freeSugarG, freeSugarDayG, latest }) =>
    freeSugarG >= freeSugarDayG && latest.freeSugarG > 0 && { kind: "sugar", freeSugarG },
  (facts) =>
    (facts.totalMl >= facts.targetMl || facts.paceMl - facts.soberMl >= BEHIND_FROM_ML) && alcohol(facts),
  nextMoment,
  ({ soberMl, offer }) => (soberMl === 0 ? { kind: "freshDay", offer } : { kind: "onPace" }),
];

/**
 * The most useful thing to say now: { kind, …its figures, offer?: { drink, amountMl } }.
 * `entries` are today's and yesterday's, `moments` all versions with their `drink`, and `usual` is the user's green
 * { drink, amountMl }. Without `references`, which come with the content, the rules that need them stay silent.
 */
export const coachLine = (situation) => {
  const facts = factsOf(situation);
  return RULES.reduce((line, rule) => line || rule(facts), null);
};

/** After days away, the first missed day that can still be filled in whole; otherwise null. */
export const firstMissedDay = (lastLoggedDay, today) => {
  const daysAgo = daysBetween(lastLoggedDay, today);
  return daysAgo >= AWAY_DAYS ? addDays(today, 1 - Math.min(daysAgo, BACKFILL_DAYS)) : null;
};
