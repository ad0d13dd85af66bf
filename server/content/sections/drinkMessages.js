import { DRINKS_MAX } from "../limits.js";
import { quoted } from "../problems.js";

// The CSV reader's error codes as [cause, remedy].

const SAVE_AS_CSV = 'In your spreadsheet, choose "Save as" and the type "CSV UTF-8".';

export const tableProblem = ({ code, columns = [] }) =>
  ({
    notUtf8: ["The file is not saved as CSV in UTF-8, so its umlauts would be garbled.", SAVE_AS_CSV],
    emptyFile: ["The file is empty.", `Put the catalogue back. ${SAVE_AS_CSV}`],
    missingColumns: [
      `The header lacks these columns: ${columns.join(", ")}.`,
      "Add them, or correct their spelling. Their order does not matter.",
    ],
    duplicateColumns: [`The header has these columns twice: ${columns.join(", ")}.`, "Keep one of each."],
    brokenQuotes: [
      'A quotation mark (") is not closed, or stands in the wrong place.',
      `Correct it. ${SAVE_AS_CSV}`,
    ],
    extraCells: [
      "The row has more cells than the header, so its values may have slipped into the wrong columns.",
      'Remove notes beside the table. In a text editor, put "quotes" around a cell that has a comma in it.',
    ],
    rowTooLong: ["The row is far too long for a drink.", "Remove it, or the cells that do not belong to it."],
    tooManyRows: [
      `There are more than ${DRINKS_MAX.toLocaleString("en")} drinks.`,
      "Remove rarely used ones.",
    ],
  })[code];

export const cellProblem = (code, column, text, { min, max, unit }) => {
  const range = `a number from ${min} to ${max} (${unit})`;
  if (code === "blank") {
    const hint = min === 0 ? " Write 0 if the drink has none: an empty cell is never read as 0." : "";
    return [`${column} is empty.`, `Write ${unit ? range : "yes or no"}.${hint}`];
  }
  const [cause, remedy] = {
    notYesNo: ["which is neither yes nor no", "Write yes or no (ja or nein)."],
    notANumber: ["which is not a number", `Write ${range}.`],
    notWhole: ["which is not a whole number of millilitres", `Write ${range}.`],
    outOfRange: ["which is not possible", `Write ${range}.`],
    wrongUnit: [`but this column is in ${unit}`, `Convert the value to ${unit}, and write the number alone.`],
    ambiguousNumber: [
      "which could be a decimal or a thousand",
      "Write it without a thousands separator, and with at most two decimals.",
    ],
    becameDate: [
      "which looks like a number that the spreadsheet turned into a date",
      "Format the column as text, then type the number again.",
    ],
  }[code];
  return [`${column} is ${quoted(text)}, ${cause}.`, remedy];
};
