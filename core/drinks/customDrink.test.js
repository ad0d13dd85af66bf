import assert from "node:assert/strict";
import { test } from "node:test";
import { freeName, pastChangesOf, readCustomDrink } from "./customDrink.js";
import { qualityOf } from "./quality.js";

const FORM = {
  name: " Omas\tTee ",
  sugarG100: "0",
  milkSugarG100: "0",
  caffeineMg100: "0",
  alcoholPct: "0",
  servingMl: "",
  sweetener: false,
  vessel: null,
  colour: null,
};

const read = (changes, others = []) => readCustomDrink({ ...FORM, ...changes }, others);

test("a decimal comma decides the class", () => {
  const qualities = [{ sugarG100: "5,1" }, { sugarG100: "5,0" }, { alcoholPct: "0,5" }].map((changes) =>
    qualityOf(read(changes).ingredients),
  );
  assert.deepEqual(qualities, ["red", "yellow", "red"]);
});

test("caffeine in another unit is converted", () => {
  const values = ["0,04 %", "0,04 g", "320 mg/l"].map(
    (caffeineMg100) => read({ caffeineMg100 }).drink.caffeineMg100,
  );
  assert.deepEqual(values, [40, 40, 32]);
});

test("each faulty field has its own error, and a blank is not zero", () => {
  assert.deepEqual(
    read({ name: "x".repeat(61), sugarG100: "", caffeineMg100: "1001", alcoholPct: "12 g", servingMl: "5" }),
    {
      errors: {
        name: "tooLong",
        sugarG100: "blank",
        caffeineMg100: "outOfRange",
        alcoholPct: "wrongUnit",
        servingMl: "outOfRange",
      },
      ingredients: null,
      drink: null,
    },
  );
});

test("the serving is optional", () => {
  assert.equal(read().drink.servingMl, null);
  assert.equal(read({ servingMl: "0,33 l" }).drink.servingMl, 330);
});

test("milk sugar is part of the sugar", () => {
  assert.equal(read({ sugarG100: "6", milkSugarG100: "4,8" }).drink.milkSugarG100, 4.8);
  assert.deepEqual(read({ sugarG100: "2", milkSugarG100: "4,8" }).errors, { milkSugarG100: "moreThanSugar" });
});

test("the name becomes one line, and no two own drinks share it", () => {
  assert.equal(read().drink.name, "Omas Tee");
  assert.deepEqual(read({}, [{ name: "omas tee" }]).errors, { name: "taken" });
  assert.equal(freeName("Tee", []), "Tee");
  assert.equal(freeName("Tee", [{ name: "tee" }, { name: "Tee (2)" }]), "Tee (3)");
  const name = "🍵".repeat(60);
  assert.equal(freeName(name, [{ name }]), `${"🍵".repeat(56)} (2)`);
});

test("past entries are offered only what an edit changed", () => {
  const changesBy = (changes) => pastChangesOf(read().drink, read(changes).drink);
  assert.deepEqual(changesBy({ name: "Tee" }), { name: "Tee" });
  assert.deepEqual(changesBy({ caffeineMg100: "20" }), { caffeineMg100: 20 });
  assert.deepEqual(changesBy({ sugarG100: "2" }), { sugarG100: 2, milkSugarG100: 0 });
  assert.deepEqual(changesBy({ servingMl: "300", vessel: "mug" }), {});
});
