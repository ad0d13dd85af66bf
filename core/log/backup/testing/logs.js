import Papa from "papaparse";
import { FIXED_COLUMNS } from "../columns.js";
import { startLogExport } from "../exportLog.js";
import { readLog } from "../readLog.js";

export const TODAY = "2027-01-20";
export const NOW = Date.parse("2027-01-20T18:00:00Z");
export const TARGETS = [{ fromDay: "2027-01-01", targetMl: 1500 }];

export const uuid = (number) => `abcdef00-0000-4000-8000-${String(number).padStart(12, "0")}`;

/** 250 ml of water at a wall-clock time such as "2027-01-06T08:05", in winter in Berlin unless told otherwise. */
export const entryAt = (number, wallClock, { utcOffsetMin = 60, ...changes } = {}) => {
  const takenAt = Date.parse(`${wallClock}Z`) - utcOffsetMin * 60_000;
  return {
    id: uuid(number),
    drinkId: "water",
    name: "Wasser",
    sugarG100: 0,
    milkSugarG100: 0,
    caffeineMg100: 0,
    alcoholPct: 0,
    sweetener: false,
    amountMl: 250,
    takenAt,
    utcOffsetMin,
    day: wallClock.slice(0, 10),
    createdAt: takenAt + 5,
    ...changes,
  };
};

export const exported = (entries, options) => {
  const file = startLogExport({ targets: TARGETS, decimalMark: ".", ...options });
  file.add(entries);
  return file.text();
};

export const read = (text, options) => readLog(Buffer.from(text), { now: NOW, ...options });

const recordsOf = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

/** The file with the given cells of its first rows typed over. */
export const edited = (text, ...changes) =>
  Papa.unparse(recordsOf(text).map((record, index) => ({ ...record, ...changes[index] })));

export const stripped = (text) => Papa.unparse(recordsOf(text), { columns: FIXED_COLUMNS });

export const phoneWith = (entries, changes) => ({
  entries,
  targets: TARGETS,
  customDrinkIds: [],
  today: TODAY,
  ...changes,
});
