import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { extraPart, mixOf } from "./mix.js";
import { qualityOf } from "./quality.js";
import { anyAmount, anyDrink, drinkWith, holds } from "../testing/drinks.js";

const part = (ingredients, amountMl) => ({ drink: drinkWith(ingredients), amountMl });

test("a 1:3 spritzer has a quarter of the juice's sugar", () => {
  assert.equal(mixOf([part({ sugarG100: 10 }, 100), part({}, 300)]).sugarG100, 2.5);
});

test("two spoons of sugar and a splash of milk go into a coffee", () => {
  const mix = mixOf([
    part({ caffeineMg100: 45 }, 200),
    extraPart("sugar", 2),
    extraPart("milk", 1),
    extraPart("honey", 0),
  ]);
  assert.deepEqual([mix.sugarG100, mix.milkSugarG100, mix.caffeineMg100], [4, 0.45, 40]);
});

test("a trace of alcohol is not rounded away, and an empty glass is no mix", () => {
  assert.equal(qualityOf(mixOf([part({ alcoholPct: 0.3 }, 10), part({}, 2000)])), "red");
  assert.equal(mixOf([extraPart("sugar", 0)]), null);
});

test("a mix lies between its parts", () =>
  holds(fc.array(fc.record({ drink: anyDrink, amountMl: anyAmount }), { minLength: 1 }), (parts) => {
    const mix = mixOf(parts);
    for (const field of ["sugarG100", "caffeineMg100", "alcoholPct"]) {
      const values = parts.map(({ drink }) => drink[field]);
      assert.ok(mix[field] >= Math.min(...values) && mix[field] <= Math.max(...values), field);
    }
  }));

test("a mix is served whole, and looks like its first coloured part", () => {
  const juice = part({ vessel: "tall", colour: "red" }, 100);
  const { servingMl, vessel, colour } = mixOf([part({}, 300), juice, extraPart("sugar", 1)]);
  assert.deepEqual([servingMl, vessel, colour], [403, "tall", "red"]);
  assert.equal(mixOf([part({}, 2000), juice]).servingMl, null);
});
