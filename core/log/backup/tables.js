import { CHALLENGE_DAYS, isRunning } from "../../coach/challenges.js";
import { MEASURES } from "../../coach/dayRules.js";
import { currentMoments } from "../../coach/moments.js";
import { checkMyDay } from "../../coach/myDay.js";
import { isDay, isTime } from "../../days.js";
import { INGREDIENT_MAX } from "../../drinks/quality.js";
import { AMOUNT_ML, NOTE_MAX, PLAN_MAX, TARGET_ML } from "../../limits.js";
import { remembering } from "../../remembering.js";
import { targetOn } from "../targets.js";
import { mergeTargets, newEntriesOf } from "./planRestore.js";
import { ID } from "./rowReader.js";

// A merge rule takes the file's rows, the phone's rows and { keyOf, today, file, phone }, the last two with all their
// tables. It gives { added }, and perhaps `resaved`, the phone's rows to write again after them, and a `leftOverCount`.

const without = (rows, others, keyOf) => {
  const taken = new Set(others.map(keyOf));
  return rows.filter((row) => !taken.has(keyOf(row)));
};

const idOf = ({ id }) => id;

const missingRows = (rows, own, { keyOf }) => ({ added: without(rows, own, keyOf) });

/** For tables that are read in the order of writing, where the phone's rows must stay the latest. */
const missingRowsFirst = (rows, own, context) => ({ ...missingRows(rows, own, context), resaved: own });

const earlierRows = (rows, own) => ({
  added: rows.filter((row) => own.every(({ fromDay }) => row.fromDay < fromDay)),
});

const glassesThatFit = (rows, own) => {
  const missing = without(without(rows, own, idOf), own, ({ amountMl, name }) => `${amountMl} ${name}`);
  const added = missing.slice(0, Math.max(0, PLAN_MAX.glasses - own.length));
  return { added, leftOverCount: missing.length - added.length };
};

/** A moment comes with all its versions, or not at all. */
const momentsThatFit = (rows, own) => {
  const missing = without(rows, own, idOf);
  const [current, ownCurrent] = [missing, own].map(currentMoments);
  const distinct = without(current, ownCurrent, ({ time, cue }) => `${time} ${cue}`);
  const fitting = distinct.slice(0, Math.max(0, PLAN_MAX.moments - ownCurrent.length));
  const passedOver = current.filter((moment) => !fitting.includes(moment));
  return { added: without(missing, passedOver, idOf), leftOverCount: distinct.length - fitting.length };
};

/** Only the latest challenge can be running, and one that runs on the phone stays the latest. */
const oneRunning = (rows, own, { today }) => {
  const ownStart = own.find((run) => isRunning(run, today))?.createdAt ?? Infinity;
  const added = without(rows, own, idOf).map((run) => {
    const createdAt = Math.min(run.createdAt, ownStart - 1);
    const isOvertaken = isRunning(run, today) && own.some((other) => other.createdAt >= createdAt);
    return { ...run, createdAt, stopDay: isOvertaken ? today : run.stopDay };
  });
  return { added };
};

export const oldestFirst = (targets) => [...targets].sort((a, b) => (a.fromDay < b.fromDay ? -1 : 1));

/** The rows that turn the phone's targets into the `wanted` ones, without deleting any. */
export const targetChanges = (wanted, own) => {
  const stored = new Map(own.map(({ fromDay, targetMl }) => [fromDay, targetMl]));
  return [...new Set([...wanted, ...own].map(({ fromDay }) => fromDay))]
    .map((fromDay) => ({ fromDay, targetMl: targetOn(wanted, fromDay) }))
    .filter(({ fromDay, targetMl }) => stored.get(fromDay) !== targetMl);
};

/** The file's targets hold before the phone was in use, and on past days that only the file has entries for. */
const pastTargets = (rows, ownRows, { today, file, phone }) => {
  if (ownRows.length === 0) return { added: rows };
  const [theirs, own] = [rows, ownRows].map(oldestFirst);
  const inUseFrom = [today, own[0].fromDay, ...phone.entries.map(({ day }) => day)].reduce((a, b) =>
    a < b ? a : b,
  );
  const earlier = theirs.filter(({ fromDay }) => fromDay < inUseFrom);
  const targets = earlier.some(({ targetMl }) => targetMl !== own[0].targetMl)
    ? [...earlier, { ...own[0], fromDay: inUseFrom }, ...own.slice(1)]
    : own;
  const days = [...new Set(file.entries.map(({ day }) => day))].filter((day) => day < today);
  const dayTargets = new Map(days.map((day) => [day, targetOn(theirs, day)]));
  const wanted = mergeTargets(days, dayTargets, { entries: phone.entries, targets, today });
  return { added: targetChanges(wanted, own) };
};

/** The tables in a backup, each with its merge rule. Columns in `reset` stay out of the file, and get that value. */
export const BACKED_UP = {
  targets: { merge: pastTargets },
  customDrinks: { merge: missingRows },
  myDays: { merge: earlierRows },
  planSwitches: { merge: missingRows, reset: { wantsReminders: 0 } },
  glasses: { merge: glassesThatFit },
  moments: { merge: momentsThatFit },
  mySwap: { merge: missingRows },
  challengeRuns: { merge: oneRunning },
  unitProgress: { merge: missingRows },
  unitNotes: { merge: missingRows },
  quizAnswers: { merge: missingRowsFirst },
  unlockedLevels: { merge: missingRows },
  dailyQuestions: { merge: missingRowsFirst },
  entries: { merge: (rows, own) => ({ added: newEntriesOf(rows, own) }) },
};

/** Every other table, and why it stays behind. */
export const LEFT_OUT = {
  profile: "Identity and consents. Its code, start date and notification time are in the file's head.",
  content: "Fetched again.",
  chatThread: "Belongs to this device's session.",
  chatMessages: "Belongs to this device's session.",
  chatConsent: "Given afresh.",
  seats: "Belongs to this device's session.",
  feedback: "Sent from this device.",
};

const between =
  ({ min = 0, max }) =>
  (value) =>
    value >= min && value <= max;
const isFlag = between({ max: 1 });
// As in a CSV file, so that a restored entry can be exported and read again.
const isId = (text) => ID.test(text);
// Wider than the forms, because names also come from the content and from earlier releases.
const isName = (text) => text.trim() !== "" && text.length <= 500;
// Wide enough for any wrong clock.
export const isStoredDay = remembering((text) => isDay(text) && text >= "1969" && text < "3000");
const isInstant = between({ min: Date.UTC(1969, 0), max: Date.UTC(3000, 0) });

const each = (names, rule) => Object.fromEntries(names.map((name) => [name, rule]));

/**
 * What the screens rely on in a column of this name, beyond its SQL type: rule(value, row). No rule may refuse what
 * the app itself can store.
 */
export const COLUMN_RULES = {
  ...each(["drinkId", "oldDrinkId", "challengeId", "questionId", "unitKey", "vessel", "colour"], isId),
  ...each(["name", "oldName", "cue"], isName),
  ...each(["day", "fromDay", "lastDay", "startDay", "stopDay"], isStoredDay),
  ...each(["time", "wakeTime", "fromTime", "beforeTime"], isTime),
  ...each(["takenAt", "createdAt", "doneAt", "answeredAt"], isInstant),
  ...each(["sweetener", "archived", "correct", "isPregnant", "hasFluidLimit"], isFlag),
  ...each(["amountMl", "servingMl"], between(AMOUNT_ML)),
  ...each(["level", "chosenIndex", "bound"], between({ max: 1_000_000 })),
  // Tables of a single row number it 1.
  id: (id) => (typeof id === "string" ? isId(id) : id === 1),
  sugarG100: between({ max: INGREDIENT_MAX.sugarG100 }),
  milkSugarG100: (value, { sugarG100 }) => value >= 0 && value <= sugarG100,
  caffeineMg100: between({ max: INGREDIENT_MAX.caffeineMg100 }),
  alcoholPct: between({ max: INGREDIENT_MAX.alcoholPct }),
  utcOffsetMin: between({ min: -24 * 60, max: 24 * 60 }),
  targetMl: between(TARGET_ML),
  bedTime: (_, myDay) => !checkMyDay(myDay).error,
  weekdays: (text) => /^[1-7]{1,7}$/.test(text),
  // A challenge's title is the editor's, and has no limit of its own.
  title: (text) => text.trim() !== "",
  measure: (name) => Object.hasOwn(MEASURES, name),
  daysToWin: between({ min: 1, max: CHALLENGE_DAYS }),
  text: (text) => text.length <= 10 * NOTE_MAX,
};
