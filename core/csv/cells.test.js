import assert from "node:assert/strict";
import test from "node:test";
import { readDecimalCell, readMillilitresCell, readYesNoCell } from "./cells.js";

const check = (read, expected) => {
  for (const [text, outcome] of Object.entries(expected)) {
    assert.deepEqual(read(text), typeof outcome === "string" ? { error: outcome } : { value: outcome }, text);
  }
};

test("yes and no in both languages", () => {
  check(readYesNoCell, {
    Ja: true,
    WAHR: true,
    1: true,
    nein: false,
    FALSE: false,
    "": "blank",
    x: "notYesNo",
  });
});

test("decimals", () => {
  check((text) => readDecimalCell(text, { max: 1000, unit: "mg" }), {
    "5,1": 5.1,
    "5.1 mg": 5.1,
    10.625: 10.625,
    "1,5E-07": 1.5e-7,
    "3.2E+01": 32,
    "1.000": "ambiguousNumber",
    "0.03 g": 30,
    "320 mg/l": 32,
    "0,032 %": 32,
    "1.200 mg/l": "ambiguousNumber",
    "2 cups": "wrongUnit",
    "10 6": "notANumber",
    "": "blank",
    "-1": "outOfRange",
  });
});

test("a number that became a date is named as such", () => {
  for (const text of [
    "05. Jan",
    "5-Jan",
    "Okt 60",
    "3. Mär",
    "01.05.2027",
    "5.1.",
    "5/1",
    "2027-01-05",
    "46392",
  ]) {
    assert.deepEqual(readDecimalCell(text, { max: 100 }), { error: "becameDate" }, text);
  }
});

test("millilitres", () => {
  check((text) => readMillilitresCell(text, { min: 10, max: 2000 }), {
    "1.500": 1500,
    "1 500": 1500,
    "1,500.00": 1500,
    "250,00": 250,
    "0,5 l": 500,
    "12 fl oz": 355,
    "250 g": "notANumber",
    "250,5": "notWhole",
    5: "outOfRange",
    "06.09.1900": "becameDate",
  });
});
