import { CATEGORIES } from "../../../core/drinks/categories.js";
import { CUSTOM_ID_PREFIX } from "../../../core/drinks/customDrink.js";
import { readDecimalCell, readMillilitresCell, readYesNoCell } from "../../../core/csv/cells.js";
import { readTable } from "../../../core/csv/readTable.js";
import { AMOUNT_ML, DRINK_NAME_MAX } from "../../../core/limits.js";
import { INGREDIENT_MAX, qualityOf } from "../../../core/drinks/quality.js";
import { COLOURS, VESSELS } from "../../../core/drinks/pictures.js";
import { isLighter, MAX_SWAPS } from "../../../core/drinks/swaps.js";
import { aliasesIn } from "../languages.js";
import { DRINKS_MAX } from "../limits.js";
import { quoted } from "../problems.js";
import { ID } from "../reading/fields.js";
import { cellProblem, tableProblem } from "./drinkMessages.js";

const FILE = "drinks.csv";

const ingredient = (name, unit) => {
  const range = { min: 0, max: INGREDIENT_MAX[name], unit };
  return { ...range, read: (text) => readDecimalCell(text, range) };
};

const VALUE_COLUMNS = {
  serving_ml: { ...AMOUNT_ML, unit: "ml", read: (text) => readMillilitresCell(text, AMOUNT_ML) },
  sugar_g_100ml: ingredient("sugarG100", "g"),
  milk_sugar_g_100ml: ingredient("sugarG100", "g"),
  caffeine_mg_100ml: ingredient("caffeineMg100", "mg"),
  alcohol_pct: ingredient("alcoholPct", "%"),
  sweetener: { read: readYesNoCell },
};

// These are required, so that a misspelt header cannot silently drop a column.
const COLUMNS = ["id", "name_de", "name_en", "aliases", "category", ...Object.keys(VALUE_COLUMNS), "source"];

const OPTIONAL_COLUMNS = ["brands", "swaps", "vessel", "colour", "varies"];

const readChoice = (cells, column, choices, error) => {
  const choice = cells[column].toLowerCase();
  if (!choices.includes(choice)) {
    error(`${column} is ${quoted(cells[column])}, which is not known.`, `Use one of: ${choices.join(", ")}.`);
  }
  return choice;
};

const oneLine = (text) => text.replace(/\s+/g, " ").normalize();

const listIn = (cell) => [
  ...new Set(
    oneLine(cell)
      .split("|")
      .map((item) => item.trim())
      .filter(Boolean),
  ),
];

/** The fields of the optional columns. An empty cell gives no field, which keeps the content file small. */
const readOptionalCells = (cells, error) => {
  const fields = {};
  if (cells.brands) fields.brands = listIn(cells.brands);
  if (cells.swaps) fields.swapIds = listIn(cells.swaps);
  for (const [column, choices] of Object.entries({ vessel: VESSELS, colour: COLOURS })) {
    if (cells[column]) fields[column] = readChoice(cells, column, choices, error);
  }
  if (cells.varies) {
    const { value, error: code } = readYesNoCell(cells.varies);
    if (code) error(...cellProblem(code, "varies", cells.varies, {}));
    if (value) fields.varies = true;
  }
  return fields;
};

/** The drink in one row, or null once its faults are reported. */
const readRow = (cells, at) => {
  let isSound = true;
  const error = (cause, remedy) => {
    isSound = false;
    at.error(cause, remedy);
  };
  const valueOf = (column) => {
    const result = VALUE_COLUMNS[column].read(cells[column]);
    if (result.error) error(...cellProblem(result.error, column, cells[column], VALUE_COLUMNS[column]));
    return result.value;
  };

  const [de, en] = [oneLine(cells.name_de), oneLine(cells.name_en)];
  const drink = {
    id: cells.id,
    name: { de, en: en || de },
    aliases: listIn(cells.aliases),
    category: readChoice(cells, "category", CATEGORIES, error),
    servingMl: valueOf("serving_ml"),
    sugarG100: valueOf("sugar_g_100ml"),
    milkSugarG100: valueOf("milk_sugar_g_100ml"),
    caffeineMg100: valueOf("caffeine_mg_100ml"),
    alcoholPct: valueOf("alcohol_pct"),
    sweetener: valueOf("sweetener"),
    source: oneLine(cells.source),
    ...readOptionalCells(cells, error),
  };

  if (!ID.pattern.test(drink.id)) error(`id is ${quoted(drink.id)}, which is not a valid id.`, ID.remedy);
  if (drink.id.startsWith(CUSTOM_ID_PREFIX)) {
    error(
      `Ids that start with ${quoted(CUSTOM_ID_PREFIX)} belong to participants' own drinks.`,
      "Choose another id.",
    );
  }
  if (de === "") error("name_de is empty.", "Write the drink's German name.");
  if (en === "") at.warn("name_en is empty, so the German name is shown.", "Write the drink's English name.");
  for (const name of [de, en].filter(({ length }) => length > DRINK_NAME_MAX)) {
    error(`The name ${quoted(name)} is longer than ${DRINK_NAME_MAX} characters.`, "Shorten it.");
  }
  if (drink.milkSugarG100 > drink.sugarG100) {
    error(
      `Milk sugar (${drink.milkSugarG100} g) is more than all the sugar (${drink.sugarG100} g).`,
      "Count the milk's own sugar in sugar_g_100ml too.",
    );
  }
  if (drink.source === "") at.warn("source is empty.", "Name where the values come from.");
  return isSound ? drink : null;
};

/** `lines` has every id, also those of faulty rows, which are reported on their own. */
const checkSwaps = (drinks, lines, folder) => {
  const byId = new Map(drinks.map((drink) => [drink.id, drink]));
  for (const drink of drinks.filter(({ swapIds }) => swapIds)) {
    const at = folder.at(FILE, lines.get(drink.id));
    if (drink.swapIds.length > MAX_SWAPS) {
      at.warn(
        `swaps names more than ${MAX_SWAPS} drinks, and only that many are offered.`,
        "Remove the others.",
      );
    }
    for (const id of drink.swapIds) {
      if (!lines.has(id)) {
        at.error(
          `swaps names ${quoted(id)}, but no drink has that id.`,
          "Use ids from this file, with | between them.",
        );
      } else if (byId.has(id) && !isLighter(byId.get(id), drink)) {
        at.warn(
          `The swap ${quoted(id)} is no lighter than this drink, so it is not offered.`,
          "Name a green or yellow drink with less of some ingredient, and no more caffeine or free sugar.",
        );
      }
    }
  }
};

/** The faultless rows of the catalogue, in file order. */
export const readDrinks = (folder) => {
  const bytes = folder.bytes(FILE);
  if (bytes === null) return [];
  const { rows, error } = readTable(bytes, {
    required: COLUMNS,
    optional: OPTIONAL_COLUMNS,
    maxRows: DRINKS_MAX,
  });
  if (error) {
    folder.at(FILE, error.line).error(...tableProblem(error));
    return [];
  }
  if (rows.length === 0)
    folder.at(FILE).error("There is no drink below the header.", "Add a row for each drink.");

  const firstRows = new Map();
  const drinks = rows.flatMap(({ line, cells }) => {
    const at = folder.at(FILE, line);
    if (firstRows.has(cells.id)) {
      at.error(
        `The id ${quoted(cells.id)} is already used in row ${firstRows.get(cells.id)}.`,
        "Give this drink its own id, or remove one of the two rows.",
      );
    } else if (cells.id !== "") {
      firstRows.set(cells.id, line);
    }
    return readRow(cells, at) ?? [];
  });
  checkSwaps(drinks, firstRows, folder);
  return drinks;
};

export const drinksIn = (language, drinks) =>
  drinks.map((drink) => ({
    ...drink,
    name: drink.name[language],
    // Apps of release 1.0 search the aliases only, so the brands are among them too.
    aliases: aliasesIn(language, drink.name, [...drink.aliases, ...(drink.brands ?? [])]),
    isCustom: false,
    quality: qualityOf(drink),
  }));
