import { readTable } from "../../csv/readTable.js";
import { CUSTOM_ID_PREFIX } from "../../drinks/customDrink.js";
import { RESTORE_MAX } from "../../limits.js";
import { remembering } from "../../remembering.js";
import { EXACT_COLUMNS, FIXED_COLUMNS } from "./columns.js";
import { createDateOrder, utcDayOf } from "./dateCells.js";
import { derivedId, drinkKeyOf, entryKeyOf } from "./identity.js";
import { createRowReader } from "./rowReader.js";
import { DAY_MS, MINUTE_MS } from "./timeCells.js";

export const PROBLEMS_MAX = 100;
const SLICE_ROWS = 5000;

const TABLE = {
  // The class follows from the ingredients, so its column is not read.
  required: FIXED_COLUMNS.filter((column) => column !== "quality"),
  optional: EXACT_COLUMNS,
  maxRows: RESTORE_MAX.rows,
};

const EXPORTED_LENGTHS = { entry_id: 36, taken_at: 15, created_at: 15 };

export const refusal = ({ code, line = null, columns = [null], value = null }) => ({
  problems: columns.map((column) => ({ line, column, code, value })),
});

/** { problems } for a file that is too large to be read, else null. */
export const refusalForSize = (byteCount) =>
  byteCount > RESTORE_MAX.bytes ? refusal({ code: "fileTooLarge" }) : null;

/** Whether a file without a last line break stops inside its last row. */
const isCutOff = (rows, { lacksCells, column }) => {
  if (lacksCells) return true;
  const { cells } = rows.at(-1);
  const fullLength = EXPORTED_LENGTHS[column];
  if (!fullLength || rows.at(-2)?.cells[column].length < fullLength) return false;
  // A row that a person has added leaves all of these cells empty.
  if (cells[column] === "") return column === "created_at" && cells.taken_at !== "";
  return cells[column].length < fullLength;
};

const exportedWallClock = (values) => values.taken_at + values.utc_offset * MINUTE_MS;

/** The exact instant, unless a person has changed the date or time that the row shows. */
const takenAtOf = (values, midnight) => {
  const shown = midnight + values.time - values.utc_offset * MINUTE_MS;
  const exact = values.taken_at;
  return exact !== null && Math.floor(exact / MINUTE_MS) === Math.floor(shown / MINUTE_MS) ? exact : shown;
};

const entryOf = (values, day, midnight) => {
  const takenAt = takenAtOf(values, midnight);
  return {
    id: values.entry_id,
    drinkId: values.drink_id,
    name: values.drink,
    sugarG100: values.sugar_g_100ml,
    milkSugarG100: Math.min(values.milk_sugar_g_100ml, values.sugar_g_100ml),
    caffeineMg100: values.caffeine_mg_100ml,
    alcoholPct: values.alcohol_pct,
    sweetener: values.sweetener,
    amountMl: values.amount_ml,
    takenAt,
    utcOffsetMin: values.utc_offset,
    day,
    createdAt: values.created_at ?? takenAt,
  };
};

/** Collects the entries and day targets of rows whose cells are sound, and reports what the rows get wrong. */
const createLog = (now, report) => {
  const entries = [];
  const ids = new Set();
  const repeats = new Map();
  const targets = new Map();
  const targetsOfMovedRows = new Map();

  const utcMidnightOf = remembering(Date.parse);
  const drinkIdFor = remembering((key) => CUSTOM_ID_PREFIX + derivedId(key));

  const fillIds = (entry) => {
    entry.drinkId ??= drinkIdFor(drinkKeyOf(entry));
    if (entry.id !== null) return;
    // Counting repeats keeps two equal glasses in one minute apart.
    const key = entryKeyOf(entry);
    repeats.set(key, (repeats.get(key) ?? 0) + 1);
    entry.id = derivedId(`${repeats.get(key)} ${key}`);
  };

  const add = (row, values, day) => {
    const midnight = utcMidnightOf(day);
    const entry = entryOf(values, day, midnight);
    // A future date that a person typed is a slip. One that the app wrote, under a wrong clock, is part of the log.
    if (entry.takenAt > now && entry.takenAt !== values.taken_at)
      return report(row, entry.takenAt - values.time > now ? "date" : "time", "inFuture");
    fillIds(entry);
    if (ids.has(entry.id)) return report(row, "entry_id", "duplicateId");
    ids.add(entry.id);
    entries.push(entry);

    // A row that a person moved to another day still carries the target of its old day.
    const wasMoved =
      values.taken_at !== null && Math.floor(exportedWallClock(values) / DAY_MS) * DAY_MS !== midnight;
    if (wasMoved) targetsOfMovedRows.set(day, values.target_ml);
    else if (!targets.has(day)) targets.set(day, values.target_ml);
    else if (targets.get(day) !== values.target_ml) report(row, "target_ml", "conflictingTarget");
  };

  return { add, result: () => ({ entries, dayTargets: new Map([...targetsOfMovedRows, ...targets]) }) };
};

/**
 * Reads an exported log, also after a spreadsheet saved it again. `now` is in epoch milliseconds, and
 * onProgress(fraction) is awaited between slices of rows.
 *
 * Returns { entries, dayTargets: Map(day -> targetMl) }, or { problems: [{ line, column, code, value }] }
 * with up to PROBLEMS_MAX of them. What does not apply to a problem is null.
 */
export const readLog = async (bytes, { now, onProgress = () => {} }) => {
  const tooLarge = refusalForSize(bytes.byteLength);
  if (tooLarge) return tooLarge;
  await onProgress(0);
  const { rows, openEnd, error } = readTable(bytes, TABLE);
  if (error?.code === "missingColumns" && error.columns.length === TABLE.required.length)
    return refusal({ code: "foreign" });
  if (error) return refusal(error);
  if (rows.length === 0) return refusal({ code: "noEntries" });
  if (openEnd && isCutOff(rows, openEnd)) return refusal({ code: "rowCutOff", line: rows.at(-1).line });

  const problems = [];
  const report = ({ line, cells }, column, code) => {
    problems.push({ line, column, code, value: cells[column] });
  };
  // Parsing the table was the first of three passes.
  const passOverRows = async (passesDone, visit) => {
    for (let index = 0; index < rows.length && problems.length < PROBLEMS_MAX; index++) {
      if ((index + 1) % SLICE_ROWS === 0) await onProgress((passesDone + index / rows.length) / 3);
      visit(rows[index], index);
    }
  };

  const readRow = createRowReader(report);
  const dateOrder = createDateOrder();
  const valuesByRow = [];
  await passOverRows(1, (row) => {
    const values = readRow(row);
    valuesByRow.push(values);
    if (!values || values.date.certain) return;
    dateOrder.learnFrom(values.date, values.taken_at === null ? null : utcDayOf(exportedWallClock(values)));
  });

  const log = createLog(now, report);
  await passOverRows(2, (row, index) => {
    const values = valuesByRow[index];
    if (!values) return;
    const day = dateOrder.dayFor(values.date);
    if (day) log.add(row, values, day);
    else report(row, "date", "ambiguousDate");
  });

  if (problems.length > 0)
    return { problems: problems.sort((a, b) => a.line - b.line).slice(0, PROBLEMS_MAX) };
  await onProgress(1);
  return log.result();
};
