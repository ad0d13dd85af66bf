import assert from "node:assert/strict";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import fc from "fast-check";
import { compileCatalogue } from "../../server/content/compileCatalogue.js";
import { drinkWith, holds } from "../testing/drinks.js";
import { createDrinkSearch } from "./drinkSearch.js";

const { catalogue } = compileCatalogue(fileURLToPath(new URL("../../content", import.meta.url)));
const search = createDrinkSearch(catalogue.de);
const searchInEnglish = createDrinkSearch(catalogue.en);
const first = (query) => search(query).matches[0];

// Each query with the id that must come first, and the amount if one is typed.
const KINDS = {
  "an amount is read wherever it stands": {
    "0,5 Cola": "cola 500",
    "Pils 0,3": "pils 300",
    "2x0,33l Bier": "pils 660",
    "Wasser 1,5": "still-water 1500",
    "1 1/2 Liter Sprudel": "sparkling-water 1500",
    "8 fl oz coffee": "filter-coffee 237",
    "drei Espressos": "espresso 90",
    "half a litre of water": "still-water 500",
    "Kaffee mit Milch 300ml": "coffee-milk 300",
    "5 l Wasser": "still-water 5000",
  },
  "vessels and sizes give an amount that suits the drink": {
    "große Tasse Kaffee": "filter-coffee 300",
    Maß: "helles 1000",
    "Maß Radler": "shandy 1000",
    "eine Halbe": "helles 500",
    "halbes Glas Sekt": "sparkling-wine 50",
    "Flasche Rotwein": "red-wine 750",
    "großes Pils": "pils 500",
    "Haferl Tee": "herbal-tea 300",
    "1,5 Tassen Kaffee": "filter-coffee 300",
    "doppelter Whisky": "whisky 80",
  },
  "other numbers belong to the name": {
    "Milch 1,5": "low-fat-milk",
    "Milch 3,5 %": "whole-milk",
    "Weizen 0,0 0,5": "zero-wheat-beer 500",
    "7 Up": "lemon-lemonade",
    "Apfelschorle 1:3": "light-apple-spritzer",
    "Kaffee mit 2 Zucker": "coffee-sugar",
    "Kleiner Feigling": "fruit-liqueur",
  },
  "temperature counts only where it names another drink": {
    "heiße Milch": "whole-milk",
    "kalter Kaffee": "filter-coffee",
    "Cola mit Eis": "cola",
    "iced latte": "iced-latte",
    "Eistee mit Zucker": "iced-tea",
  },
  "qualifiers compose with any brand or name": {
    "Sprite max": "lemonade-zero",
    "red bull sugar free": "energy-drink-zero",
    "Club-Mate zero": "mate-soda-zero",
    "Afri Cola light": "strong-cola-zero",
    "Jever alkoholfrei": "alcohol-free-pils",
    "Paulaner 0,0": "zero-wheat-beer",
    "Lavazza decaf": "decaf-espresso",
    "Pepsi Max koffeinfrei": "caffeine-free-cola-zero",
    "Kamillentee mit Honig": "herbal-tea-honey",
    "Earl Grey mit Milch": "black-tea-milk",
  },
  "a brand takes flavours, other kinds and mixers": {
    "Monster Kiwi Blast": "energy-drink",
    "Actimel Erdbeere": "probiotic-drink",
    "Hohes C Apfel": "apple-juice",
    "Volvic Zitrone": "sweet-flavoured-water",
    "Krombacher Radler": "shandy",
    "Meßmer Grüner Tee": "green-tea",
    "Pfanner Grüner Tee": "iced-tea",
    "Bacardi Cola": "rum-cola",
    "Wodka Red Bull": "vodka-energy",
    "Kaffee mit Baileys": "irish-coffee",
    "Gerolsteiner Apfelschorle": "apple-spritzer",
  },
  "compounds, endings and languages mix freely": {
    "Pfefferminz Tee": "peppermint-tea",
    colazero: "cola-zero",
    "Rock Star": "energy-drink",
    Bierchen: "pils",
    "grünen Tee": "green-tea",
    Kirschtee: "fruit-tea",
    Erdbeersmoothie: "fruit-smoothie",
    "oat milk latte": "oat-latte",
    "Kaffee Milch": "coffee-milk",
    "Milch Kaffee": "milky-coffee",
  },
  "typing errors are forgiven": {
    Apflesaft: "apple-juice",
    Qasser: "still-water",
    Mlch: "whole-milk",
    "Bier alkohlfrei": "alcohol-free-pils",
    Smoothy: "fruit-smoothie",
  },
  "half-typed words find the everyday drink": {
    w: "still-water",
    oran: "orange-juice",
    apfelsa: "apple-juice",
    rotw: "red-wine",
    "red bull ze": "energy-drink-zero",
    "kaffee oh": "filter-coffee",
  },
  '"ohne" leaves out': {
    "Kaffee ohne Milch und Zucker": "filter-coffee",
    "Kaffee ohne Milch mit Zucker": "coffee-sugar",
    "Kaffee ohne Kuhmilch": "filter-coffee",
    "Milchkaffee ohne Zucker": "milky-coffee",
    "Bier ohne Alkohol": "zero-pils",
    "Mineralwasser ohne Gas": "still-water",
    "coffee no sugar": "filter-coffee",
  },
};

for (const [kind, cases] of Object.entries(KINDS)) {
  test(kind, () => {
    for (const [query, expected] of Object.entries(cases)) {
      for (const { matches, isSure } of [search(query), searchInEnglish(query)]) {
        const found = `${matches[0]?.drink.id} ${matches[0]?.amountMl ?? ""}`.trim();
        assert.deepEqual([query, found, isSure], [query, expected, true]);
      }
    }
  });
}

test("every name and brand of the catalogue finds its own drink first", () => {
  const astray = catalogue.de.flatMap(({ id, name, brands = [] }, row) =>
    [name, catalogue.en[row].name, ...brands].filter(
      (text) => first(text)?.drink.id !== id || !search(text).isSure,
    ),
  );
  assert.deepEqual(astray, []);
  assert.ok(catalogue.de.flatMap(({ brands = [] }) => brands).length >= 250);
});

test("a match says why it matched", () => {
  const why = (query) => [first(query).brand, first(query).alias, first(query).isCorrected];
  assert.deepEqual(why("Apfelsaft"), [null, null, false]);
  assert.deepEqual(why("fanta zero"), ["Fanta", null, false]);
  assert.deepEqual(why("muckefuck"), [null, "Muckefuck", false]);
  assert.deepEqual(why("Gerolstiener"), ["Gerolsteiner", null, true]);
});

test("a word that would change the class is never dropped in silence", () => {
  for (const [query, id, word] of [
    ["Vitamalz zero", "malt-drink", "zero"],
    ["Cola Zero mit Rum", "cola-zero", "Rum"],
    ["Jägermeister Cola", "cola", "Jägermeister"],
    ["Red Bull ohne Koffein", "energy-drink", "ohne Koffein"],
  ]) {
    const { matches, isSure, missingVariant } = search(query);
    assert.deepEqual([isSure, missingVariant], [false, word]);
    assert.deepEqual(matches.find(({ drink }) => drink.id === id).lacks, [word]);
  }
});

test('"ohne X" puts no drink with X first, whatever the drink', () => {
  for (const { name } of catalogue.de) {
    assert.equal(first(`${name} ohne Alkohol`).drink.alcoholPct, 0, name);
    assert.ok(first(`${name} ohne Koffein`).drink.caffeineMg100 <= 1, name);
    assert.equal(first(`${name} ohne Milch`).drink.milkSugarG100, 0, name);
    assert.equal(first(`${name} ohne Süßstoff`).drink.sweetener, false, name);
    assert.ok(first(`${name} ohne Zucker`).drink.sugarG100 <= 5, name);
  }
});

test("own drinks lead among equals, and only there", () => {
  const firstId = (query, ownIds) => search(query, { ownIds }).matches[0].drink.id;
  assert.equal(firstId("Tee", ["fruit-tea"]), "fruit-tea");
  assert.equal(firstId("Bier", new Set(["helles"])), "helles");
  assert.equal(firstId("Cola", ["cola-zero"]), "cola");

  const names = [
    "Mein Kaffee",
    "Omas Spezialmischung",
    "Shake 2",
    "Mein Drink",
    "抹茶",
    'Tee, "süß"; kalt',
    "=1+1",
    "Flasche",
  ];
  const custom = names.map((name) => drinkWith({ id: `custom-${name}`, name, isCustom: true }));
  const withCustom = createDrinkSearch([...custom, ...catalogue.de]);
  for (const name of names) assert.equal(withCustom(name).matches[0].drink.name, name);
  assert.equal(withCustom("kaffee").matches[0].drink.name, "Mein Kaffee");
  assert.equal(withCustom("mischung").matches[0].drink.name, "Omas Spezialmischung");
  assert.equal(withCustom("2 Spezialmischung").matches[0].amountMl, 500);
});

test("nonsense gets no confident match, and the name to create has no amount", () => {
  for (const query of ["asdfgh", "Kartoffel", "Spülwasser", "Teelicht", "aaa", "???", "constructor"]) {
    assert.equal(search(query).isSure, false, query);
  }
  const { matches, isSure, name } = search("0,5 l Kaputschino");
  assert.deepEqual([matches[0].drink.id, isSure, name], ["cappuccino", false, "Kaputschino"]);
});

test("a query that names no drink lists them all", () => {
  assert.equal(search(" ").matches.length, catalogue.de.length);
  assert.equal(search("0,5").matches.filter(({ amountMl }) => amountMl === 500).length, catalogue.de.length);
});

test("any text gives distinct drinks, and amounts in whole millilitres", () => {
  const word = fc.constantFrom(
    ..."ohne mit und frei zero 0 0,5 2 x l % ½ Glas groß Cola Fanta Milch alk z".split(" "),
  );
  holds(fc.array(fc.oneof(word, word, fc.string({ unit: "grapheme" }))), (words) => {
    const { matches } = search(words.join(" "));
    assert.equal(new Set(matches.map(({ drink }) => drink)).size, matches.length);
    assert.ok(matches.every(({ amountMl }) => amountMl === null || Number.isInteger(amountMl)));
  });
});
