import assert from "node:assert/strict";
import { test } from "node:test";
import { readAnswer } from "./answers.js";
import { readLabel } from "./readLabel.js";

const sugarOf = (label, answer) => readAnswer(answer, "sugarG100", readLabel(label).sugarG100);

test("an answer gives the volume, the water added, or the figure itself", () => {
  const syrup = "Himbeersirup, 1:7 mit Wasser verdünnen. Je 100 ml: Zucker 68 g";
  assert.deepEqual(sugarOf("Total Sugars 12g", "0,25 l"), { value: 4.8 });
  assert.deepEqual(sugarOf("Total Sugars 12g", "0"), { error: "outOfRange" });
  assert.deepEqual(sugarOf(syrup, "7"), { value: 8.5 });
  assert.deepEqual(sugarOf(syrup, ""), { error: "blank" });
  assert.deepEqual(sugarOf("Zutaten: Apfelsaft", "95 g/l"), { value: 9.5 });
});
