import Papa from "papaparse";

const DELIMITERS = [",", ";", "\t"];
const SEPARATOR_LINE = /^"?sep=(.)/i;
const HEADER_WITHIN = { lines: 50, characters: 65_536 };
// Empty rows do not count towards maxRows, but no spreadsheet has more rows than this.
const LAST_SHEET_LINE = 1_048_576;
// Rows are measured after each chunk of this size, so that no endless row is ever split into cells.
const LONGEST_ROW = 262_144;

const decode = (bytes) => {
  try {
    const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    // UTF-16 without a byte order mark is valid UTF-8, full of NUL characters.
    return text.includes("\0") ? null : text;
  } catch {
    return null;
  }
};

// Replacing tens of millions of line ends would take gigabytes, so they are counted first.
const hasTooManyReturns = (text) => {
  let count = 0;
  for (let at = text.indexOf("\r"); at >= 0 && count <= LAST_SHEET_LINE; at = text.indexOf("\r", at + 1))
    count++;
  return count > LAST_SHEET_LINE;
};

const keyOf = (name) => name.toLowerCase().replace(/[\s_-]/g, "");
const isFilled = (cell) => cell.trim() !== "";
const recordsOf = (text, delimiter) => Papa.parse(text, { delimiter, newline: "\n" }).data;

/** The line and delimiter that name the most required columns. */
const findHeader = (text, required) => {
  const declared = SEPARATOR_LINE.exec(text)?.[1];
  const delimiters = declared ? [...DELIMITERS, declared] : DELIMITERS;
  let best = { missing: required };
  let start = 0;
  for (const line of text.slice(0, HEADER_WITHIN.characters).split("\n", HEADER_WITHIN.lines)) {
    for (const delimiter of delimiters) {
      const keys = (recordsOf(line, delimiter)[0] ?? []).map(keyOf);
      const missing = required.filter((column) => !keys.includes(keyOf(column)));
      if (missing.length < best.missing.length) best = { missing, keys, delimiter, start };
    }
    start += line.length + 1;
  }
  if (!best.keys) return best;
  // The text above ends in a line break, so its last record stands for the header. Excel hides "sep=".
  const line = recordsOf(text.slice(0, best.start), best.delimiter).length - (declared ? 1 : 0);
  return { ...best, line: Math.max(line, 1) };
};

const readRows = (text, header, columns, maxRows) => {
  const { keys, delimiter } = header;
  const positions = columns.map((column) => keys.indexOf(keyOf(column)));
  const namedWidth = keys.findLastIndex((key) => key !== "") + 1;
  // Copies of one object share its shape, which is far smaller than objects grown key by key.
  const blankCells = Object.fromEntries(columns.map((column) => [column, ""]));
  const rows = [];
  const widths = new Set();
  let line = header.line - 1;
  let firstWideLine, lastWidth, error;

  const take = (record, quoteErrors) => {
    if (quoteErrors.length > 0) return { code: "brokenQuotes", line };
    if (line > LAST_SHEET_LINE) return { code: "tooManyRows" };
    if (line === header.line || !record.some(isFilled)) return undefined;
    if (rows.length === maxRows) return { code: "tooManyRows" };
    if (record.slice(namedWidth).some(isFilled)) return { code: "extraCells", line };
    if (record.length > keys.length) firstWideLine ??= line;
    widths.add(record.length);
    lastWidth = record.length;
    const cells = { ...blankCells };
    for (let index = 0; index < columns.length; index++) {
      if (positions[index] >= 0) cells[columns[index]] = (record[positions[index]] ?? "").trim();
    }
    rows.push({ line, cells });
    return undefined;
  };

  const table = text.slice(header.start);
  let rowStart = 0;
  let chunksEnd = 0;
  Papa.parse(table, {
    delimiter,
    newline: "\n",
    // Fast mode would split the whole text into lines before a limit can stop it.
    fastMode: false,
    step: ({ data, errors, meta }, parser) => {
      line += 1;
      rowStart = meta.cursor;
      error = take(data, errors);
      if (error) parser.abort();
    },
    chunkSize: LONGEST_ROW,
    chunk: (_, parser) => {
      chunksEnd = Math.min(chunksEnd + LONGEST_ROW, table.length);
      if (chunksEnd - rowStart <= LONGEST_ROW) return;
      // An open quotation mark, too, makes one row of all that follows.
      const { errors } = Papa.parse(table.slice(rowStart, chunksEnd), { delimiter, newline: "\n" });
      error = { code: errors.length > 0 ? "brokenQuotes" : "rowTooLong", line: line + 1 };
      parser.abort();
    },
  });
  if (error) return { error };
  // Empty cells past the header are padding only if all rows have them. Otherwise a stray
  // separator has pushed an empty last cell out of its row.
  const isPadding = widths.size === 1 && rows.length > 1;
  if (firstWideLine && !isPadding) return { error: { code: "extraCells", line: firstWideLine } };
  if (table.endsWith("\n") || rows.at(-1)?.line !== line) return { rows };
  const column = columns[positions.indexOf(lastWidth - 1)];
  return { rows, openEnd: { lacksCells: lastWidth < namedWidth, column } };
};

/**
 * Reads a CSV file however a spreadsheet saved it. Unknown columns are ignored; the cells of an absent
 * optional column are "". `line` is the row number that a spreadsheet shows.
 *
 * Returns { rows: [{ line, cells: { column: trimmed text } }] } or { error: { code, line?, columns? } } with
 * notUtf8, emptyFile, missingColumns, duplicateColumns, brokenQuotes, extraCells, rowTooLong or tooManyRows.
 * If no line break ends the last row, `openEnd` is { lacksCells, column }, with the column that it stops in.
 */
export const readTable = (bytes, { required, optional = [], maxRows = Infinity }) => {
  const saved = decode(bytes);
  if (saved === null) return { error: { code: "notUtf8" } };
  if (hasTooManyReturns(saved)) return { error: { code: "tooManyRows" } };
  const text = saved.replace(/\r\n?/g, "\n");
  if (!isFilled(text)) return { error: { code: "emptyFile" } };

  const header = findHeader(text, required);
  const { missing, keys, line } = header;
  if (missing.length > 0) return { error: { code: "missingColumns", line: line ?? 1, columns: missing } };

  const columns = [...required, ...optional];
  const doubled = columns.filter((column) => keys.indexOf(keyOf(column)) !== keys.lastIndexOf(keyOf(column)));
  if (doubled.length > 0) return { error: { code: "duplicateColumns", line, columns: doubled } };

  return readRows(text, header, columns, maxRows);
};
