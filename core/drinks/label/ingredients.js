import { mentions, spansOf, without, words } from "./patterns.js";
import {
  ADDED_SUGARS,
  ALCOHOL_SOURCES,
  CAFFEINE_SOURCES,
  LOOK_ALIKES,
  MAY_HOLD,
  SWEETENER_CLASSES,
  SWEETENERS,
  VAGUE_NAMES,
} from "./vocabulary.js";

const HEADING =
  /\b(?:zutaten(?:liste)?|ingredients)(?: ?:|(?= (?:wasser|water)\b))[^a-z]{0,12}(?!siehe\b|see\b)[a-z]{3}/;
const BASE = words("[a-z]*(?:wasser|saft|milch|mark|puree)|water|juice|milk|joghurt|yogh?urt");
const USUAL = words(
  "[a-z]*(?:zucker|sirup|saure|aroma|aromen|extrakt|konzentrat|malz|salz|bohnen|hafer)|vitamin|hopfen",
  "sugar|syrup|acid|flavou?r(?:ing)?s?|extract|concentrate|malt|barley|hops|salt|oats|carbon dioxide",
);
const NOT_AN_ITEM = /^ ?(?:mit|ohne|with|no|without)\b|\d (?:g|kcal|kj)\b|#/;

/** True under an "ingredients" heading, or when a liquid and another usual ingredient are listed with commas. */
export const hasIngredientList = (plain) => {
  if (HEADING.test(plain)) return true;
  const items = plain.split(/[,;](?!\d)/).filter((item) => !NOT_AN_ITEM.test(item));
  const known = items.filter((item) => mentions(item, BASE) || mentions(item, USUAL));
  return known.length >= 2 && known.some((item) => mentions(item, BASE));
};

/** True when the list names something that can bring caffeine or alcohol along, such as cocoa or malt. */
export const mayHold = (plain, field) =>
  mentions(without(plain, spansOf(plain, LOOK_ALIKES)), MAY_HOLD[field]);

const named = (plain, kind, pattern) => spansOf(plain, pattern).map((span) => ({ ...span, kind }));

/** The sweeteners, added sugars and sources of caffeine and alcohol that the text names, as { kind, start, end }. */
export const findIngredients = (plain) => {
  const names = without(plain, [...spansOf(plain, LOOK_ALIKES), ...spansOf(plain, VAGUE_NAMES)]);
  const sweeteners = named(names, "sweetener", SWEETENERS);
  // "Birkenzucker" and "sugar alcohol" are sweeteners, and neither sugar nor alcohol.
  const rest = without(names, sweeteners);
  return [
    // The bare word "Süßungsmittel" adds nothing once a sweetener is known by name.
    ...(sweeteners.length > 0 ? sweeteners : named(names, "sweetener", SWEETENER_CLASSES)),
    ...named(rest, "addedSugar", ADDED_SUGARS),
    ...named(rest, "caffeineSource", CAFFEINE_SOURCES),
    ...named(rest, "alcoholSource", ALCOHOL_SOURCES),
  ];
};
