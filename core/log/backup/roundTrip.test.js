import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { addDays, daysFrom } from "../../days.js";
import { volumesOf } from "../../drinks/quality.js";
import { targetOn } from "../targets.js";
import { planRestore } from "./planRestore.js";
import { entryAt, exported, phoneWith, read, stripped, uuid } from "./testing/logs.js";

const FIRST_DAY = "2027-01-01";
const RUNS = { seed: 7, numRuns: 150 };

const decimal = (max) =>
  fc.oneof(
    fc.nat(max * 1000).map((thousandths) => thousandths / 1000),
    fc.double({ min: 0, max, noNaN: true }),
  );
const names = fc.oneof(
  fc.constantFrom('Tee, "süß"; kalt', "=1+1", "'abc", "007", "a;@b"),
  fc.fullUnicodeString({ maxLength: 20 }).map((name) => name.replace(/[\0\r]/g, "").trim() || "x"),
);
const drafts = fc.record({
  wallClock: fc
    .oneof(fc.constant(0), fc.nat(18 * 86_400_000))
    .map((ms) => new Date(Date.parse(FIRST_DAY) + ms).toISOString().slice(0, -1)),
  utcOffsetMin: fc.constantFrom(60, 120, 0, -210, 345, 840, -720),
  drinkId: fc.constantFrom("water", "7", `custom-${uuid(1)}`),
  name: names,
  sugarG100: decimal(100),
  caffeineMg100: decimal(1000),
  alcoholPct: decimal(100),
  sweetener: fc.boolean(),
  amountMl: fc.integer({ min: 10, max: 2000 }),
});
const logs = fc
  .array(drafts, { minLength: 1 })
  .map((list) =>
    list.map(({ wallClock, ...draft }, index) =>
      entryAt(index, wallClock, { ...draft, milkSugarG100: draft.sugarG100 / 2 }),
    ),
  );
const targetLists = fc
  .uniqueArray(fc.tuple(fc.nat(19), fc.constantFrom(1000, 1500, 2250)), {
    minLength: 1,
    selector: ([day]) => day,
  })
  .map((list) =>
    list.sort(([a], [b]) => a - b).map(([day, targetMl]) => ({ fromDay: addDays(FIRST_DAY, day), targetMl })),
  );
const decimalMarks = fc.constantFrom(".", ",");

const restore = async (text, phone) => {
  const plan = planRestore(await read(text), phone);
  const customDrinkIds = [...phone.customDrinkIds, ...plan.customDrinks.map(({ id }) => id)];
  return { ...phone, entries: [...phone.entries, ...plan.entries], targets: plan.targets, customDrinkIds };
};

test("export then restore gives the same entries and their days' targets; other days keep theirs", () =>
  fc.assert(
    fc.asyncProperty(
      logs,
      targetLists,
      targetLists,
      decimalMarks,
      async (entries, targets, own, decimalMark) => {
        const phone = await restore(
          exported(entries, { targets, decimalMark }),
          phoneWith([], { targets: own }),
        );
        assert.deepEqual(phone.entries, entries);
        for (const day of daysFrom("2026-12-25", 35)) {
          const source = entries.some((entry) => entry.day === day) ? targets : own;
          assert.equal(targetOn(phone.targets, day), targetOn(source, day), day);
        }
      },
    ),
    RUNS,
  ));

test("a second restore adds nothing, whichever of the two files has its ids", () =>
  fc.assert(
    fc.asyncProperty(logs, decimalMarks, fc.boolean(), fc.boolean(), async (log, decimalMark, ...strips) => {
      const entries = [...log, { ...log[0], id: uuid(999) }];
      const text = exported(entries, { decimalMark });
      const [first, second] = strips.map((strip) => (strip ? stripped(text) : text));
      const phone = await restore(first, phoneWith([]));
      assert.deepEqual(volumesOf(phone.entries), volumesOf(entries));
      assert.deepEqual(await restore(second, phone), phone);
    }),
    RUNS,
  ));
