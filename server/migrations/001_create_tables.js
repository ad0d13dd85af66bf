// Instants are milliseconds since 1970, so that both engines store and compare them alike.

const belongsTo = (table, column, parent) =>
  table.string(column, 64).notNullable().references("id").inTable(parent).onDelete("CASCADE");

export const up = (db) =>
  db.schema
    .createTable("sessions", (table) => {
      table.string("id", 64).primary();
      table.string("device_key_hash", 64).notNullable().unique();
      table.string("token_hash", 64).notNullable().unique();
      table.text("pseudonym").notNullable();
      table.bigInteger("last_used_at").notNullable().index();
      table.bigInteger("chat_consent_at");
      table.bigInteger("push_consent_at");
    })
    .createTable("threads", (table) => {
      table.string("id", 64).primary();
      belongsTo(table, "session_id", "sessions").index();
      table.bigInteger("last_message_at").notNullable().index();
      table.bigInteger("waiting_since").index();
      table.text("preview").notNullable();
    })
    .createTable("messages", (table) => {
      table.bigIncrements("seq");
      belongsTo(table, "thread_id", "threads");
      table.string("id", 64).notNullable();
      table.string("sender", 16).notNullable();
      table.text("body").notNullable();
      table.bigInteger("sent_at").notNullable();
      table.unique(["thread_id", "id"]);
      table.index(["thread_id", "seq"]);
    })
    .createTable("experts", (table) => {
      table.text("name").primary();
      table.string("code_hash", 64).notNullable().unique();
      table.bigInteger("added_at").notNullable();
    })
    .createTable("workshops", (table) => {
      table.text("id").primary();
      table.bigInteger("starts_at").notNullable();
      table.integer("registered").notNullable();
    })
    .createTable("seats", (table) => {
      table.text("workshop_id").notNullable();
      belongsTo(table, "session_id", "sessions").index();
      table.text("nickname").notNullable();
      table.primary(["workshop_id", "session_id"]);
    })
    .createTable("feedback", (table) => {
      table.string("key_hash", 64).primary();
      table.string("day", 10).notNullable();
      table.integer("rating").notNullable();
      table.text("text").notNullable();
    });

export const down = async (db) => {
  for (const table of ["feedback", "seats", "workshops", "experts", "messages", "threads", "sessions"]) {
    await db.schema.dropTable(table);
  }
};
