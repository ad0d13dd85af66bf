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

test("decimals take a comma or a point, spaces and a unit", () =>
  expectReadings((text) => readDecimal(text, { max: 100 }), {
    "5,1": 5.1,
    "5.0": 5,
    " ,5 ": 0.5,
    "4,9 % vol": 4.9,
    "10,6 g": 10.6,
    "32 mg/100 ml": 32,
    "-0": 0,
    "": "blank",
    " ": "blank",
    abc: "notANumber",
    "1,2,3": "notANumber",
    "1e3": "notANumber",
    "-1": "outOfRange",
    101: "outOfRange",
  }));

test("millilitres take thousands marks and litres", () =>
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
    9: "outOfRange",
    2001: "outOfRange",
    "-250": "outOfRange",
  }));

test("any text gives a whole amount within the range, or an error", () =>
  holds(fc.stringOf(fc.constantFrom(..."0123456789., -lmc")), (text) => {
    const { value, error } = readMillilitres(text, AMOUNT_ML);
    assert.ok(error ? value === undefined : Number.isInteger(value) && value >= 10 && value <= 2000);
  }));
