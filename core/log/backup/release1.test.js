import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { readLog } from "./readLog.js";

const fixture = (name) => readFileSync(new URL(`../../../fixtures/1.0/${name}`, import.meta.url));
const { entries: stored } = JSON.parse(fixture("phone.json"));
const with1Keys = (entry) => Object.fromEntries(Object.keys(stored[0]).map((key) => [key, entry[key]]));

for (const file of ["export.de.csv", "export.en.csv"]) {
  test(`1.0's ${file} restores every value of the phone that wrote it`, async () => {
    const { entries, dayTargets } = await readLog(fixture(file), { now: Date.parse("2027-01-07") });
    assert.deepEqual(
      entries.map(with1Keys),
      stored.map((row) => ({ ...row, sweetener: row.sweetener === 1 })),
    );
    assert.deepEqual(Object.fromEntries(dayTargets), {
      "2026-10-24": 1500,
      "2027-01-03": 1500,
      "2027-01-05": 1500,
      "2027-01-06": 2000,
    });
  });
}
