import { defineTable } from "./table";

const table = defineTable("unitNotes", { columns: ["unitKey", "text"] });

/** { unitKey: text } */
export const readNotes = async (db) =>
  Object.fromEntries((await table.select(db)).map(({ unitKey, text }) => [unitKey, text]));

/** An empty text removes the note. */
export const saveNote = (db, { unitKey, text }) =>
  text === ""
    ? db.run("DELETE FROM unitNotes WHERE unitKey = ?", [unitKey])
    : table.save(db, [{ unitKey, text }]);
