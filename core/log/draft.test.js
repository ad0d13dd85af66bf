import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { dateAt, wallTimeOf } from "../days.js";
import { anyAmount, drinkWith, entryOf, holds } from "../testing/drinks.js";
import { draftReducer, entryChanges, fieldsOf, hasTypedChanges, nextServing, readDraft } from "./draft.js";

const NOW = dateAt("2027-01-06", "23:57");
const WATER = drinkWith({ id: "water", servingMl: 250 });
const SODA = drinkWith({ id: "soda", servingMl: 250 });
const ESPRESSO = drinkWith({ id: "espresso", servingMl: 30 });
const SYRUP = drinkWith({ id: "custom-1", sugarG100: 25 });

const after = (start, ...actions) =>
  [{ type: "opened", ...start }, ...actions].reduce(
    (draft, action) => draftReducer(draft, { now: NOW, ...action }),
    null,
  );
const editing = (drink, amountMl) => ({ entry: entryOf(drink, amountMl), drink });
const changingTo = (drink, more) => [{ type: "pickerShown" }, { type: "picked", drink, ...more }];
const typing = (fields) => ({ type: "typed", fields });
const amountOf = (draft) => fieldsOf(draft).amountText;

test("another drink brings its own amount: the searched one, else the last one, else its serving", () => {
  const halfLitre = [{ drink: WATER }, typing({ amountText: "500" })];
  assert.equal(amountOf(after(...halfLitre, ...changingTo(ESPRESSO))), "30");
  assert.equal(amountOf(after(...halfLitre, ...changingTo(ESPRESSO, { lastMl: 60 }))), "60");
  assert.equal(amountOf(after(...halfLitre, ...changingTo(WATER, { amountMl: 700, lastMl: 60 }))), "700");
  assert.equal(amountOf(after(...halfLitre, ...changingTo(WATER))), "500");
});

test("an entry keeps its amount only for a drink that is served alike, and always its time", () => {
  assert.equal(amountOf(after(editing(WATER, 500), ...changingTo(SODA))), "500");
  assert.deepEqual(fieldsOf(after(editing(WATER, 500), ...changingTo(ESPRESSO))), {
    amountText: "30",
    day: "2027-01-06",
    time: "08:00",
  });
});

test("the time shown is the time saved, however long the form was open", () => {
  holds(fc.nat(600), (minutes) => {
    const { stamp } = readDraft(after({ drink: WATER }), new Date(NOW.getTime() + minutes * 60_000)).value;
    assert.deepEqual([stamp.day, wallTimeOf(stamp)], ["2027-01-06", "23:57"]);
  });
});

test("a correction reaches the entry being edited, and an edit of another drink does not", () => {
  const sugarAfter = (drink) =>
    entryChanges(readDraft(after(editing(SYRUP, 200), { type: "drinkEdited", drink }), NOW).value).sugarG100;
  assert.equal(sugarAfter({ ...SYRUP, sugarG100: 2.5 }), 2.5);
  assert.equal(sugarAfter({ ...SYRUP, id: "custom-2", sugarG100: 2.5 }), 25);
});

test("only a changed amount, time or drink is worth a question before closing", () => {
  assert.equal(
    hasTypedChanges(after({ drink: WATER, day: "2027-01-04" }, typing({ amountText: "250" }))),
    false,
  );
  assert.equal(hasTypedChanges(after({ drink: WATER }, typing({ amountText: "" }))), true);
  assert.equal(hasTypedChanges(after(editing(WATER, 500), ...changingTo(SODA))), true);
});

test("the stepper moves to whole servings within an entry's limits", () => {
  assert.deepEqual(
    [1, -1].map((way) => nextServing(ESPRESSO, 30, way)),
    [60, null],
  );
  holds(anyAmount, anyAmount, fc.constantFrom(1, -1), (servingMl, amountMl, way) => {
    const next = nextServing({ servingMl }, amountMl, way);
    return next === null || (next % servingMl === 0 && Math.sign(next - amountMl) === way && next <= 2000);
  });
});
