import { quoted } from "../problems.js";
import { isBlank } from "./fields.js";

// These checks read the values as written, so an entry with another fault is still checked and still counts.

/** Reports each place whose key an earlier one has, and returns all the keys. */
export const checkUnique = (places, what, keyOf = (place) => place.text) => {
  const firsts = new Map();
  for (const place of places) {
    const key = keyOf(place);
    if (key === "") continue;
    if (firsts.has(key)) {
      place.error(
        `The ${what} ${quoted(key)} is already used in line ${firsts.get(key).line}.`,
        `Give this entry its own ${what}, or remove one of the two.`,
      );
    } else {
      firsts.set(key, place);
    }
  }
  return new Set(firsts.keys());
};

export const checkIds = (entries) =>
  checkUnique(
    entries.map((entry) => entry.at("id")),
    "id",
  );

/** `ids` is null when the file that holds them is unreadable, which is reported there. */
export const checkReference = (place, ids, { what, where }) => {
  if (ids === null || isBlank(place.text) || ids.has(place.text)) return;
  place.error(
    `There is no ${what} with the id ${quoted(place.text)}.`,
    `Use an id from ${where}, or add it there.`,
  );
};
