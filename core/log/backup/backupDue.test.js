import assert from "node:assert/strict";
import test from "node:test";
import { isBackupDue } from "./backupDue.js";

const CASES = [
  ["not on day 28", { today: "2027-01-28" }, false],
  ["at the finish", { today: "2027-01-29" }, true],
  ["at the finish, despite an earlier backup", { today: "2027-01-29", lastBackup: "2027-01-27" }, true],
  ["not in the month after a backup", { today: "2027-02-28", lastBackup: "2027-01-29" }, false],
  ["a month after a backup", { today: "2027-03-01", lastBackup: "2027-01-29" }, true],
  ["not in the month after it was closed", { today: "2027-03-20", closedDays: ["2027-02-27"] }, false],
  ["despite a backup under a wrong clock", { today: "2027-01-29", lastBackup: "2028-01-10" }, true],
];

for (const [when, facts, isDue] of CASES) {
  test(`a backup is suggested ${when}`, () => {
    assert.equal(isBackupDue({ startDate: "2027-01-01", lastBackup: null, closedDays: [], ...facts }), isDue);
  });
}
