import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { expectText, NOW, startApp, tap } from "../testing/app";
import { appDatabase, openTestDatabase } from "../testing/sqlite";
import { withDatabase } from "./database";
import migrations from "./migrations";

const fixture = (name) => readFileSync(join(__dirname, "../../fixtures/1.0", name));
const folder = mkdtempSync(join(tmpdir(), "phone-"));

beforeAll(() => {
  const file = join(folder, "phone.sqlite");
  writeFileSync(file, gunzipSync(fixture("phone.sqlite.gz")));
  Object.assign(appDatabase, openTestDatabase(file));
});

afterAll(() => rmSync(folder, { recursive: true }));

test("every value of a 1.0 database survives the migrations", () =>
  withDatabase(async (db) => {
    expect(await db.all("PRAGMA user_version")).toEqual([{ user_version: migrations.length }]);
    for (const [table, rows] of Object.entries(JSON.parse(fixture("phone.json")))) {
      expect({ table, rows: await db.all(`SELECT * FROM ${table}`) }).toMatchObject({ table, rows });
    }
  }));

test("the app starts on it with its log, target, streak, content and progress", async () => {
  jest.useFakeTimers({ now: NOW, advanceTimers: true });
  await startApp();
  await expectText("today-amount", /800\D+2,000/);
  await expectText("today-score", /50/);
  await expectText("streak", /1/);
  await tap("tab-training");
  await expectText("units-done", /1\D+28/);
});
