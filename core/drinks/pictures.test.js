import assert from "node:assert/strict";
import { test } from "node:test";
import { anyAmount, anyDrink, drinkWith, holds } from "../testing/drinks.js";
import { COLOURS, fillOf, pictureOf, VESSELS } from "./pictures.js";

test("the category gives the picture, and the drink's own cells override it one by one", () => {
  assert.deepEqual(pictureOf(drinkWith({ category: "wine" })), { vessel: "wine", colour: "red" });
  assert.deepEqual(pictureOf(drinkWith({ category: "wine", colour: "lemon" })), {
    vessel: "wine",
    colour: "lemon",
  });
  assert.deepEqual(pictureOf(drinkWith({ category: "wine", vessel: "amphora" })), {
    vessel: "wine",
    colour: "red",
  });
});

test("without a category, the ingredients give the picture", () => {
  const vesselOf = (figures) => pictureOf(drinkWith(figures)).vessel;
  assert.equal(vesselOf({}), "glass");
  assert.equal(vesselOf({ caffeineMg100: 45 }), "cup");
  assert.equal(vesselOf({ sugarG100: 9 }), "bottle");
  assert.equal(vesselOf({ alcoholPct: 5 }), "beer");
  assert.equal(vesselOf({ alcoholPct: 40 }), "shot");
});

test("every drink has a picture, which more of the drink never makes emptier", () =>
  holds(anyDrink, anyAmount, (drink, amountMl) => {
    const { vessel, colour } = pictureOf(drink);
    const fill = fillOf(drink, amountMl);
    assert.ok(VESSELS.includes(vessel) && COLOURS.includes(colour));
    assert.ok(fill > 0 && fill <= fillOf(drink, amountMl + 10) && fill <= 1);
  }));

test("no amount leaves the vessel empty", () => assert.equal(fillOf(drinkWith(), undefined), 0));
