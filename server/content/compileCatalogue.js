import { LANGUAGES } from "./languages.js";
import { errorsOf } from "./problems.js";
import { openFolder } from "./reading/folder.js";
import { drinksIn, readDrinks } from "./sections/drinks.js";

/** Reads drinks.csv alone. `catalogue` is { de: [drinks], en: [drinks] }, or null if any problem is an error. */
export const compileCatalogue = (contentDir) => {
  const folder = openFolder(contentDir);
  const drinks = readDrinks(folder);
  const problems = folder.problems();
  if (errorsOf(problems).length > 0) return { catalogue: null, problems };
  const catalogue = Object.fromEntries(LANGUAGES.map((language) => [language, drinksIn(language, drinks)]));
  return { catalogue, problems };
};
