import assert from "node:assert/strict";
import { test } from "node:test";
import { compileCatalogue } from "./compileCatalogue.js";
import { DRINKS_HEADER, drinksCsv, scratchFolder, writeFiles } from "./testing/contentFolder.js";

const LATTE = "latte,Süßer Latte,Sweet latte,Milchkaffee| Latte ,coffee,250,7.5,3.8,30,0,yes,Label";

const compile = (t, csv) => {
  const folder = scratchFolder(t);
  writeFiles(folder, { "drinks.csv": csv });
  return compileCatalogue(folder);
};

test("compiles drinks.csv alone, with the other language's name as an alias", (t) => {
  const { catalogue, problems } = compile(t, drinksCsv(LATTE));
  assert.deepEqual(problems, []);
  assert.deepEqual(catalogue.en, [
    {
      id: "latte",
      name: "Sweet latte",
      aliases: ["Milchkaffee", "Latte", "Süßer Latte"],
      category: "coffee",
      servingMl: 250,
      sugarG100: 7.5,
      milkSugarG100: 3.8,
      caffeineMg100: 30,
      alcoholPct: 0,
      sweetener: true,
      isCustom: false,
      quality: "red",
      source: "Label",
    },
  ]);
  assert.deepEqual(catalogue.de[0].aliases, ["Milchkaffee", "Latte", "Sweet latte"]);
});

test("a German spreadsheet's file reads the same", (t) => {
  const header = DRINKS_HEADER.toUpperCase().replaceAll(",", ";");
  const row = LATTE.replaceAll(",", ";")
    .replaceAll(".", ",")
    .replace("yes", "Ja")
    .replace("coffee", "Coffee");
  const resaved = `\uFEFFGetränke 2027;;\r\n\r\n${header}\r\n;;;\r\n${row.normalize("NFD")}\r\n`;
  assert.deepEqual(compile(t, resaved), compile(t, drinksCsv(LATTE)));
});

test("the German name stands in for a missing English one", (t) => {
  const { catalogue, problems } = compile(t, drinksCsv(LATTE.replace("Sweet latte", "")));
  assert.equal(catalogue.en[0].name, "Süßer Latte");
  assert.deepEqual(
    problems.map(({ severity }) => severity),
    ["warning"],
  );
});

const rowWith = (from, to) => drinksCsv(LATTE.replace(from, to));
const manyDrinks = (count) => drinksCsv(...Array.from({ length: count }, (_, index) => `${index}-${LATTE}`));

for (const [name, csv, line, expected] of [
  ["a blank ingredient", rowWith(",30,", ",,"), 2, /caffeine_mg_100ml is empty.*never read as 0/],
  ["an impossible ingredient", rowWith("7.5", "175"), 2, /"175", which is not possible.*0 to 100/],
  ["a number turned into a date", rowWith("7.5", "07. Mai"), 2, /turned into a date.*as text/],
  ["another unit", rowWith(",30,", ",30 ml,"), 2, /column is in mg/],
  ["an ambiguous number", rowWith(",30,", ",1.000,"), 2, /decimal or a thousand/],
  ["more milk sugar than sugar", rowWith("3.8", "8"), 2, /more than all the sugar/],
  ["a fraction of a millilitre", rowWith("250", "250.5"), 2, /whole number/],
  ["an unclear sweetener", rowWith("yes", "vielleicht"), 2, /neither yes nor no/],
  ["an unknown category", rowWith("coffee", "Kaffee"), 2, /"Kaffee".*water, tea, coffee/],
  ["a duplicate id", drinksCsv(LATTE, "", LATTE), 4, /already used in row 2/],
  ["an id kept for custom drinks", drinksCsv(`custom-${LATTE}`), 2, /own drinks/],
  ["an unquoted decimal comma", rowWith("7.5", "7,5"), 2, /more cells than the header/],
  ["an open quote", rowWith("Sweet", '"Sweet'), 2, /quotation mark/],
  ["a misspelt header", drinksCsv(LATTE).replace("aliases", "aliasse"), 1, /lacks these columns: aliases/],
  ["a Windows encoding", Buffer.from(drinksCsv(LATTE), "latin1"), null, /CSV UTF-8/],
  ["a header alone", drinksCsv(), null, /no drink/],
  ["a drink past the limit", manyDrinks(10_001), null, /more than 10,000 drinks/],
]) {
  test(`refuses ${name}`, (t) => {
    const { catalogue, problems } = compile(t, csv);
    assert.equal(catalogue, null);
    assert.deepEqual(
      problems.map((problem) => problem.line),
      [line],
    );
    assert.match(`${problems[0].cause} ${problems[0].remedy}`, expected);
  });
}

test("takes as many drinks as the limit allows", (t) => {
  assert.equal(compile(t, manyDrinks(10_000)).catalogue.de.length, 10_000);
});

const withOptional = (cells) =>
  `${DRINKS_HEADER},brands,swaps,vessel,colour,varies\n${LATTE},${cells}\nwater,Wasser,Water,,water,250,0,0,0,0,no,Label,,,,,\n`;

test("reads the optional columns, and lists brands among the aliases for older apps", (t) => {
  const { catalogue, problems } = compile(t, withOptional("Bohne | Bohne Gold,water,Tall,latte,ja"));
  assert.deepEqual(problems, []);
  const [{ brands, swapIds, vessel, colour, varies, aliases }, water] = catalogue.de;
  assert.deepEqual(
    [brands, swapIds, vessel, colour, varies],
    [["Bohne", "Bohne Gold"], ["water"], "tall", "latte", true],
  );
  assert.ok(aliases.includes("Bohne Gold"));
  assert.ok(!("brands" in water) && !("varies" in water));
});

for (const [name, cells, severity, expected] of [
  ["a swap that does not exist", ",wasser,,,", "error", /"wasser", but no drink has that id/],
  ["a swap that is no lighter", ",latte,,,", "warning", /no lighter/],
  ["an unknown vessel", ",,Eimer,,", "error", /"Eimer".*glass, tall/],
  ["an unknown colour", ",,,blau,", "error", /"blau".*water, lemon/],
  ["an unclear varies", ",,,,oft", "error", /neither yes nor no/],
]) {
  test(`reports ${name}`, (t) => {
    const { problems } = compile(t, withOptional(cells));
    assert.deepEqual(
      problems.map((problem) => [problem.line, problem.severity]),
      [[2, severity]],
    );
    assert.match(`${problems[0].cause} ${problems[0].remedy}`, expected);
  });
}
