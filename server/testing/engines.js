import { after, before, describe, it } from "node:test";
import { hasPostgres, NO_POSTGRES, startPostgres } from "./postgres.js";

// define(newDatabase) declares the tests. newDatabase() resolves to the environment that names an empty database.

export const onSqlite = (define) => describe("on SQLite", () => define(async () => ({})));

export const onPostgres = (define) =>
  describe("on PostgreSQL", () => {
    if (!hasPostgres() && !process.env.CI) {
      console.warn(`!!! ${NO_POSTGRES}`);
      it.skip(NO_POSTGRES);
      return;
    }
    let postgres;
    before(async () => (postgres = await startPostgres()));
    after(() => postgres?.stop());
    define(async () => ({ DATABASE_URL: await postgres.createDatabase() }));
  });

export const onBothEngines = (define) => {
  onSqlite(define);
  onPostgres(define);
};
