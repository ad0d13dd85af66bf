import { stampOf, wallTimeOf } from "../days.js";
import { AMOUNT_ML } from "../limits.js";
import { readMillilitres } from "../numbers.js";
import { copyOfDrink, readTakenAt } from "./entries.js";

/**
 * What the log sheet holds.
 * @typedef {object} Draft
 * @property {import("../shapes.js").Entry | null} entry the one being edited
 * @property {import("../shapes.js").Drink | null} drink
 * @property {string | null} brand what was typed, if the drink only stands for its kind
 * @property {boolean} isPicking whether the list shows, and not the form
 * @property {string} query what found the drink
 * @property {number} offeredMl the amount, unless one is typed
 * @property {{ takenAt: number, utcOffsetMin: number, day: string }} stamp the moment, unless one is typed
 * @property {string | undefined} day the past day that the sheet was opened for
 * @property {string | undefined} time the past time that it was opened for
 * @property {{ amountText?: string, day?: string, time?: string }} typed
 */

export const servingOf = (drink) => drink?.servingMl ?? AMOUNT_ML.default;

/** The next whole number of servings above (1) or below (-1) an amount, in ml; null outside an entry's limits. */
export const nextServing = (drink, amountMl, direction) => {
  const servings = (direction > 0 ? Math.floor : Math.ceil)(amountMl / servingOf(drink)) + direction;
  const next = servings * servingOf(drink);
  return next >= AMOUNT_ML.min && next <= AMOUNT_ML.max ? next : null;
};

/** @returns {Draft} */
export const newDraft = ({ entry = null, drink = null, amountMl, day, time, now }) => ({
  entry,
  drink,
  brand: null,
  isPicking: drink === null,
  query: "",
  offeredMl: amountMl ?? entry?.amountMl ?? servingOf(drink),
  stamp: entry ? { takenAt: entry.takenAt, utcOffsetMin: entry.utcOffsetMin, day: entry.day } : stampOf(now),
  day,
  time,
  typed: {},
});

const withDrink = (draft, { drink, brand = null, amountMl, lastMl, now }) => {
  // Correcting an entry from still to sparkling water keeps its amount; half a litre of espresso would be absurd.
  const isAlike =
    !draft.isPicking ||
    drink.id === draft.drink?.id ||
    (draft.entry && servingOf(drink) === servingOf(draft.drink));
  const ownAmount = {
    offeredMl: amountMl ?? lastMl ?? servingOf(drink),
    typed: { ...draft.typed, amountText: undefined },
  };
  return {
    ...draft,
    ...(isAlike && !amountMl ? {} : ownAmount),
    drink,
    brand,
    isPicking: false,
    stamp: draft.drink ? draft.stamp : stampOf(now),
  };
};

const ACTIONS = {
  opened: (_, start) => newDraft(start),
  picked: (draft, { query = "", ...pick }) => withDrink({ ...draft, query }, pick),
  pickerShown: (draft) => ({ ...draft, isPicking: true }),
  pickerClosed: (draft) => ({ ...draft, isPicking: false }),
  typed: (draft, { fields }) => ({ ...draft, typed: { ...draft.typed, ...fields } }),
  drinkEdited: (draft, { drink }) => (drink.id === draft.drink?.id ? { ...draft, drink } : draft),
  drinkArchived: (draft, { drink }) =>
    drink.id === draft.drink?.id && !draft.entry ? { ...draft, drink: null, isPicking: true } : draft,
};

/** Every action carries `now`. */
export const draftReducer = (draft, action) => ACTIONS[action.type](draft, action);

const offeredFields = ({ offeredMl, stamp, day = stamp.day, time = wallTimeOf(stamp) }) => ({
  amountText: String(offeredMl),
  day,
  time,
});

/** The form as it shows: { amountText, day, time }. */
export const fieldsOf = (draft) =>
  Object.fromEntries(
    Object.entries(offeredFields(draft)).map(([field, offered]) => [field, draft.typed[field] ?? offered]),
  );

export const hasTypedChanges = (draft) =>
  JSON.stringify(fieldsOf(draft)) !== JSON.stringify(offeredFields(draft)) ||
  (draft.entry !== null && draft.entry.drinkId !== draft.drink.id);

/** What Save stores, which is what the form shows: { value: { drink, amountMl, stamp } } or { errors }. */
export const readDraft = (draft, now) => {
  const { amountText, day, time } = fieldsOf(draft);
  const amount = readMillilitres(amountText, AMOUNT_ML);
  const isUnmoved = day === draft.stamp.day && time === wallTimeOf(draft.stamp);
  const takenAt = isUnmoved ? { value: draft.stamp } : readTakenAt({ day, time }, now);
  if (amount.error || takenAt.error) return { errors: { amount: amount.error, time: takenAt.error } };
  return { value: { drink: draft.drink, amountMl: amount.value, stamp: takenAt.value } };
};

/** The same value as changes to an entry. */
export const entryChanges = ({ drink, amountMl, stamp }) => ({ ...copyOfDrink(drink), amountMl, ...stamp });
