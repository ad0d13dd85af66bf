import { dateAt } from "@drinking-habit/core/days";
import { newEntry } from "@drinking-habit/core/log/entries";
import { streakOf, streakToYesterday } from "@drinking-habit/core/log/streak";
import { appDatabase, openTestDatabase } from "../testing/sqlite";
import { connect } from "./connection";
import { wipeDatabase, withDatabase, withReading, withTransaction } from "./database";
import { readDayTotals, readEntries, saveEntries } from "./entries";
import { migrate } from "./migrate";
import migrations from "./migrations";

const TEA = {
  id: "custom-1",
  name: `Tee, "süß"'); DROP TABLE entries; -- 🍵`,
  sugarG100: 5.1,
  milkSugarG100: 0,
  caffeineMg100: 0.07,
  alcoholPct: 0,
  sweetener: true,
};
const ALL_TIME = { firstDay: "2000-01-01", lastDay: "2100-01-01" };

const entryOn = (day) => newEntry({ id: day, drink: TEA, amountMl: 1500, now: dateAt(day, "23:30") });
const THREE = ["2026-10-26", "2026-10-25", "2026-10-24"].map(entryOn);
const stored = () => withReading((db) => readEntries(db, ALL_TIME));

const databaseAtVersionOne = async () => {
  const db = connect(openTestDatabase());
  await migrate(db, migrations.slice(0, 1));
  await saveEntries(db, THREE);
  return db;
};

beforeEach(wipeDatabase);

test("entries come back exactly as they were saved", async () => {
  await withDatabase((db) => saveEntries(db, THREE));
  expect(await stored()).toEqual(THREE);
});

test("three entries survive every migration", async () => {
  const db = await databaseAtVersionOne();
  await migrate(db, migrations);
  expect(await readEntries(db, ALL_TIME)).toEqual(THREE);
  expect(await db.all("PRAGMA user_version")).toEqual([{ user_version: migrations.length }]);
});

test("a failed migration and a newer database leave the data alone", async () => {
  const db = await databaseAtVersionOne();
  await expect(migrate(db, [migrations[0], "DELETE FROM entries; NOT SQL"])).rejects.toThrow("syntax error");
  await expect(migrate(db, [])).rejects.toThrow("newer version");
  expect(await readEntries(db, ALL_TIME)).toEqual(THREE);
});

test("the streak runs across the autumn clock change", async () => {
  await withDatabase((db) => saveEntries(db, THREE));
  const totals = await withDatabase((db) => readDayTotals(db, "2026-10-26", 64));
  expect(streakOf(streakToYesterday(totals, [{ fromDay: "2026-10-01", targetMl: 1500 }]), true)).toBe(3);
});

test("a read sees every write asked for before it and none after it, and fails alone", async () => {
  const before = stored();
  const failed = withReading(() => Promise.reject(new Error("unreadable"))).catch(({ message }) => message);
  withDatabase((db) => saveEntries(db, THREE));
  expect(await Promise.all([before, failed, stored(), stored()])).toEqual([[], "unreadable", THREE, THREE]);
});

test("a failing transaction takes no overlapping write down with it", async () => {
  const failing = withTransaction(async (db) => {
    await saveEntries(db, [THREE[0]]);
    throw new Error("halfway");
  });
  const outcomes = await Promise.allSettled([failing, withTransaction((db) => saveEntries(db, [THREE[1]]))]);
  expect(outcomes.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  expect(await stored()).toEqual([THREE[1]]);
});

test("a full disk refuses the write, keeps what is stored, and the next write works", async () => {
  await withDatabase((db) => saveEntries(db, [THREE[0]]));
  const large = { ...THREE[1], name: "x".repeat(5_000_000) };
  appDatabase.raw.pragma("max_page_count = 1");
  await expect(withTransaction((db) => saveEntries(db, [large]))).rejects.toThrow("disk is full");
  appDatabase.raw.pragma("max_page_count = 1000000");
  await withDatabase((db) => saveEntries(db, [THREE[2]]));
  expect(await stored()).toEqual([THREE[0], THREE[2]]);
});

test("two reads of one statement, side by side, each get their own rows", async () => {
  const db = connect(openTestDatabase());
  const echo = (value) => db.all("SELECT ? AS value", [value]);
  await echo(0);
  expect(await Promise.all([echo(1), echo(2)])).toEqual([[{ value: 1 }], [{ value: 2 }]]);
});
