import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { LABEL_TEXT_MAX } from "../../limits.js";
import { INGREDIENT_MAX } from "../quality.js";
import { readLabel } from "./readLabel.js";

const wordsOf = (text, kind) =>
  readLabel(text)
    .findings.filter((finding) => finding.kind === kind)
    .map((finding) => finding.text);

const each = (cases, check) =>
  cases.forEach((entry) => {
    const [text, ...expected] = [entry].flat();
    test(JSON.stringify(text), () => check(text, ...expected));
  });

const finds = (kind, cases) =>
  each(cases, (text, ...expected) => assert.deepEqual(wordsOf(text, kind), expected));

/** A case gives a value and perhaps its reason, or the reason for asking and perhaps the amount asked about. */
const reads = (field, cases) =>
  each(cases, (text, expected, more) =>
    assert.deepEqual(
      readLabel(text)[field],
      typeof expected === "number"
        ? { value: expected, reason: more ?? "stated" }
        : { value: null, reason: expected, ...(more && { amount: more }) },
    ),
  );

test("reads a whole label", () => {
  const label = `Zutaten: Quellwasser, Rübenzucker, Koffein (0,025 %), Süßungsmittel E 955.
    Nährwerte pro 100 ml\nKohlenhydrate 4,9 g\ndavon Zucker 4,6 g\nSalz 0,1 g`;
  assert.deepEqual(readLabel(label), {
    findings: [
      { kind: "addedSugar", text: "Rübenzucker" },
      { kind: "caffeineAmount", text: "Koffein (0,025 %)" },
      { kind: "sweetener", text: "E 955" },
      { kind: "sugarAmount", text: "davon Zucker 4,6 g" },
    ],
    sweetener: true,
    sugarG100: { value: 4.6, reason: "stated" },
    caffeineMg100: { value: 25, reason: "stated" },
    alcoholPct: { value: 0, reason: "noSource" },
  });
});

test("knows nothing from a text that is no label", () => {
  const unknown = { value: null, reason: "unknown" };
  for (const text of ["", "Zutaten:", "Zutaten: siehe Deckel", "Lecker, frisch, aus besten Zutaten"]) {
    assert.deepEqual(readLabel(text), {
      findings: [],
      sweetener: null,
      sugarG100: unknown,
      caffeineMg100: unknown,
      alcoholPct: unknown,
    });
  }
});

test("refuses a text past the limit", () => {
  assert.equal(readLabel("a".repeat(LABEL_TEXT_MAX)).error, undefined);
  assert.deepEqual(readLabel("a".repeat(LABEL_TEXT_MAX + 1)), { error: "tooLong" });
});

describe("sweeteners", () => {
  finds("sweetener", [
    ["Süßungsmittel: Acesulfam-K, Natriumcyclamat", "Acesulfam-K", "Natriumcyclamat"],
    ["sweeteners (sucralose, steviol glycosides)", "sucralose", "steviol glycosides"],
    ["E950, e-951, E 960a, E968, E 150d, E330, E9500", "E950", "e-951", "E 960a", "E968"],
    ["Erythrit, Sorbitsirup, Birkenzucker, xylitol", "Erythrit", "Sorbitsirup", "Birkenzucker", "xylitol"],
    ["Cyclaminsäure, Cyclohexylsulfaminsäure", "Cyclaminsäure", "Cyclohexylsulfaminsäure"],
    ["cyclamic acid, NHDC, Glucitol", "cyclamic acid", "NHDC", "Glucitol"],
    ["mit Suessungsmitteln", "Suessungsmitteln"],
    ["enthält eine Phenylalaninquelle", "Phenylalaninquelle"],
    ["MIT SÜSSSTOFF", "SÜSSSTOFF"],
    ["Aspartarn, Sucra1ose, Sacharin, Cylcamat", "Aspartarn", "Sucra1ose", "Sacharin", "Cylcamat"],
    ["Aspar-\ntam, Sucra - lose", "Aspar-\ntam", "Sucra - lose"],
    ["Su\u0308ßungsmittel", "Su\u0308ßungsmittel"],
    ["ohne Zucker, mit Süßungsmitteln", "Süßungsmitteln"],
    ["ohne Aspartam, mit Stevia", "Stevia"],
    "Saccharose, Sorbinsäure, Kaliumsorbat, Ascorbinsäure, Säuerungsmittel, Isomaltulose, Zitronensorbet",
    "Magnesiumaspartat, aspartate, Polysorbat, Sorbitanmonostearat, sucrose, sweetened with apple juice",
    "ohne Farbstoffe, Konservierungsstoffe und Süßungsmittel",
    "no artificial colours or sweeteners",
  ]);
  each(
    [
      ["ohne Süßungsmittel", false],
      ["ohne Farb- und Süßstoffe", false],
      ["Wasser, Birnensaft, Kohlensäure", false],
      ["Ingredients: milk", false],
      ["Zutaten: Wasser, Kohlensäure, Aroma,", null],
      ["Zutaten: Wasser, Aroma …", null],
      ["Ingrédients: eau, édulcorant", null],
      ["Limo light. Zutaten: Wasser, Aroma", null],
      ["Zutaten\nWasser\nAroma", false],
      ["Süßungsmittel: keine", false],
      ["ohne künstliche Süßstoffe", null],
      ["zuckerfrei", null],
      ["Fett 0 g, davon Zucker 3 g, Salz 0 g", null],
    ],
    (text, expected) => assert.equal(readLabel(text).sweetener, expected),
  );
});

describe("sugar", () => {
  finds("addedSugar", [
    ["Glukose-Fruktose-Sirup, Agavendicksaft, Honig", "Glukose-Fruktose-Sirup", "Agavendicksaft", "Honig"],
    ["water, cane sugar, dextrose", "cane sugar", "dextrose"],
    ["Wasser ohne Kohlensäure, Zucker und Aroma", "Zucker"],
    "Zuckerkulör, Honigmelone, Birkenzucker, zuckerarm, 30 % weniger Zucker",
    "Ohne Zuckerzusatz. Enthält von Natur aus Zucker.",
    "davon Zucker 4 g",
  ]);
  reads("sugarG100", [
    ["je 100 ml\ndavon Zucker 10,6 g", 10.6],
    ["je 100 ml\nCarbohydrate 4.8g of which sugars 4.6g Protein 0g", 4.6],
    ["davon Zucker <0,5 g", 0],
    ["- davon\nZucker:\n0 g", 0],
    ["je 100 ml\ndavon Zucher 1O,6g", 10.6],
    ["je 100 ml\ndavon Zucker 10, 6 g", 10.6],
    ["je 1OO m1: Zucker (g) 7,2", 7.2],
    ["je 100 ml davon Zucker 7,29", "ambiguous"],
    ["pro 100 ml | pro 250 ml | %RM*\nEnergie 180 kJ | 450 kJ\ndavon Zucker | 10,6 g | 27 g | 29 %", 10.6],
    ["pro Portion (250 ml)\tpro 100 ml\ndavon Zucker\t27 g (29 %)\t10,6 g (12 %)", 10.6],
    ["Per serving Per 100ml\nof which sugars 12g 4.8g", 4.8],
    ["Portion 100 ml\nZucker 12 g 4,8 g", "ambiguous"],
    ["0,5 l\nNährwerte 100 ml 250 ml\ndavon Zucker 4 g 10 g", 4],
    ["pro 100 ml / per 100 ml\ndavon Zucker / of which sugars 8,1 g", 8.1],
    ["Nährwerte pro Dose (330 ml): Zucker 33 g", 10],
    [
      "Serving size 12 fl oz (355 mL)\nAmount per serving\nTotal Sugars 39g\nIncludes 30g Added Sugars",
      10.99,
    ],
    ["Zucker: 45 g/l", 4.5],
    ["Koffein 0,03 %\npro 250 ml\nZucker 12 g", 4.8],
    ["pro 100 ml: Zucker 10 g\npro 250 ml: Energie 420 kJ", 10],
    ["je 100 ml\ndavon Zucker 6 g\nEiweiß / protein 0 g", 6],
    ["20 g Zucker pro 0,5 l", 4],
    ["pro 100 g: davon Zucker 11 g", "volumeMissing", 11],
    ["pro 100 g pro 200 ml\ndavon Zucker 75 g 16 g", 8],
    ["Sirup, je 100 ml: davon Zucker 62 g", "toBeMixed", 62],
    ["je 100 ml\nzuckerfrei, davon Zucker 0,3 g", 0.3],
    ["zuckerfrei", 0, "claimedFree"],
    ["Ohne Zucker", 0, "claimedFree"],
    ["0 % Zucker", 0, "claimedFree"],
    ["je 100 ml\nFett 0 g 0 % Zucker 9 g 10 %", 9],
    ["Wasser, 10 % Zucker", "amountMissing"],
    ["Zutaten: Wasser, 2 g Zucker, Minze", "ambiguous"],
    ["per 8 fl oz: Sugars 12 g", 5.07],
    ["pro Tablette: Zucker 1 g", "volumeMissing", 1],
    ["sugar-free", 0, "claimedFree"],
    ["zucker- und koffeinfrei", 0, "claimedFree"],
    ["ohne Zucker und künstliche Aromen", 0, "claimedFree"],
    ["ohne Zuckerzusatz", "unknown"],
    ["ohne Zusatz von Farbstoffen und Zucker", "unknown"],
    ["ohne Kristallzucker", "unknown"],
    ["no added sugar", "unknown"],
    ["no sugar added", "unknown"],
    ["Zutaten: Birnensaft", "amountMissing"],
    ["Wasser, Zucker 8 %, Aroma", "amountMissing"],
    ["Zutaten: Milch, Zucker\n20 g Eiweiß pro Flasche", "amountMissing"],
    ["davon Zucker 35 g", "volumeMissing", 35],
    ["pro Portion: davon Zucker 12 g", "volumeMissing", 12],
    ["davon Zucker 4 g 10 g", "ambiguous"],
    ["pro 100 ml pro 250 ml davon Zucker 10 g", "volumeMissing", 10],
    ["pro 100 ml pro 250 ml Kohlenhydrate davon Zucker 6,8 g 6,5 g", "ambiguous"],
    ["pro 100 ml davon Zucker 106 g", "implausible"],
    ["davon Zucker 4 g. Of which sugars 9 g", "ambiguous"],
  ]);
});

describe("caffeine", () => {
  finds("caffeineSource", [
    ["Guaranáextrakt, Kolanuss, Mate, Röstkaffee", "Guaranáextrakt", "Kolanuss", "Mate", "Röstkaffee"],
    ["grüner Tee, Schwarztee-Extrakt, Teeextrakt", "grüner Tee", "Schwarztee-Extrakt", "Teeextrakt"],
    ["green tea extract, cola nut, coffee", "green tea extract", "cola nut", "coffee"],
    ["Aroma K0ffein, Kofein", "K0ffein", "Kofein"],
    "Kräutertee, Früchte-Tee, Rooibos Tee, peppermint tea, Pfefferminzteeaufguss, Tomate, Guarkernmehl, toffee",
    "Getreidekaffee, Kaffeeersatz, koffeinfrei, no caffeine",
  ]);
  reads("caffeineMg100", [
    ["Koffein 0,032 %", 32],
    ["Taurin (0,4 %), 0,03% Koffein", 30],
    ["0,03 % Koffein 0,4 % Taurin", 30],
    ["Koffeingehalt: 32 mg/100 ml", 32],
    ["Koffein pro 100 ml: 25 mg", 25],
    [
      "Erhöhter Koffeingehalt. Für Kinder und schwangere oder stillende Frauen nicht empfohlen (32 mg/100 ml).",
      32,
    ],
    [
      "High caffeine content. Not recommended for children or pregnant or breast-feeding women (30mg/100ml)",
      30,
    ],
    ["koffeinhaltig (25 mg/100ml)", 25],
    ["nicht koffeinfrei", "amountMissing"],
    ["Zutaten: Wasser, Zitronentee", "unknown"],
    ["Coffein 250 mg/l", 25],
    ["80 mg caffeine per 250 ml can", 32],
    ["250 ml. Koffein: 80 mg pro Dose", "volumeMissing", 80],
    ["pro 100 ml: Zucker 9 g. Eine Dose (250 ml) enthält 80 mg Koffein.", 32],
    ["per 500 ml per 100 ml\nSugars 55 g 11 g\nCaffeine 160 mg 32 mg", 32],
    ["ohne Zucker, Koffein 0,01 %", 10],
    ["koffeinfrei", 0, "claimedFree"],
    ["ohne Zucker und Koffein", 0, "claimedFree"],
    ["Caffeine free cola", 0, "claimedFree"],
    ["Zutaten: Wasser, Rooibostee, Zitronensaft", 0, "noSource"],
    ["Wasser, Zucker, Aroma Koffein", "amountMissing"],
    ["Zutaten: entkoffeinierter Kaffee", "amountMissing"],
    ["Kaffee, koffeinfrei", "amountMissing"],
    ["Zutaten: Milch. Entkoffeiniert.", "amountMissing"],
    ["Zutaten: Milch, Kakao", "unknown"],
    ["Zutaten: Milch, Kaffeearoma", "unknown"],
    ["davon Zucker 9 g", "unknown"],
    ["Koffein 80 mg", "volumeMissing", 80],
    ["80 mg Koffein pro Dose", "volumeMissing", 80],
    ["Koffein 1.000 mg/l", "ambiguous"],
    ["Koffein 32 %", "implausible"],
  ]);
});

describe("alcohol", () => {
  finds("alcoholSource", [
    ["Rotwein, Rum, Hopfenextrakt, liqueur", "Rotwein", "Rum", "Hopfenextrakt", "liqueur"],
    "Probier mal! Gelatine vom Schwein, cider vinegar",
    "Weinsäure, Weintrauben, Ginger Ale, Ginseng, Rum-Aroma, mehrwertige Alkohole, alkoholfrei",
  ]);
  reads("alcoholPct", [
    ["4,9 % vol", 4.9],
    ["alc. 12.5% vol.", 12.5],
    ["5,2 Vol.-%", 5.2],
    ["ABV 4.5%", 4.5],
    ["Alkoholgehalt: 11 %", 11],
    ["Pils (4,8 % vol)", 4.8],
    ["alkoholfrei, < 0,5 % vol", 0.5],
    ["Alkoholfreies Bier 0,0 %", 0],
    ["ohne Alkohol", 0, "claimedFree"],
    ["Alkoholfreies Getränk. Zutaten: Wasser, Kirschsaft", 0, "noSource"],
    ["alkoholfrei", "amountMissing"],
    ["alcohol-free beer", "amountMissing"],
    ["Zutaten: entalkoholisierter Wein", "amountMissing"],
    ["Brauwasser, Weizenmalz, Hopfen", "amountMissing"],
    ["Zutaten: Trauben, Sulfite", "unknown"],
    ["Milch mit 3,5 % Vollrahm", "unknown"],
    ["Zutaten: Wasser, Rum (40 % vol), Zucker", "ambiguous"],
    ["4,9 % vol 12 % vol", "ambiguous"],
    ["490 % vol", "implausible"],
  ]);
});

describe("labels that invite a wrong figure", () => {
  reads("sugarG100", [
    [
      "Nährwerte je 100 ml\nKohlenhydrate/glucides/carboidrati 6,8 g\ndavon Zucker/dont sucres/di cui zuccheri 3,9 g",
      3.9,
    ],
    ["100 % Apfelsaft, ohne Zucker- und Farbstoffzusatz", "amountMissing"],
    ["je 100 ml\n9,4 g Kohlenhydrate\n9,1 g davon Zucker\n0,2 g Eiweiß", 9.1],
    ["je 100 ml\nKohlenhydrate l0,6 g\ndavon Zucker l0,6 g\nEiweiß 0 g", "unknown"],
    ["je 100 ml: Kohlenhydrate 4,7 g, davon Zucker 47 g", "implausible"],
    ["je 100 ml: Kohlenhydrate 1,7 g, davon Zucker 17 g", "implausible"],
    ["Himbeersirup, 1:7 mit Wasser verdünnen. Je 100 ml: Zucker 68 g", "toBeMixed", 68],
    ["2,5 dl enthalten: Kohlenhydrate 12 g, davon Zucker 11 g", 4.4],
    ["Nutrition Facts\nTotal Sugars 12g\nProtein 0g", "volumeMissing", 12],
    ["Zutaten: Wasser, Apfelsaft 50 %, Zucker 40 g/l, Aroma", "ambiguous"],
    [
      "Je 100 ml: Kohlenhydrate <0,5 g, davon Zucker <0,5 g. Zutaten: Mineralwasser, Kohlensäure, natürliches Aroma",
      0,
    ],
    ["Serving size 12 fl oz\nTotal Sugars 39 g\nCaffeine 34 mg", 10.99],
    ["100 ml enthalten: Kohlenhydrate 5,4 g, davon Zuckerarten 5,2 g", 5.2],
  ]);
  reads("caffeineMg100", [
    ["Zutaten: Wasser, Zucker, Guarana-Extrakt (0,1 % Koffein), Aroma", "ambiguous"],
    ["Chai Latte. Zutaten: Milch, Zucker, Chai-Extrakt, Zimt", "amountMissing"],
    ["Zutaten: Wasser, Zucker, Koffein (0,03 %). Erhöhter Koffeingehalt (32 mg/100 ml)", 32],
    ["Serving size 12 fl oz\nTotal Sugars 39 g\nCaffeine 34 mg", 9.58],
  ]);
  reads("alcoholPct", [
    ["Hard Seltzer. Zutaten: Wasser, Kohlensäure, fermentierter Zucker, Aroma", "unknown"],
    ["Met. Zutaten: Wasser, Honig", "unknown"],
  ]);
});

describe("what is in doubt is asked", () => {
  const asks = (field, texts) => each(texts, (text) => assert.equal(readLabel(text)[field].value, null));
  asks("sugarG100", [
    "40 % weniger Zucker als herkömmliche Eistees (7,5 g Zucker pro 100 ml)",
    "Holunderblüte. Ergibt 4 Liter. Pro 100 ml: Kohlenhydrate 18 g, davon Zucker 17 g",
    "je 100 ml\nKohlenhydrate\ndavon Zucker\nEiweiß\n4,9 g\n4,8 g\n3,4 g",
    "je 100 ml\ndavon Zucker 1 1,0 g",
    "Je 100 ml: Kohlenhydrate 10 g, davon zugesetzter Zucker 5 g",
    "Je 100 ml: Brennwert 33 kJ/8 kcal, Kohlenhydrate 19 g, davon Zucker 18 g",
    "Zutaten: Wasser, Zucker. Je 100 ml: Kohlenhydrate 10,6 g, davon Zucker 0,6 g",
    "Je 100 ml: Zucker <1 g",
    "Limonade. Zutaten:\nWasser\nZucker 60 g/l\nOrangensaft",
    "Rote Beete, pur gepresst. Ohne Zucker",
    "Birkenwasser pur, ohne Zucker",
    "Tonic. Auch zuckerfrei erhältlich!",
  ]);
  asks("caffeineMg100", [
    "Zutaten: Wasser, Mischung [Säuren (E330, E331), Koffein 0,1 %, Aroma], Zucker",
    "Zutaten: Wasser, Kolanussextrakt, Koffein 0,01 %",
    "Filterkaffee zum Vergleich:\n45 mg Koffein pro 100 ml",
    "Je 100 ml: Zucker 0 g. Mit 180 mg Koffein!",
    "Koffeingehalt 160 mg/500 ml, 30 mg/100 ml",
    "Koffein: 15–25 mg/100 ml",
    "Zutaten: Wasser, Aroma (enthält Trimethylxanthin)",
    "Zutaten: Wasser, Zucker, Pflanzenextrakt",
  ]);
  asks("alcoholPct", [
    "Eierpunsch, hergestellt mit\nJamaika-Rum 54 % vol",
    "Tonic. Passt zu Gin (47 % vol).",
    "Enthält 26,7 % Wodka, 37,5 % vol",
    "Zutaten: Rotwein\n12 % vol\nWasser, Zucker",
    "Kann bis zu 1,2 % vol Alkohol enthalten.",
    "Weißwein 1 1,5 % vol",
    "Zutaten: Wasser, Kirschsaft und Maraschino",
  ]);
});

describe("properties", () => {
  const options = { seed: 1, numRuns: 300 };

  test("any text gives findings in its own words and amounts in range", () => {
    const piece = fc.oneof(
      fc.constantFrom(
        ..."Zutaten:|ohne|davon|Zucker|Koffein|frei|E 950|pro|Dose|100 ml|0 ml|% vol|mg|g|%|(|)|,|-|\n|0,03|7|1.2.3|Ø".split(
          "|",
        ),
      ),
      fc.fullUnicodeString({ maxLength: 4 }),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 30 }), fc.constantFrom(" ", ""), (pieces, gap) => {
        const text = pieces.join(gap);
        const label = readLabel(text);
        for (const finding of label.findings) assert.ok(finding.text && text.includes(finding.text));
        for (const [field, max] of Object.entries(INGREDIENT_MAX)) {
          const { value, reason } = label[field];
          assert.equal(value === null, !["stated", "claimedFree", "noSource"].includes(reason));
          assert.ok(value === null || (value >= 0 && value <= max));
        }
      }),
      options,
    );
  });

  test("a table gives the 100 ml column, wherever it stands", () => {
    const table = [fc.integer({ min: 0, max: 200 }), fc.integer({ min: 101, max: 750 }), fc.boolean()];
    fc.assert(
      fc.property(...table, (tenths, servingMl, servingFirst) => {
        const columns = [100, servingMl].map((ml) => ({
          title: `pro ${ml} ml`,
          cell: `${((tenths * ml) / 1000).toFixed(1).replace(".", ",")} g`,
        }));
        const [left, right] = servingFirst ? columns.reverse() : columns;
        const text = `${left.title} ${right.title}\nFett 0 g 0 g\ndavon Zucker ${left.cell} ${right.cell}`;
        assert.deepEqual(readLabel(text).sugarG100, { value: tenths / 10, reason: "stated" });
      }),
      options,
    );
  });
});
