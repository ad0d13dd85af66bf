import assert from "node:assert/strict";
import { test } from "node:test";
import { readCustomDrink } from "./customDrink.js";
import { qualityOf } from "./quality.js";

const read = (changes) =>
  readCustomDrink({
    name: " Omas\tTee ",
    sugarG100: "0",
    caffeineMg100: "0",
    alcoholPct: "0",
    milkSugarG100: 0,
    sweetener: false,
    ...changes,
  });

test("a decimal comma decides the class", () => {
  const qualities = [{ sugarG100: "5,1" }, { sugarG100: "5,0" }, { alcoholPct: "0,5" }].map((changes) =>
    qualityOf(read(changes).ingredients),
  );
  assert.deepEqual(qualities, ["red", "yellow", "red"]);
});

test("each faulty field has its own error, and a blank is not zero", () => {
  const { errors, ingredients } = read({
    name: "x".repeat(61),
    sugarG100: "",
    caffeineMg100: "1001",
    alcoholPct: "viel",
  });
  assert.deepEqual(errors, {
    name: "tooLong",
    sugarG100: "blank",
    caffeineMg100: "outOfRange",
    alcoholPct: "notANumber",
  });
  assert.equal(ingredients, null);
});

test("the name becomes one line, and milk sugar never exceeds the sugar", () => {
  const { name, ingredients } = read({ sugarG100: "2", milkSugarG100: 4.8 });
  assert.deepEqual([name, ingredients.milkSugarG100], ["Omas Tee", 2]);
});
