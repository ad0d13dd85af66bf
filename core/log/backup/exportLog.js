import { literal, writeRows, writeTable } from "../../csv/writeTable.js";
import { wallTimeOf } from "../../days.js";
import { qualityOf } from "../../drinks/quality.js";
import { remembering } from "../../remembering.js";
import { targetOn } from "../targets.js";
import { EXACT_COLUMNS, FIXED_COLUMNS } from "./columns.js";
import { writeInstant, writeOffset } from "./timeCells.js";

// Excel splits at its region's list separator: a semicolon wherever the comma is the decimal mark, and here.
const SEMICOLON_REGIONS = ["CH", "LI"];

const rowOf = (entry, targetMl, offset) => [
  literal(entry.day),
  literal(wallTimeOf(entry)),
  literal(offset),
  entry.name,
  entry.amountMl,
  qualityOf(entry),
  entry.sugarG100,
  entry.caffeineMg100,
  entry.alcoholPct,
  entry.sweetener ? "yes" : "no",
  targetMl,
  entry.milkSugarG100,
  entry.id,
  entry.drinkId,
  literal(writeInstant(entry.takenAt)),
  literal(writeInstant(entry.createdAt)),
];

/**
 * Builds the log's CSV page by page: call add(entries) for each page, oldest first, then text().
 * `decimalMark` ("." or ",") and `region` ("DE") are the device's, whatever language the app shows.
 */
export const startLogExport = ({ targets, decimalMark, region }) => {
  const format =
    decimalMark === ","
      ? { delimiter: ";", decimalMark }
      : { delimiter: SEMICOLON_REGIONS.includes(region) ? ";" : ",", decimalMark: "." };
  const parts = [writeTable([...FIXED_COLUMNS, ...EXACT_COLUMNS], [], format)];
  const targetFor = remembering((day) => targetOn(targets, day));
  const offsetFor = remembering(writeOffset);
  return {
    add: (entries) => {
      const rows = entries.map((entry) => rowOf(entry, targetFor(entry.day), offsetFor(entry.utcOffsetMin)));
      parts.push(writeRows(rows, format));
    },
    text: () => parts.join(""),
  };
};
