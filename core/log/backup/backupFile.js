import { isTime } from "../../days.js";
import { RESTORE_MAX } from "../../limits.js";
import { checksumOf } from "./identity.js";
import { refusal } from "./readLog.js";
import { COLUMN_RULES, isStoredDay } from "./tables.js";

// A backup is { madeOn, profile: { programmeCode, startDate, pushTime, language, closedPrompts }, tables }.
// A schema is the database's own account of those tables: { name: [{ name, type, isRequired, isKey }] }.

const FORMAT = "drinking-habit-training-backup";
/** Goes up when a release adds a table or a column, so that earlier releases ask for an update. */
const VERSION = 1;

const OPENING = `{"format":"${FORMAT}"`;
const EDGE_BYTES = 200;

const isText = (value) => typeof value === "string";
const TYPES = { TEXT: isText, INTEGER: Number.isSafeInteger, REAL: Number.isFinite };

const PROFILE_RULES = {
  programmeCode: (code) => isText(code) && code.length <= 200,
  startDate: (day) => isText(day) && isStoredDay(day),
  pushTime: (time) => isText(time) && isTime(time),
  language: (language) => [null, "de", "en"].includes(language),
  closedPrompts: (ids) => Array.isArray(ids) && ids.length <= 10_000 && ids.every(isText),
};

/** Gives the function that tells a table's rows apart. */
export const keyReader = (columns) => {
  const [first, ...others] = columns.filter(({ isKey }) => isKey);
  return (row) => others.reduce((key, { name }) => `${key} ${row[name]}`, row[first.name]);
};

// Of the values alone, so that an editor may lay the file out anew.
const checksumOfTables = (tables) =>
  checksumOf(
    JSON.stringify(
      Object.keys(tables)
        .sort()
        .map((name) => [name, tables[name].columns, tables[name].rows]),
    ).normalize("NFC"),
  );

/** JSON, with one row to a line. */
export const writeBackup = ({ madeOn, profile, tables }, schema) => {
  const packed = {};
  const blocks = Object.entries(tables).map(([name, objects]) => {
    const columns = schema[name].map((column) => column.name);
    const rows = objects.map((row) => columns.map((column) => row[column]));
    packed[name] = { columns, rows };
    const lines = rows.map((row) => `\n      ${JSON.stringify(row)}`);
    return `    "${name}": { "columns": ${JSON.stringify(columns)}, "rows": [${lines.join(",")}\n    ] }`;
  });
  return `{
  "format": "${FORMAT}",
  "version": ${VERSION},
  "madeOn": "${madeOn}",
  "profile": ${JSON.stringify(profile, Object.keys(PROFILE_RULES))},
  "checksum": "${checksumOfTables(packed)}",
  "tables": {
${blocks.join(",\n")}
  }
}
`;
};

const openingOf = (bytes) => new TextDecoder().decode(bytes.subarray(0, EDGE_BYTES)).replace(/\s/g, "");

export const isJson = (bytes) => openingOf(bytes).startsWith("{");

const causeOfUnreadable = (bytes) => {
  if (!OPENING.startsWith(openingOf(bytes).slice(0, OPENING.length))) return "foreign";
  return /[\n}]}\s*$/.test(new TextDecoder().decode(bytes.subarray(-EDGE_BYTES))) ? "damaged" : "cutOff";
};

/** { rows } as objects, or { fault } with the place of the first thing that is wrong. */
const readRows = (name, table, columns) => {
  if (!columns || !Array.isArray(table?.columns) || !Array.isArray(table.rows)) return { fault: name };
  const cells = columns.map((column) => ({
    name: column.name,
    isRequired: column.isRequired,
    position: table.columns.indexOf(column.name),
    hasType: TYPES[column.type],
    isAllowed: COLUMN_RULES[column.name] ?? (() => true),
  }));
  // A column that is unknown or repeated would be dropped without a word.
  if (cells.filter(({ position }) => position >= 0).length !== table.columns.length) return { fault: name };

  const keyOf = keyReader(columns);
  const rows = new Map();
  const at = (column = "") => ({ fault: `${name} ${rows.size + 1} ${column}`.trim() });
  const blankRow = Object.fromEntries(columns.map((column) => [column.name, null]));
  for (const values of table.rows) {
    if (!Array.isArray(values) || values.length !== table.columns.length) return at();
    const row = { ...blankRow };
    for (const cell of cells) {
      const value = values[cell.position] ?? null;
      row[cell.name] = value;
      const isSound = value === null ? !cell.isRequired : cell.hasType(value) && cell.isAllowed(value, row);
      if (!isSound) return at(cell.name);
    }
    const key = keyOf(row);
    if (rows.has(key)) return at();
    rows.set(key, row);
  }
  return { rows: [...rows.values()] };
};

const damaged = (value) => refusal({ code: "damaged", value });

/** The backup in these bytes, or { problems } as readLog gives them. */
export const readBackup = (bytes, schema) => {
  let file;
  try {
    file = JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch {
    return refusal({ code: causeOfUnreadable(bytes) });
  }
  if (file?.format !== FORMAT) return refusal({ code: "foreign" });
  if (!Number.isInteger(file.version) || file.version < 1) return damaged("version");
  if (file.version > VERSION) return refusal({ code: "newer" });
  if (!PROFILE_RULES.startDate(file.madeOn)) return damaged("madeOn");

  const profile = {};
  for (const [field, isSound] of Object.entries(PROFILE_RULES)) {
    profile[field] = file.profile?.[field];
    if (!isSound(profile[field])) return damaged(field);
  }

  if (!(file.tables?.targets?.rows?.length > 0)) return damaged("targets");
  // A table that is younger than the file is empty.
  const tables = Object.fromEntries(Object.keys(schema).map((name) => [name, []]));
  for (const [name, table] of Object.entries(file.tables)) {
    if (table?.rows?.length > RESTORE_MAX.rows) return refusal({ code: "tooManyRows" });
    const { rows, fault } = readRows(name, table, Object.hasOwn(schema, name) && schema[name]);
    if (!rows) return damaged(fault);
    tables[name] = rows;
  }
  if ("checksum" in file && file.checksum !== checksumOfTables(file.tables)) return damaged(null);
  return { madeOn: file.madeOn, profile, tables };
};
