import { BACKED_UP } from "@drinking-habit/core/log/backup/tables";
import { defineTable } from "./table";

const PAGE_SIZE = 4000;
const PAGE = "ORDER BY rowid LIMIT ? OFFSET ?";

const COLUMNS = `
  SELECT tables.name AS tableName, columns.name, columns.type, "notnull" OR pk AS isRequired, pk AS isKey
  FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
  WHERE tables.type = 'table' ORDER BY cid`;

/** The columns that go into a backup, by table, as the migrations made them. */
export const readSchema = async (db) => {
  const columns = await db.all(COLUMNS);
  return Object.fromEntries(
    Object.entries(BACKED_UP).map(([table, { reset = {} }]) => [
      table,
      columns.filter(({ tableName, name }) => tableName === table && !(name in reset)),
    ]),
  );
};

const tableOf = (name, schema) =>
  defineTable(name, {
    columns: [...schema[name].map((column) => column.name), ...Object.keys(BACKED_UP[name].reset ?? {})],
  });

/** { table: rows }, each in the order of writing. Flags are 0 and 1. */
export const readTables = async (db, schema, onProgress) => {
  const names = Object.keys(schema);
  const counts = names.map((name) => `(SELECT count(*) FROM ${name})`);
  const total = await db.value(`SELECT ${counts.join(" + ")}`);
  let done = 0;
  const readRows = async (name) => {
    const rows = [];
    for (let offset = 0; offset === rows.length; offset += PAGE_SIZE) {
      const page = await tableOf(name, schema).select(db, PAGE, [PAGE_SIZE, offset]);
      rows.push(...page);
      done += page.length;
      if (rows.length >= PAGE_SIZE) onProgress(done / total);
    }
    return [name, rows];
  };
  // Side by side, the tables' first pages share one trip.
  return Object.fromEntries(await Promise.all(names.map(readRows)));
};

/** Writes the result of mergeFile, and deletes nothing. Needs a transaction. */
export const saveMerged = async (db, schema, merged, onProgress) => {
  for (const [name, { added, resaved = [] }] of Object.entries(merged)) {
    if (added.length === 0) continue;
    const { reset } = BACKED_UP[name];
    const rows = [...(reset ? added.map((row) => ({ ...row, ...reset })) : added), ...resaved];
    for (let done = 0; done < rows.length; done += PAGE_SIZE) {
      if (done > 0) onProgress(done / rows.length);
      await tableOf(name, schema).save(db, rows.slice(done, done + PAGE_SIZE));
    }
  }
  onProgress(1);
};
