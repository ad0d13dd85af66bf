import assert from "node:assert/strict";
import { test } from "node:test";
import { SECTION_SHAPES } from "../../../core/contentShape.js";
import { compileWith, edited } from "../testing/contentFolder.js";
import { challengesIn } from "./challenges.js";
import { trainingIn } from "./training.js";

const entry = (rule) => `- { id: one, title: { de: Eins, en: One }, text: Text, ${rule} }\n`;
const file = (...rules) => ({ "challenges.yaml": rules.map(entry).join("") });
const unitWith = (keys) => edited("training/units.yaml", "task: Aufgabe", `task: Aufgabe, ${keys}`);
const SOUND = "measure: CaffeineMG, atMost: 0, from: 9:00, days: 5";

test("a folder needs no challenges", (t) => {
  const { content, report } = compileWith(t, {});
  assert.deepEqual([content.challenges, report], [[], []]);
});

test("a challenge and a unit's tool, figure and note reach the app in its language", (t) => {
  const unit = unitWith("tool: mix, figure: score, note: { de: Satz, en: Line }");
  const { content } = compileWith(t, { ...file(SOUND), ...unit });
  const challenges = challengesIn("en", content.challenges);
  assert.deepEqual(challenges, [
    {
      id: "one",
      title: "One",
      text: "Text",
      measure: "caffeineMg",
      bound: 0,
      fromTime: "09:00",
      beforeTime: null,
      daysToWin: 5,
    },
  ]);
  assert.ok(SECTION_SHAPES.challenges(challenges));
  const [{ tool, figure, note }] = trainingIn("en", content.trainingUnits);
  assert.deepEqual([tool, figure, note], ["mix", "score", "Line"]);
});

const SLIPS = {
  "an unknown measure": [file("measure: sugar, atMost: 25, days: 5"), /not a measure.*freeSugarG/],
  "a challenge to drink alcohol": [
    file("measure: alcoholG, atLeast: 10, days: 5"),
    /does not go with alcoholG/,
  ],
  "no bound": [file("measure: greenMl, days: 5"), /"atLeast" is missing/],
  "a thousands separator": [file("measure: greenMl, atLeast: 1.000, days: 5"), /not a whole number/],
  "more than the target": [file("measure: targetPct, atLeast: 150, days: 5"), /above 100/],
  "eight days": [file("measure: score, atLeast: 70, days: 8"), /from 1 to 7/],
  "hours that end before they begin": [file(`${SOUND}, before: 08:00`), /leaves no time/],
  "a duplicate id": [file(SOUND, SOUND), /challenges.yaml:2 .*already used/],
  "an unknown tool": [unitWith("tool: abacus"), /units.yaml:1 .*not a tool.*labelReader/],
  "an unknown figure": [unitWith("figure: weight"), /units.yaml:1 .*not a figure.*sugarYesterday/],
};

for (const [slip, [changes, expected]] of Object.entries(SLIPS)) {
  test(`the check refuses ${slip}`, (t) => {
    const { content, report } = compileWith(t, changes);
    assert.deepEqual([content, report.length], [null, 1]);
    assert.match(report[0], expected);
  });
}
