import assert from "node:assert/strict";
import { test } from "node:test";
import { mergeCatalogues } from "../drinks/catalogue.js";
import { recentDrinks, usualPairs } from "./usualDrinks.js";

const DRINKS = new Map(
  [
    ...["still-water", "sparkling-water", "herbal-tea", "fruit-tea"].map((id) => ({ id })),
    { id: "filter-coffee", caffeineMg100: 45 },
    { id: "cola", sugarG100: 10 },
    { id: "pils", alcoholPct: 5 },
  ].map((drink) => [drink.id, drink]),
);
const find = (id) => DRINKS.get(id);
const USES = [
  { drinkId: "archived", amountMl: 200, count: 9, lastAt: 5 },
  { drinkId: "cola", amountMl: 330, count: 1, lastAt: 4 },
  { drinkId: "still-water", amountMl: 675, count: 5, lastAt: 3 },
  { drinkId: "cola", amountMl: 1250, count: 1, lastAt: 2 },
  { drinkId: "cola", amountMl: 500, count: 2, lastAt: 1 },
].map((use) => ({ ...use, hour: 10 }));
const pairs = (uses, hour = 10, swap = null) =>
  usualPairs(uses, find, { hour, swap }).map(({ drink, amountMl }) => `${drink.id} ${amountMl}`);

test("a fresh install offers still water 250 first, and later the most used pairs, two at most for a drink", () => {
  assert.equal(pairs([])[0], "still-water 250");
  assert.deepEqual(pairs(USES), ["still-water 675", "cola 500", "cola 330", "sparkling-water 500"]);
});

test("chips follow the time of day, across midnight too", () => {
  const beerAt = (hour) => [{ drinkId: "pils", amountMl: 500, hour, count: 30, lastAt: 1 }];
  assert.equal(pairs(beerAt(23), 0)[0], "pils 500");
  for (const [logged, now] of [
    [20, 8],
    [20, 14],
    [8, 8],
  ])
    assert.deepEqual(pairs(beerAt(logged), now), pairs([], now));
  assert.deepEqual(pairs(USES, 21), [
    "still-water 675",
    "sparkling-water 500",
    "herbal-tea 250",
    "fruit-tea 250",
  ]);
});

test("the plan's swap is always a chip, once", () => {
  const swapTo = (id) => pairs(USES, 10, { drink: find(id), amountMl: 300 });
  assert.deepEqual(swapTo("fruit-tea"), [...pairs(USES).slice(0, 3), "fruit-tea 300"]);
  assert.deepEqual(swapTo("still-water"), pairs(USES));
});

test("recent drinks come once each, the latest first", () => {
  assert.deepEqual(recentDrinks(USES, find, 5), ["cola", "still-water"].map(find));
});

test("cached drinks override bundled ones, keeping the bundle's names in another language", () => {
  const bundled = [{ id: "a", name: "Water", aliases: [], sugarG100: 0 }, { id: "b" }];
  const cached = [{ id: "a", name: "Wasser", aliases: [], sugarG100: 6 }];
  assert.deepEqual(mergeCatalogues(bundled, cached, true), [cached[0], { id: "b" }]);
  assert.deepEqual(mergeCatalogues(bundled, cached, false)[0], { ...cached[0], name: "Water" });
});
