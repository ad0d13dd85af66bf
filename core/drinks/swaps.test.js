import assert from "node:assert/strict";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import fc from "fast-check";
import { compileCatalogue } from "../../server/content/compileCatalogue.js";
import { biggestLever } from "../log/lever.js";
import { portionOf } from "./intake.js";
import { qualityOf } from "./quality.js";
import { savingOf, swapOffers, swapsFor } from "./swaps.js";
import { anyDrink, drinkWith, entryOf, holds } from "../testing/drinks.js";

const cola = drinkWith({ id: "cola", category: "soft", sugarG100: 10, caffeineMg100: 10 });
const coffee = drinkWith({ id: "filter-coffee", category: "coffee", caffeineMg100: 45 });
const CATALOGUE = [
  drinkWith({ id: "still-water", category: "water" }),
  drinkWith({ id: "sparkling-water", category: "water" }),
  drinkWith({ id: "light-spritzer", category: "spritzer", sugarG100: 2.5 }),
  drinkWith({ id: "mate-soda", category: "soft", sugarG100: 4, caffeineMg100: 20 }),
  drinkWith({ id: "lemonade-zero", category: "soft", sweetener: true }),
  drinkWith({ id: "cola-zero", category: "soft", sweetener: true, caffeineMg100: 10 }),
  drinkWith({ id: "latte", category: "coffee", sugarG100: 4, caffeineMg100: 20 }),
  drinkWith({ id: "decaf-coffee", category: "coffee", caffeineMg100: 1 }),
  drinkWith({ id: "herbal-tea", category: "tea" }),
  cola,
  coffee,
];
const ids = (drinks) => drinks.map(({ id }) => id);

const assertSound = (drink, swaps) => {
  assert.ok(swaps.length <= 3);
  for (const swap of swaps) {
    assert.ok(qualityOf(swap) !== "red" && qualityOf(drink) !== "green");
    assert.ok(swap.alcoholPct <= drink.alcoholPct && swap.caffeineMg100 <= drink.caffeineMg100);
    assert.notEqual(swap.category, "energy");
  }
};

test("without named swaps, plain drinks of the same need stand in", () => {
  assert.deepEqual(ids(swapsFor(cola, CATALOGUE)), ["light-spritzer", "still-water"]);
  assert.deepEqual(ids(swapsFor(coffee, CATALOGUE)), ["decaf-coffee", "herbal-tea"]);
  assert.deepEqual(ids(swapsFor({ ...coffee, id: "custom-1", category: undefined }, CATALOGUE)), [
    "decaf-coffee",
    "herbal-tea",
  ]);
  assert.deepEqual(savingOf(cola, CATALOGUE[2], 400), { freeSugarG: 30, caffeineMg: 40, alcoholG: 0 });
});

test("a swap is never red, and never an energy drink", () =>
  holds(anyDrink, fc.array(anyDrink, { minLength: 40, maxLength: 60 }), (drink, catalogue) =>
    assertSound(drink, swapsFor(drink, catalogue)),
  ));

test("the editor's swaps are offered in order, if they exist and are lighter than what was logged", () => {
  const named = { ...cola, id: "named", swapIds: ["gone", "mate-soda", "cola-zero", "light-spritzer"] };
  const catalogue = [...CATALOGUE, named];
  assert.deepEqual(ids(swapsFor(named, catalogue)), ["cola-zero", "light-spritzer"]);
  assert.deepEqual(ids(swapsFor(drinkWith({ id: "named", sugarG100: 10 }), catalogue)), ["light-spritzer"]);
});

const blackTea = drinkWith({ id: "black-tea", category: "tea", servingMl: 200, caffeineMg100: 23 });
const greenTea = drinkWith({ id: "green-tea", category: "tea", servingMl: 200, caffeineMg100: 10 });
const espresso = {
  ...coffee,
  id: "espresso",
  servingMl: 25,
  caffeineMg100: 160,
  swapIds: ids([blackTea, greenTea]),
};

test("a small drink is swapped by servings, and never for more caffeine than it had", () => {
  assert.deepEqual(swapOffers(espresso, 50, [espresso, blackTea, greenTea]), [
    { swap: greenTea, amountMl: 400, saving: { freeSugarG: 0, caffeineMg: 40, alcoholG: 0 } },
  ]);
});

test("every yellow or red drink of the shipped catalogue names swaps that hold for its serving", () => {
  const drinks = compileCatalogue(fileURLToPath(new URL("../../content", import.meta.url))).catalogue.en;
  for (const drink of drinks) {
    const offers = swapOffers(drink, drink.servingMl, drinks);
    const swaps = offers.map(({ swap }) => swap);
    assertSound(drink, swaps);
    assert.deepEqual(ids(swaps), qualityOf(drink) === "green" ? [] : drink.swapIds, drink.id);
    for (const { swap, amountMl, saving } of offers) {
      const logged = portionOf(swap, amountMl).caffeineMg;
      assert.equal(saving.caffeineMg, portionOf(drink, drink.servingMl).caffeineMg - logged);
    }
  }
});

const leverOf = (entries) =>
  biggestLever({
    entries,
    lastDay: "2027-01-14",
    catalogue: [...CATALOGUE, espresso, blackTea, greenTea],
    references: {
      freeSugarDayG: { value: 50 },
      caffeineDayMg: { value: 400 },
      alcoholRiskyWeekG: { value: 81 },
    },
  });

test("the biggest lever is the largest saving, as a weekly figure", () => {
  const lever = leverOf([entryOf(cola, 2000, "2027-01-01 12:00"), entryOf(coffee, 200, "2027-01-14 08:00")]);
  assert.deepEqual(
    [lever.drink.id, lever.swap.id, lever.weeklyMl, lever.saving.freeSugarG],
    ["cola", "light-spritzer", 1000, 75],
  );
});

test("one day is not extrapolated to a week, and water has no lever", () => {
  assert.equal(leverOf([entryOf(cola, 500, "2027-01-14 12:00")]).weeklyMl, 500);
  assert.equal(leverOf([entryOf(CATALOGUE[0], 500)]), null);
});

test("the lever counts the amount of the swap that would be logged", () => {
  const lever = leverOf([
    entryOf(espresso, 25, "2027-01-13 08:00"),
    entryOf(espresso, 25, "2027-01-14 08:00"),
  ]);
  assert.deepEqual([lever.swap.id, lever.weeklyMl, lever.saving.caffeineMg], ["green-tea", 50, 40]);
});

test("the lever names its drink in the catalogue's language, not in the one it was logged in", () => {
  const lever = leverOf([entryOf({ ...coffee, name: "Filterkaffee" }, 200, "2027-01-14 08:00")]);
  assert.equal(lever.drink.name, coffee.name);
});
