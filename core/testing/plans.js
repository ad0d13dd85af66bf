import fc from "fast-check";
import { EVERY_DAY } from "../coach/moments.js";
import { addMinutes, SHIFTS } from "../coach/myDay.js";
import { copyOfDrink, newEntry } from "../log/entries.js";
import { drinkWith } from "./drinks.js";

export const WATER = drinkWith({ id: "water" });
export const TEA = drinkWith({ id: "green-tea", caffeineMg100: 12 });
export const COFFEE = drinkWith({ id: "coffee", caffeineMg100: 45 });
export const COLA = drinkWith({ id: "cola", sugarG100: 10.6, caffeineMg100: 10 });
export const BEER = drinkWith({ id: "beer", alcoholPct: 5 });

export const momentAt = (time, { drink = WATER, ...changes } = {}) => ({
  id: `at ${time}`,
  cue: `Cue ${time}`,
  ...copyOfDrink(drink),
  drink,
  amountMl: 250,
  weekdays: EVERY_DAY,
  time,
  fromDay: "2026-01-01",
  lastDay: null,
  ...changes,
});

// Often in the hour that a clock change skips or repeats.
export const anyTime = fc.oneof(fc.constantFrom("00:00", "02:00", "02:30", "03:00", "03:30"), {
  weight: 4,
  arbitrary: fc.nat(95).map((quarters) => addMinutes("00:00", quarters * 15)),
});

export const anyMyDay = fc.oneof(
  fc.constantFrom(...Object.values(SHIFTS)),
  fc
    .tuple(anyTime, fc.integer({ min: 16, max: 90 }))
    .map(([bedTime, quarters]) => ({ wakeTime: addMinutes(bedTime, -15 * quarters), bedTime })),
);

export const anyTarget = fc.integer({ min: 1000, max: 4000 });

export const anyMoments = fc
  .array(
    fc.record({
      time: fc.option(anyTime),
      drink: fc.constantFrom(WATER, WATER, TEA, COFFEE),
      amountMl: fc.constantFrom(50, 250, 330, 750, 2000),
      weekdays: fc.oneof(fc.constant(EVERY_DAY), fc.subarray(EVERY_DAY, { minLength: 1 })),
    }),
    { maxLength: 12, size: "max" },
  )
  .map((all) => all.map(({ time, ...rest }, index) => momentAt(time, { ...rest, id: `moment ${index}` })));

/** { now, entries }: a time in the three days around a clock change or in January, and drinks in the 20 hours before. */
export const anyLog = fc
  .tuple(
    fc.constantFrom("2026-10-24T00:00+02:00", "2027-03-27T00:00+01:00", "2027-01-06T00:00+01:00"),
    fc.noBias(fc.nat(3 * 24 * 60)),
    fc.array(
      fc.record({
        drink: fc.constantFrom(WATER, WATER, TEA, COFFEE, COLA, BEER),
        amountMl: fc.constantFrom(30, 150, 250, 330, 450, 1000),
        minutesAgo: fc.oneof(fc.nat(120), { weight: 4, arbitrary: fc.noBias(fc.nat(20 * 60)) }),
      }),
    ),
  )
  .map(([start, minutes, drinks]) => {
    const now = new Date(Date.parse(start) + minutes * 60_000);
    const entries = drinks.map(({ minutesAgo, ...rest }, id) =>
      newEntry({ id, ...rest, now: new Date(now - minutesAgo * 60_000) }),
    );
    return { now, entries };
  });
