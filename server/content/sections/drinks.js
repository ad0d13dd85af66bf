import { CATEGORIES } from "../../../core/drinks/categories.js";
import { CUSTOM_ID_PREFIX } from "../../../core/drinks/customDrink.js";
import { readDecimalCell, readMillilitresCell, readYesNoCell } from "../../../core/csv/cells.js";
import { readTable } from "../../../core/csv/readTable.js";
import { AMOUNT_ML, DRINK_NAME_MAX } from "../../../core/limits.js";
import { INGREDIENT_MAX, qualityOf } from "../../../core/drinks/quality.js";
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

// All are required, so that a misspelt header cannot silently drop a column.
const COLUMNS = ["id", "name_de", "name_en", "aliases", "category", ...Object.keys(VALUE_COLUMNS), "source"];

const oneLine = (text) => text.replace(/\s+/g, " ").normalize();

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
    aliases: oneLine(cells.aliases)
      .split("|")
      .map((alias) => alias.trim())
      .filter(Boolean),
    category: cells.category.toLowerCase(),
    servingMl: valueOf("serving_ml"),
    sugarG100: valueOf("sugar_g_100ml"),
    milkSugarG100: valueOf("milk_sugar_g_100ml"),
    caffeineMg100: valueOf("caffeine_mg_100ml"),
    alcoholPct: valueOf("alcohol_pct"),
    sweetener: valueOf("sweetener"),
    source: oneLine(cells.source),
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
  if (!CATEGORIES.includes(drink.category)) {
    error(
      `category is ${quoted(cells.category)}, which is not known.`,
      `Use one of: ${CATEGORIES.join(", ")}.`,
    );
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

/** The faultless rows of the catalogue, in file order. */
export const readDrinks = (folder) => {
  const bytes = folder.bytes(FILE);
  if (bytes === null) return [];
  const { rows, error } = readTable(bytes, { required: COLUMNS, maxRows: DRINKS_MAX });
  if (error) {
    folder.at(FILE, error.line).error(...tableProblem(error));
    return [];
  }
  if (rows.length === 0)
    folder.at(FILE).error("There is no drink below the header.", "Add a row for each drink.");

  const firstRows = new Map();
  return rows.flatMap(({ line, cells }) => {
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
};

export const drinksIn = (language, drinks) =>
  drinks.map((drink) => ({
    ...drink,
    name: drink.name[language],
    aliases: aliasesIn(language, drink.name, drink.aliases),
    isCustom: false,
    quality: qualityOf(drink),
  }));
