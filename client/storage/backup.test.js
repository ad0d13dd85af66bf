import { isRunning } from "@drinking-habit/core/coach/challenges";
import { MEASURES } from "@drinking-habit/core/coach/dayRules";
import { addDays, daysFrom } from "@drinking-habit/core/days";
import { keyReader, writeBackup } from "@drinking-habit/core/log/backup/backupFile";
import { mergeFile, readRestoreFile, summaryOf } from "@drinking-habit/core/log/backup/restoreFile";
import { BACKED_UP, COLUMN_RULES, LEFT_OUT, oldestFirst } from "@drinking-habit/core/log/backup/tables";
import { backupText, sampleBackup } from "@drinking-habit/core/log/backup/testing/backups";
import { entryAt, exported, NOW, TODAY } from "@drinking-habit/core/log/backup/testing/logs";
import { targetOn } from "@drinking-habit/core/log/targets";
import fc from "fast-check";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { openTestDatabase } from "../testing/sqlite";
import { readSchema, readTables, saveMerged } from "./backup";
import { readRuns } from "./challengeRuns";
import { connect } from "./connection";
import { readDailyQuestions } from "./dailyQuestions";
import { migrate } from "./migrate";
import migrations from "./migrations";
import { defineTable } from "./table";
import { readTargets } from "./targets";

const RUNS = { seed: 14, numRuns: 40 };
const SAMPLE = sampleBackup(TODAY);
const FILE = backupText(SAMPLE);

const ignore = () => {};
const fixture = (path) => readFileSync(join(__dirname, "../../fixtures", path));

let schema;

const phoneWith = async (tables = {}) => {
  const db = connect(openTestDatabase());
  await migrate(db, migrations);
  for (const [name, rows] of Object.entries(tables))
    if (rows.length > 0) await defineTable(name, { columns: Object.keys(rows[0]) }).save(db, rows);
  return db;
};

/** Read without the backup's own code. */
const rowsIn = async (db) => {
  const tables = {};
  for (const name of Object.keys(BACKED_UP))
    tables[name] = await db.all(`SELECT * FROM ${name} ORDER BY rowid`);
  return tables;
};

const backUp = async (db) => writeBackup({ ...SAMPLE, tables: await readTables(db, schema, ignore) }, schema);

const read = (content) => readRestoreFile(Buffer.from(content), { schema, now: NOW });

const causeOf = async (content) => (await read(content)).problems?.[0].code;

const restore = async (db, content) => {
  const file = await read(content);
  expect(file.problems).toBeUndefined();
  const merged = mergeFile(file, await readTables(db, schema, ignore), { schema, today: TODAY });
  await db.inTransaction(() => saveMerged(db, schema, merged, ignore));
  return summaryOf(file, merged, TODAY);
};

const anyDay = fc.integer({ min: -12, max: 3 }).map((offset) => addDays(TODAY, offset));
const thousandths = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((count) => count / 1000);

// The first pattern that fits "name TYPE" decides. Ids repeat, so that two phones have conflicts.
const VALUES = [
  [/^id INTEGER/, fc.constant(1)],
  [/^(id|vessel|colour) |Id |Key /, fc.nat(9).map((number) => `id-${number}`)],
  [/day /i, anyDay],
  [/^bedTime/, fc.constantFrom("21:30", "01:00")],
  [/time /i, fc.constantFrom("05:00", "09:45")],
  [/^weekdays/, fc.constantFrom("12345", "7")],
  [/^measure/, fc.constantFrom(...Object.keys(MEASURES))],
  [/At /, fc.integer({ min: 0, max: 2 * NOW })],
  [/Ml /, fc.integer({ min: 1000, max: 1002 })],
  [/^daysToWin|^level/, fc.integer({ min: 1, max: 7 })],
  [/^utcOffsetMin/, fc.constantFrom(60, -210, 840)],
  [/^milkSugar/, thousandths(0, 5)],
  [/REAL/, thousandths(5, 100)],
  [/INTEGER/, fc.nat(1)],
  [/TEXT/, fc.oneof(fc.fullUnicodeString(), fc.constant("\"],\n}\\ '; --")).map((text) => `x${text}`)],
];

const anyRows = (name, columns) => {
  const cells = columns.map((column) => {
    const [, values] = VALUES.find(([pattern]) => pattern.test(`${column.name} ${column.type}`));
    return [column.name, column.isRequired ? values : fc.option(values)];
  });
  const reset = Object.keys(BACKED_UP[name].reset ?? {}).map((column) => [column, fc.nat(1)]);
  return fc.uniqueArray(fc.record(Object.fromEntries([...cells, ...reset])), {
    selector: keyReader(columns),
    minLength: name === "targets" ? 1 : 0,
    maxLength: 8,
  });
};

const anyTables = () =>
  fc.record(
    Object.fromEntries(Object.entries(schema).map(([name, columns]) => [name, anyRows(name, columns)])),
  );

beforeAll(async () => {
  schema = await readSchema(await phoneWith());
});

test("every table is backed up or listed as left out, and every backed-up column has a rule", async () => {
  const tables = await (await phoneWith()).all("SELECT name FROM sqlite_master WHERE type = 'table'");
  expect([...Object.keys(BACKED_UP), ...Object.keys(LEFT_OUT)].sort()).toEqual(
    tables.map(({ name }) => name).sort(),
  );
  expect(
    Object.values(schema)
      .flat()
      .filter(({ name }) => !COLUMN_RULES[name]),
  ).toEqual([]);
});

test("backup and restore give back every backed-up table, with reminders off", () =>
  fc.assert(
    fc.asyncProperty(anyTables(), async (tables) => {
      const [old, fresh] = [await phoneWith(tables), await phoneWith()];
      await restore(fresh, await backUp(old));
      await old.run("UPDATE planSwitches SET wantsReminders = 0");
      expect(await rowsIn(fresh)).toEqual(await rowsIn(old));
    }),
    RUNS,
  ));

test("a merge removes nothing, the phone wins a conflict, and a second time adds nothing", () =>
  fc.assert(
    fc.asyncProperty(anyTables(), anyTables(), async (theirs, own) => {
      const [file, db] = [await backUp(await phoneWith(theirs)), await phoneWith(own)];
      const { targets, ...before } = await rowsIn(db);
      await restore(db, file);
      const after = await rowsIn(db);

      for (const [name, rows] of Object.entries(before))
        expect(after[name]).toEqual(expect.arrayContaining(rows));
      for (const day of [TODAY, ...own.entries.map((entry) => entry.day)])
        expect(targetOn(oldestFirst(after.targets), day)).toBe(targetOn(oldestFirst(targets), day));
      expect(after.entries).toHaveLength(
        new Set([...theirs.entries, ...own.entries].map(({ id }) => id)).size,
      );

      expect((await restore(db, file)).addsAnything).toBe(false);
      expect(await rowsIn(db)).toEqual(after);
      expect(await causeOf(await backUp(db))).toBeUndefined();
    }),
    RUNS,
  ));

test("after a merge, past days have the file's targets, and today's choices are the phone's", async () => {
  const { challengeRuns, moments } = SAMPLE.tables;
  const asked = { day: addDays(TODAY, 1), questionId: "own", chosenIndex: null };
  const db = await phoneWith({
    targets: [{ fromDay: TODAY, targetMl: 1200 }],
    challengeRuns: [{ ...challengeRuns[1], id: "own", createdAt: challengeRuns[1].createdAt - 5 }],
    glasses: [1, 2, 3, 4, 5, 6, 7, 8].map((number) => ({ id: `own-${number}`, name: "Glas", amountMl: 100 })),
    moments: [{ ...moments[1], id: "planned-again" }],
    dailyQuestions: [asked],
  });
  const { counts, leftOverCount } = await restore(db, FILE);

  const targets = await readTargets(db);
  expect([-28, -15, -14, -1, 0].map((offset) => targetOn(targets, addDays(TODAY, offset)))).toEqual([
    1500, 1500, 2000, 2000, 1200,
  ]);
  expect((await readRuns(db)).map((run) => [run.id, isRunning(run, TODAY)])).toEqual([
    ["own", true],
    ["r2", false],
    ["r1", false],
  ]);
  expect([counts.glasses, counts.moments, leftOverCount]).toEqual([0, 0, 1]);
  expect((await readDailyQuestions(db))[0]).toEqual(asked);
});

test("a CSV file restores before joining, and a backup of the same log doubles nothing", async () => {
  const { entries, targets } = SAMPLE.tables;
  const db = await phoneWith();
  const wrongClock = entryAt(999, "2028-01-20T09:00");
  expect((await restore(db, exported([...entries, wrongClock], { targets }))).futureCount).toBe(1);
  const restored = await readTargets(db);
  for (const day of daysFrom(SAMPLE.profile.startDate, 30))
    expect(targetOn(restored, day)).toBe(targetOn(targets, day));
  expect((await restore(db, FILE)).counts).toMatchObject({ entries: 0, customDrinks: 2 });
});

test("a backup of the first format, and one of what release 1.0 stored, both restore", async () => {
  const db = await phoneWith();
  await restore(db, fixture("backup-version-1.json"));
  expect(await rowsIn(db)).toMatchObject({ entries: { length: 116 }, unitNotes: [{ unitKey: "1-1" }] });

  const old = await phoneWith(JSON.parse(fixture("1.0/phone.json")));
  const fresh = await phoneWith();
  await restore(fresh, await backUp(old));
  expect(await rowsIn(fresh)).toEqual(await rowsIn(old));
});

test("a challenge's title may be as long as the editor made it", async () => {
  const challengeRuns = SAMPLE.tables.challengeRuns.map((run) => ({ ...run, title: "Lang ".repeat(200) }));
  expect(
    await causeOf(backupText({ ...SAMPLE, tables: { ...SAMPLE.tables, challengeRuns } })),
  ).toBeUndefined();
});

test("a file that is cut off anywhere is called so, and no changed byte of a table passes", async () => {
  const bytes = Buffer.from(FILE);
  for (const length of [
    1,
    20,
    bytes.indexOf("🥛") + 2,
    bytes.length >> 1,
    bytes.length - 7,
    bytes.length - 2,
  ])
    expect(await causeOf(bytes.subarray(0, length))).toBe("cutOff");

  const places = fc.integer({ min: bytes.indexOf('"tables"'), max: bytes.length - 5 });
  await fc.assert(
    fc.asyncProperty(places, fc.nat(7), async (place, bit) => {
      const changed = Buffer.from(bytes);
      changed[place] ^= 1 << bit;
      expect(await causeOf(changed)).toBe("damaged");
    }),
    RUNS,
  );
});

test.each([
  ["newer", FILE.replace('"version": 1', '"version": 999')],
  ["foreign", '{"name":"package","version":1}'],
  ["foreign", "[1, 2"],
  ["foreign", "Dear diary"],
  ["damaged", Buffer.from(FILE, "latin1")],
  ["damaged", FILE.replace(SAMPLE.profile.startDate, "soon")],
  [undefined, `\uFEFF${JSON.stringify(JSON.parse(FILE), null, "\t").replaceAll("\n", "\r\n")}`],
])("the cause %s is told from the others (%#)", async (cause, content) => {
  expect(await causeOf(content)).toBe(cause);
});

test.each([
  ["entries", "day", "2027-02-30"],
  ["entries", "takenAt", 9e15],
  ["entries", "amountMl", "250"],
  ["entries", "name", null],
  ["entries", "drinkId", 7],
  ["entries", "milkSugarG100", 1],
  ["targets", "targetMl", 0],
  ["customDrinks", "name", { de: "Tee" }],
  ["myDays", "bedTime", "06:30"],
  ["planSwitches", "id", 2],
  ["glasses", "name", " "],
  ["moments", "weekdays", "08"],
  ["challengeRuns", "measure", "constructor"],
])("even without a checksum, %s.%s cannot be %j", async (table, column, value) => {
  const file = { ...JSON.parse(FILE), checksum: undefined };
  const { columns, rows } = file.tables[table];
  rows[0][columns.indexOf(column)] = value;
  expect((await read(JSON.stringify(file))).problems).toMatchObject([
    { code: "damaged", value: `${table} 1 ${column}` },
  ]);
});
