import { createQueue } from "@drinking-habit/core/queue";

/** `(params, read) => result` for one SQL text. It has one cursor, so a run waits until the last has been read. */
const statementOf = (database, sql) => {
  const inTurn = createQueue();
  let prepared = null;
  return (params, read) =>
    inTurn(async () => {
      prepared ??= await database.prepareAsync(sql);
      try {
        return await read(await prepared.executeAsync(params));
      } catch (error) {
        // A statement that failed repeats its error when it is reset or finalised.
        await prepared.finalizeAsync().catch(() => {});
        prepared = null;
        throw error;
      }
    });
};

// The first row comes with the result, and the reset ends the read.
const onlyRow = async (result) => (await Promise.all([result.getFirstAsync(), result.resetAsync()]))[0];

/** Plain queries on an expo-sqlite database. Statements stay prepared: on the web each step is a trip to a worker. */
export const connect = (database) => {
  const statements = new Map();

  const execute = (sql, params, read) => {
    if (!statements.has(sql)) statements.set(sql, statementOf(database, sql));
    return statements.get(sql)(params, read);
  };

  let batch = null;

  /** A query's single value. Those asked for in the same tick share one statement, and so its trips. */
  const value = async (sql, params = []) => {
    batch ??= {
      queries: [],
      row: Promise.resolve().then(() => {
        const { queries } = batch;
        batch = null;
        const columns = queries.map((query, place) => `(${query.sql}) AS value${place}`);
        const allParams = queries.flatMap((query) => query.params);
        return connection.one(`SELECT ${columns.join(", ")}`, allParams);
      }),
    };
    const place = batch.queries.push({ sql, params }) - 1;
    return (await batch.row)[`value${place}`];
  };

  const connection = {
    value,
    exec: (sql) => database.execAsync(sql),
    run: (sql, params = []) => execute(sql, params, ({ changes }) => changes),
    one: (sql, params = []) => execute(sql, params, onlyRow),
    all: (sql, params = []) => execute(sql, params, (result) => result.getAllAsync()),
    inTransaction: async (task) => {
      await connection.exec("BEGIN");
      try {
        const result = await task(connection);
        await connection.exec("COMMIT");
        return result;
      } catch (error) {
        // After a full disk SQLite has rolled back by itself, and the first error is the one that matters.
        await connection.exec("ROLLBACK").catch(() => {});
        throw error;
      }
    },
  };
  return connection;
};
