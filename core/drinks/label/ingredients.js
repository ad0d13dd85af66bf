import { mentions, spansOf, without, words } from "./patterns.js";
import {
  ADDED_SUGARS,
  ALCOHOL_SOURCES,
  CAFFEINE_SOURCES,
  CONCENTRATES,
  EVERYDAY,
  LOOK_ALIKES,
  MAY_HOLD,
  MIXING,
  SWEETENER_CLASSES,
  SWEETENERS,
  VAGUE_NAMES,
} from "./vocabulary.js";

const HEADING = /\b(?:zutaten(?:liste)?|ingredients)(?: ?:|(?= (?:wasser|water)\b))(?! ?(?:siehe|see)\b)/;
const BASE = words(
  "[a-z]*(?:wasser|saft|milch|mark|puree|tee|kaffee)|water|juice|milk|tea|coffee|joghurt|yogh?urt",
);
const END_OF_LIST =
  /(?<!\b(?:[a-z]|nat|mind|min|ca|konz))\.(?!\d)|\b(?:nahrwert|nutrition|(?:je|pro|per) 100)/;
const BREAKS_OFF = /…|\.{3}(?!\.| ?[<\d])|\b(?:usw|etc|u\. ?a)\b|(?:[,:(-]|\b(?:und|and)) ?$/;
const IS_NO_ITEM = /^ ?(?:mit|ohne|with|no|without)\b|\d (?:g|kcal|kj)\b|#/;
const KNOWN = [
  EVERYDAY,
  SWEETENERS,
  SWEETENER_CLASSES,
  ADDED_SUGARS,
  CAFFEINE_SOURCES,
  ALCOHOL_SOURCES,
  MAY_HOLD.caffeineMg100,
  MAY_HOLD.alcoholPct,
];

/** True if every word of four letters or more is, or holds, a name that the reader knows. */
export const isAllKnown = (text) => {
  const names = KNOWN.flatMap((pattern) => spansOf(text, pattern));
  return !/(?<![a-z#])[a-z]{4,}(?![a-z#])/.test(without(text, names));
};

/**
 * True for a list with a liquid in it that does not break off, and of which every word is known.
 * Without the heading "ingredients", a list needs two items.
 */
export const hasKnownList = (plain) => {
  const [before, ...headed] = plain.split(HEADING);
  const list = (headed.length > 0 ? headed : [before]).map((text) => text.split(END_OF_LIST)[0]).join();
  const items = list.split(/[,;](?!\d)/).filter((item) => !IS_NO_ITEM.test(item));
  const isList = headed.length > 0 || items.length >= 2;
  return isList && mentions(list, BASE) && isAllKnown(list) && !BREAKS_OFF.test(plain);
};

/** True for a syrup or powder, by its name or its instructions. Its figures may not be those of the drink. */
export const isToBeMixed = (lines) => {
  const [title] = lines.split(/,|\b(?:zutaten|ingredients|aus|from|mit|with)\b/);
  return mentions(title, CONCENTRATES) || mentions(lines, MIXING);
};

/** True when the label names something that can bring the ingredient along, such as juice, cocoa or malt. */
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
