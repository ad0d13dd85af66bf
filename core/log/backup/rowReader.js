import { readDecimalCell, readMillilitresCell, readYesNoCell } from "../../csv/cells.js";
import { unguardText } from "../../csv/writeTable.js";
import { AMOUNT_ML, DRINK_NAME_MAX, TARGET_ML } from "../../limits.js";
import { INGREDIENT_MAX } from "../../drinks/quality.js";
import { remembering } from "../../remembering.js";
import { readDateCell } from "./dateCells.js";
import { readInstantCell, readOffsetCell, readTimeCell } from "./timeCells.js";

export const ID = /^[\w.-]{1,100}$/;

const readName = (text) => {
  const name = unguardText(text);
  if (name === "") return { error: "blank" };
  return name.length > DRINK_NAME_MAX && [...name].length > DRINK_NAME_MAX
    ? { error: "nameTooLong" }
    : { value: name };
};

const readId = (text) => {
  if (text === "") return { value: null };
  const id = unguardText(text).toLowerCase();
  return ID.test(id) ? { value: id } : { error: "notAnId" };
};

const ingredient = (name, unit) => (text) => readDecimalCell(text, { max: INGREDIENT_MAX[name], unit });
const readSugar = ingredient("sugarG100", "g");

/**
 * Gives a function that turns a row of readTable into its values by column, or calls
 * report(row, column, code) for each bad cell and returns null.
 */
export const createRowReader = (report) => {
  const readers = Object.entries({
    date: remembering(readDateCell),
    time: remembering(readTimeCell),
    utc_offset: remembering(readOffsetCell),
    drink: remembering(readName),
    amount_ml: remembering((text) => readMillilitresCell(text, AMOUNT_ML)),
    sugar_g_100ml: remembering(readSugar),
    caffeine_mg_100ml: remembering(ingredient("caffeineMg100", "mg")),
    alcohol_pct: remembering(ingredient("alcoholPct", "%")),
    sweetener: remembering(readYesNoCell),
    target_ml: remembering((text) => readMillilitresCell(text, TARGET_ML)),
    milk_sugar_g_100ml: remembering((text) => readSugar(text || "0")),
    entry_id: readId,
    drink_id: remembering(readId),
    taken_at: readInstantCell,
    created_at: readInstantCell,
  });
  const unread = Object.fromEntries(readers.map(([column]) => [column, null]));
  return (row) => {
    const values = { ...unread };
    let isSound = true;
    for (const [column, read] of readers) {
      const { value, error } = read(row.cells[column]);
      values[column] = value;
      if (error) {
        report(row, column, error);
        isSound = false;
      }
    }
    return isSound ? values : null;
  };
};
