import { INGREDIENTS } from "../../drinks/quality.js";
import { MINUTE_MS } from "./timeCells.js";

const MULTIPLIERS = [0x9e3779b1, 0x85ebca77, 0xc2b2ae3d, 0x27d4eb2f];
// UUID version 8 is set aside for ids of one's own making; logged entries have random ones, version 4.
const DERIVED_VERSION = "8";

const hashOf = (text, multiplier) => {
  let hash = multiplier;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0).toString(16).padStart(8, "0");
};

/** Shows accidental damage. Backups carry it, so the calculation must never change. */
export const checksumOf = (text) => hashOf(text, MULTIPLIERS[0]);

/** The same UUID for the same text. Restored entries keep it, so the calculation must never change. */
export const derivedId = (text) => {
  const [a, b, c, d] = MULTIPLIERS.map((multiplier) => hashOf(text, multiplier));
  return `${a}-${b.slice(0, 4)}-${DERIVED_VERSION}${b.slice(5)}-8${c.slice(1, 4)}-${c.slice(4)}${d}`;
};

export const isDerivedId = (id) => id[13] === "-" && id[14] === DERIVED_VERSION;

// Other programs swap spaces for non-breaking ones, and split an umlaut into letter and dots.
const plain = (name) => name.normalize("NFC").replace(/\s+/g, " ");

/** What tells entries apart in a file without ids. It leaves out decimals, which spreadsheets round. */
export const entryKeyOf = ({ takenAt, amountMl, name }) =>
  `${Math.floor(takenAt / MINUTE_MS)} ${amountMl} ${plain(name)}`;

/** What tells drinks apart in a file without ids. */
export const drinkKeyOf = (drink) =>
  `${INGREDIENTS.map((ingredient) => drink[ingredient]).join(" ")} ${plain(drink.name)}`;
