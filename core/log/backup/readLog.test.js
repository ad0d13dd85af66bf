import assert from "node:assert/strict";
import test from "node:test";
import { RESTORE_MAX } from "../../limits.js";
import { PROBLEMS_MAX, readLog } from "./readLog.js";
import { edited, entryAt, exported, NOW, read, stripped, uuid } from "./testing/logs.js";

const ENTRY = entryAt(1, "2027-01-06T20:05:30.123");
const FILE = exported([ENTRY]);
const TWO_ROWS = exported([ENTRY, entryAt(2, "2027-01-07T09:00")]);

const daysIn = async (text) => (await read(text)).entries.map(({ day }) => day);
const causesIn = async (text) =>
  (await read(text)).problems.map(({ line, column, code }) => [line, column, code]);

const SPELLINGS = {
  date: [
    "06.01.2027",
    "6.1.27",
    "1/6/27",
    "06/01/2027",
    "27-01-06",
    "2027/1/6",
    "6-Jan-27",
    "Mittwoch, 6. Januar 2027",
    "January 6, 2027",
    "2027-01-06 00:00:00",
    "46393",
    "20270106",
  ],
  time: ["20:05:00", "8:05 PM", "08:05:00\u202Fpm", "20:05 Uhr", "0,836805556"],
  utc_offset: ["+01:00", "01:00:00", "+0100", "GMT+1", "60"],
  amount_ml: ["250,00", "0,25 l"],
  sweetener: ["FALSCH", "nein"],
};

for (const [column, spellings] of Object.entries(SPELLINGS)) {
  test(`reads ${column} as spreadsheets spell it`, async () => {
    for (const spelling of spellings) {
      assert.deepEqual((await read(edited(FILE, { [column]: spelling }))).entries, [ENTRY], spelling);
    }
  });
}

test("12 AM is midnight and 12 PM is noon", async () => {
  const { entries } = await read(edited(TWO_ROWS, { time: "12:30 AM" }, { time: "12:30 PM" }));
  assert.deepEqual(
    entries.map(({ takenAt }) => takenAt),
    [Date.parse("2027-01-05T23:30Z"), Date.parse("2027-01-07T11:30Z")],
  );
});

test("an edited date, time or amount wins over the exact columns", async () => {
  const { entries } = await read(edited(FILE, { date: "2020-03-04", time: "7:15", amount_ml: "300" }));
  assert.deepEqual(entries, [
    { ...ENTRY, day: "2020-03-04", takenAt: Date.parse("2020-03-04T06:15Z"), amountMl: 300 },
  ]);
});

test("a row moved to another day takes that day's target", async () => {
  const { dayTargets } = await read(edited(TWO_ROWS, { date: "2027-01-07", target_ml: "2000" }));
  assert.deepEqual([...dayTargets], [["2027-01-07", 1500]]);
});

test("one row settles the order of day and month for the whole file", async () => {
  assert.deepEqual(await daysIn(edited(TWO_ROWS, { date: "1/2/27" }, { date: "1/7/27" })), [
    "2027-01-02",
    "2027-01-07",
  ]);
  assert.deepEqual(await daysIn(edited(stripped(TWO_ROWS), { date: "02/01/27" }, { date: "13/01/27" })), [
    "2027-01-02",
    "2027-01-13",
  ]);
});

test("an order that nothing settles, or that the file contradicts, is not guessed", async () => {
  assert.deepEqual((await read(edited(stripped(FILE), { date: "06/01/2027" }))).problems, [
    { line: 2, column: "date", code: "ambiguousDate", value: "06/01/2027" },
  ]);
  assert.deepEqual(await causesIn(edited(TWO_ROWS, { date: "06/01/27" }, { date: "01/13/27" })), [
    [2, "date", "ambiguousDate"],
  ]);
});

const BAD_CELLS = [
  ["date", "30.02.2026", "notADate"],
  ["date", "06. Jan", "notADate"],
  ["date", "2027-01-21", "inFuture"],
  ["time", "24:30", "notATime"],
  ["time", "0.30", "notATime"],
  ["utc_offset", "#NAME?", "notAnOffset"],
  ["drink", "", "blank"],
  ["drink", "x".repeat(61), "nameTooLong"],
  ["amount_ml", "5000", "outOfRange"],
  ["sugar_g_100ml", "05. Jan", "becameDate"],
  ["caffeine_mg_100ml", "", "blank"],
  ["entry_id", "1,2E+31", "notAnId"],
  ["entry_id", uuid(1), "duplicateId"],
  ["taken_at", "1.79922E+12", "notAnInstant"],
];

for (const [column, value, code] of BAD_CELLS) {
  test(`${column} "${value}" is ${code}, and nothing is returned`, async () => {
    assert.deepEqual(await read(edited(TWO_ROWS, {}, { [column]: value })), {
      problems: [{ line: 3, column, code, value }],
    });
  });
}

test("a later time today is in the future", async () => {
  assert.deepEqual(await causesIn(edited(FILE, { date: "2027-01-20", time: "19:01" })), [
    [2, "time", "inFuture"],
  ]);
});

test("a day has one target", async () => {
  const text = edited(stripped(TWO_ROWS), {}, { date: "2027-01-06", target_ml: "2000" });
  assert.deepEqual(await causesIn(text), [[3, "target_ml", "conflictingTarget"]]);
});

test("files that are no log, or past a limit, are refused", async () => {
  const [header, row] = stripped(FILE).split("\r\n");
  assert.deepEqual(await causesIn(exported([])), [[null, null, "noEntries"]]);
  assert.deepEqual(await causesIn(FILE.replace("amount_ml", "menge")), [[1, "amount_ml", "missingColumns"]]);
  assert.deepEqual(await causesIn(header + "\nx".repeat(RESTORE_MAX.rows + 1)), [
    [null, null, "tooManyRows"],
  ]);
  assert.equal((await causesIn(header + `\n${row}x`.repeat(500))).length, PROBLEMS_MAX);
  const { problems } = await readLog(new Uint8Array(RESTORE_MAX.bytes + 1), { now: NOW });
  assert.equal(problems[0].code, "fileTooLarge");
});

test("derived ids stay as phones have stored them", async () => {
  assert.equal((await read(stripped(FILE))).entries[0].id, "0ce480ea-2e68-83f5-848f-dec7ebaca918");
});

test("progress rises to 1 and is awaited, and equal rows stay apart", async () => {
  const [header, row] = stripped(FILE).split("\r\n");
  const fractions = [];
  const onProgress = async (fraction) => {
    await new Promise(setImmediate);
    fractions.push(fraction);
  };
  const { entries } = await read(header + `\n${row}`.repeat(11_000), { onProgress });
  assert.equal(new Set(entries.map(({ id }) => id)).size, 11_000);
  assert.deepEqual(
    fractions,
    [...new Set(fractions)].sort((a, b) => a - b),
  );
  assert.ok(fractions.length > 4);
  assert.equal(fractions.at(-1), 1);
});

test("a small file does not stop to report its progress on the way", async () => {
  const fractions = [];
  await read(FILE, { onProgress: (fraction) => fractions.push(fraction) });
  assert.deepEqual(fractions, [0, 1]);
});

test("an entry that was logged with the clock a year ahead is read as it was written", async () => {
  const entries = [entryAt(1, "2027-01-06T08:05"), entryAt(2, "2028-01-06T08:05")];
  assert.deepEqual((await read(exported(entries))).entries, entries);
});

test("an export that is cut off anywhere inside its last row is refused", async () => {
  for (const count of [1, 2]) {
    const text = exported(
      [1, 2].slice(0, count).map((number) => entryAt(number, "2027-01-06T08:05")),
    ).trimEnd();
    for (let length = text.lastIndexOf("\n") + 2; length < text.length; length++)
      assert.deepEqual(await causesIn(text.slice(0, length)), [[count + 1, null, "rowCutOff"]]);
    assert.equal((await read(text)).entries.length, count);
  }
});
