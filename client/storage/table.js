// Rows travel as one JSON text, which crosses to the database far faster than cell by cell.

/** These `columns` of a query's rows. */
export const selectRows = async (db, columns, sql, params) => {
  const pairs = columns.map((column) => `'${column}', ${column}`).join(", ");
  return JSON.parse(await db.value(`SELECT json_group_array(json_object(${pairs})) FROM (${sql})`, params));
};

/** Reading and saving a table's rows as objects whose keys are its columns. `flags` are the boolean columns. */
export const defineTable = (name, { columns, flags = [] }) => {
  const values = columns.map((_, index) => `value ->> ${index}`).join(", ");

  return {
    select: async (db, clause = "", params = []) => {
      const rows = await selectRows(db, columns, `SELECT * FROM ${name} ${clause}`, params);
      for (const row of rows) for (const flag of flags) row[flag] = row[flag] === 1;
      return rows;
    },
    /** Inserts the rows, replacing any with the same key. */
    save: (db, rows) =>
      db.run(`INSERT OR REPLACE INTO ${name} (${columns.join(", ")}) SELECT ${values} FROM json_each(?)`, [
        JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
      ]),
  };
};
