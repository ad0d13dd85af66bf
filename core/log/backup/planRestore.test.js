import assert from "node:assert/strict";
import test from "node:test";
import { planRestore } from "./planRestore.js";
import {
  edited,
  entryAt,
  exported,
  phoneWith,
  read,
  stripped,
  TARGETS,
  TODAY,
  uuid,
} from "./testing/logs.js";

const plan = async (text, phone) => planRestore(await read(text), phone);
const GLASSES = [
  entryAt(1, "2027-01-06T08:00:10"),
  entryAt(2, "2027-01-06T08:00:40"),
  entryAt(3, "2027-01-09T10:00"),
];
const HIGHER = { targets: [{ fromDay: "2027-01-01", targetMl: 2000 }] };

test("new entries are added, and the phone's version of an entry stays", async () => {
  const { entries } = await plan(edited(exported(GLASSES), { amount_ml: "500" }), phoneWith([GLASSES[0]]));
  assert.deepEqual(entries, GLASSES.slice(1));
});

test("of two equal rows without ids, the one that the phone lacks is added", async () => {
  const { entries } = await plan(stripped(exported(GLASSES)), phoneWith(GLASSES.slice(1)));
  assert.equal(entries.length, 1);
});

test("other spellings of the same name or id double nothing", async () => {
  const tea = entryAt(1, "2027-01-06T08:00", { name: "Grüner Tee" });
  const texts = [
    edited(stripped(exported([tea])), { drink: "Gru\u0308ner\u00A0Tee" }),
    edited(exported([tea]), { entry_id: tea.id.toUpperCase() }),
  ];
  for (const text of texts) assert.deepEqual((await plan(text, phoneWith([tea]))).entries, []);
});

test("equal entries with ids of their own are different glasses", async () => {
  assert.deepEqual((await plan(exported([GLASSES[0]]), phoneWith([GLASSES[1]]))).entries, [GLASSES[0]]);
});

test("a missing custom drink comes back as it was last logged", async () => {
  const drinkId = `custom-${uuid(9)}`;
  const text = exported([
    entryAt(1, "2027-01-07T08:00", { drinkId, name: "Omas Tee", sugarG100: 2 }),
    entryAt(2, "2027-01-06T08:00", { drinkId, name: "Tee", sugarG100: 3 }),
  ]);
  assert.deepEqual((await plan(text, phoneWith([]))).customDrinks, [
    {
      id: drinkId,
      name: "Omas Tee",
      sugarG100: 2,
      milkSugarG100: 0,
      caffeineMg100: 0,
      alcoholPct: 0,
      sweetener: false,
    },
  ]);
  assert.deepEqual((await plan(text, phoneWith([], { customDrinkIds: [drinkId] }))).customDrinks, []);
});

test("a row without a drink id finds its catalogue drink, or becomes a custom one", async () => {
  const milk = { name: "Milch", sugarG100: 4.8, milkSugarG100: 4.8 };
  const text = stripped(exported([entryAt(4, "2027-01-05T08:00", milk), ...GLASSES]));
  const drinks = [{ id: "milk", ...milk, caffeineMg100: 0, alcoholPct: 0, sweetener: false }];
  const { entries, customDrinks } = await plan(text, phoneWith([], { drinks }));
  assert.deepEqual([entries[0].drinkId, entries[0].milkSugarG100], ["milk", 4.8]);
  assert.deepEqual(
    customDrinks.map(({ id, name }) => [id, name]),
    [[entries[1].drinkId, "Wasser"]],
  );
});

test("only days without entries on the phone take the file's target", async () => {
  const { targets } = await plan(exported(GLASSES, HIGHER), phoneWith([entryAt(7, "2027-01-09T12:00")]));
  assert.deepEqual(targets, [
    ...TARGETS,
    { fromDay: "2027-01-06", targetMl: 2000 },
    { fromDay: "2027-01-07", targetMl: 1500 },
  ]);
});

test("the current target changes only if the file alone has entries for today", async () => {
  const text = exported([entryAt(1, `${TODAY}T08:00`)], HIGHER);
  assert.deepEqual((await plan(text, phoneWith([]))).targets, [
    ...TARGETS,
    { fromDay: TODAY, targetMl: 2000 },
  ]);
  assert.deepEqual((await plan(text, phoneWith([entryAt(2, `${TODAY}T09:00`)]))).targets, TARGETS);
});

test("an entry from a zone where it is already tomorrow sets no target", async () => {
  const text = exported([entryAt(1, "2027-01-21T01:00", { utcOffsetMin: 780 })], HIGHER);
  const { entries, targets } = await plan(text, phoneWith([]));
  assert.equal(entries.length, 1);
  assert.deepEqual(targets, TARGETS);
});
