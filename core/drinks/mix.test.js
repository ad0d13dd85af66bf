import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { extraPart, mixOf, per100Ml } from "./mix.js";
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

test("values per serving convert to 100 ml", () => {
  assert.deepEqual([per100Ml(80, 250), per100Ml(16.5, 330), per100Ml(35, 330)], [32, 5, 10.61]);
});
