import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { AMOUNT_ML } from "./limits.js";
import { readDecimal, readMillilitres } from "./numbers.js";
import { holds } from "./testing/drinks.js";

const expectReadings = (read, cases) => {
  for (const [text, expected] of Object.entries(cases)) {
    assert.deepEqual(
      read(text),
      typeof expected === "number" ? { value: expected } : { error: expected },
      text,
    );
  }
};

test("decimals take a comma or a point and spaces", () =>
  expectReadings((text) => readDecimal(text, { max: 100 }), {
    "5,1": 5.1,
    "5.0": 5,
    " ,5 ": 0.5,
    "10,6 g": "wrongUnit",
    "5-6": "notANumber",
    "-0": 0,
    "": "blank",
    " ": "blank",
    abc: "notANumber",
    "1,2,3": "notANumber",
    "1e3": "notANumber",
    "-1": "outOfRange",
    101: "outOfRange",
  }));

test("a typed unit is converted or refused, never dropped", () => {
  expectReadings((text) => readDecimal(text, { unit: "mg", max: 1000 }), {
    "32 mg": 32,
    "32 mg/100 ml": 32,
    "0,04 %": 40,
    "0,032%": 32,
    "0,04 g": 40,
    "320 mg/l": 32,
    "0,32 g pro Liter": 32,
    "80 mg je 250 ml": 32,
    "160 mg / 0,5 l": 32,
    "32 g": "outOfRange",
    "80 mg/Dose": "wrongUnit",
    "80 mg/0 ml": "wrongUnit",
    "32 ml": "wrongUnit",
    "1 % vol": "wrongUnit",
  });
  expectReadings((text) => readDecimal(text, { unit: "g", max: 100 }), {
    "10,6 g": 10.6,
    "10,6 %": 10.6,
    "4,1 g/100 g": 4.1,
    "50 g/l": 5,
    "500 mg": 0.5,
    "2 TL": "wrongUnit",
    "42 kcal": "wrongUnit",
    "3 Würfel": "wrongUnit",
  });
  expectReadings((text) => readDecimal(text, { unit: "%", max: 100 }), {
    "4,9 % vol.": 4.9,
    "4,9 Vol.-%": 4.9,
    "5% ABV": 5,
    "39,45 g/l": 5,
    "12 g": "wrongUnit",
    "80 proof": "wrongUnit",
    "0,5 ‰": "wrongUnit",
  });
});

test("a serving's mass is converted, and a concentration is not converted again", () =>
  expectReadings((text) => readDecimal(text, { unit: "mg", perMl: 250 }), {
    80: 32,
    "0,08 g": 32,
    "32 mg/100 ml": 32,
    "0,032 %": 32,
  }));

test("millilitres take thousands marks and other units of volume", () =>
  expectReadings((text) => readMillilitres(text, AMOUNT_ML), {
    "1.500": 1500,
    "1,500": 1500,
    "1 500 ml": 1500,
    "0,5 l": 500,
    "1,005 l": 1005,
    "33 cl": 330,
    "250,0": 250,
    "": "blank",
    "0,5": "notWhole",
    "0.500": "notWhole",
    "2 Tassen": "notANumber",
    "250 g": "notANumber",
    "2,5 dl": 250,
    "12 fl oz": 355,
    "16.9 FL. OZ.": 500,
    "1/2 l": "notANumber",
    "2x250": "notANumber",
    9: "outOfRange",
    2001: "outOfRange",
    "-250": "outOfRange",
  }));

test("any text gives a whole amount within the range, or an error", () =>
  holds(fc.stringOf(fc.constantFrom(..."0123456789., -lmc")), (text) => {
    const { value, error } = readMillilitres(text, AMOUNT_ML);
    assert.ok(error ? value === undefined : Number.isInteger(value) && value >= 10 && value <= 2000);
  }));
