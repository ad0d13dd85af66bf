import assert from "node:assert/strict";
import { test } from "node:test";
import { mergeCatalogues } from "../drinks/catalogue.js";
import { recentDrinks, usualPairs } from "./usualDrinks.js";

const DRINKS = new Map(
  ["still-water", "sparkling-water", "herbal-tea", "filter-coffee", "cola"].map((id) => [id, { id }]),
);
const find = (id) => DRINKS.get(id);
const USES = [
  { drinkId: "archived", amountMl: 200, count: 9, lastAt: 5 },
  { drinkId: "cola", amountMl: 330, count: 1, lastAt: 4 },
  { drinkId: "still-water", amountMl: 675, count: 5, lastAt: 3 },
  { drinkId: "cola", amountMl: 1250, count: 1, lastAt: 2 },
  { drinkId: "cola", amountMl: 500, count: 2, lastAt: 1 },
];
const pairs = (uses) => usualPairs(uses, find).map(({ drink, amountMl }) => `${drink.id} ${amountMl}`);

test("a fresh install offers still water 250 first, and later the most used pairs, two at most for a drink", () => {
  assert.equal(pairs([])[0], "still-water 250");
  assert.deepEqual(pairs(USES), ["still-water 675", "cola 500", "cola 330", "sparkling-water 500"]);
});

test("recent drinks come once each, the latest first", () => {
  assert.deepEqual(recentDrinks(USES, find, 5), [{ id: "cola" }, { id: "still-water" }]);
});

test("cached drinks override bundled ones, keeping the bundle's names in another language", () => {
  const bundled = [{ id: "a", name: "Water", aliases: [], sugarG100: 0 }, { id: "b" }];
  const cached = [{ id: "a", name: "Wasser", aliases: [], sugarG100: 6 }];
  assert.deepEqual(mergeCatalogues(bundled, cached, true), [cached[0], { id: "b" }]);
  assert.deepEqual(mergeCatalogues(bundled, cached, false)[0], { ...cached[0], name: "Water" });
});
