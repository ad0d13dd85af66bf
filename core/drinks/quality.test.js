import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { decidingIngredients, qualityOf, roundKeepingClass, sharesOf, volumesOf } from "./quality.js";
import { anyAmount, anyDrink, drinkWith, entryOf, holds } from "../testing/drinks.js";

for (const [ingredients, quality, deciding] of [
  [{}, "green", []],
  [{ sweetener: true }, "yellow", ["sweetener"]],
  [{ sugarG100: 0.01 }, "yellow", ["sugarG100"]],
  [{ sugarG100: 5, caffeineMg100: 32 }, "yellow", ["sugarG100", "caffeineMg100"]],
  [{ sugarG100: 5.001 }, "red", ["sugarG100"]],
  [{ caffeineMg100: 32.1, sweetener: true }, "red", ["caffeineMg100"]],
  [{ alcoholPct: 0.3, sugarG100: 2 }, "red", ["alcoholPct"]],
]) {
  test(`${JSON.stringify(ingredients)} is ${quality}`, () => {
    assert.equal(qualityOf(drinkWith(ingredients)), quality);
    assert.deepEqual(decidingIngredients(drinkWith(ingredients)), deciding);
  });
}

test("the score is the rounded green share of the volume, and null without entries", () => {
  const tea = drinkWith({ caffeineMg100: 12 });
  assert.equal(volumesOf([entryOf(drinkWith(), 500), entryOf(tea, 250)]).score, 67);
  assert.equal(volumesOf([entryOf(drinkWith(), 290), entryOf(tea, 1710)]).score, 15);
  assert.equal(volumesOf([]).score, null);
});

test("equal volumes get equal shares, a larger one never a smaller share, and green's is the score", () => {
  const volumesWith = (...amounts) =>
    volumesOf([0, 3, 9].map((sugarG100, index) => entryOf(drinkWith({ sugarG100 }), amounts[index])));
  assert.deepEqual(sharesOf(volumesWith(2000, 300, 300)), { green: 77, yellow: 12, red: 12 });
  holds(anyAmount, anyAmount, (one, other) => {
    const volumes = volumesWith(one, other, other);
    const { green, yellow, red } = sharesOf(volumes);
    assert.deepEqual([green, yellow], [volumes.score, red]);
    assert.ok((green - red) * (one - other) >= 0);
  });
});

test("class volumes sum to the amount", () =>
  holds(fc.array(fc.tuple(anyDrink, anyAmount)), (servings) => {
    const { green, yellow, red, total } = volumesOf(
      servings.map(([drink, amount]) => entryOf(drink, amount)),
    );
    assert.equal(green + yellow + red, total);
    assert.equal(
      total,
      servings.reduce((sum, [, amount]) => sum + amount, 0),
    );
  }));

test("rounding never moves a value across a threshold", () => {
  assert.deepEqual([0, 0.0001, 4.35, 5, 5.0001, 1.1].map(roundKeepingClass), [0, 0.01, 4.35, 5, 5.01, 1.1]);
});
