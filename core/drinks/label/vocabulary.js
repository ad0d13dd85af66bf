import { anyOf, words } from "./patterns.js";

// All patterns are written for the spelling that plainLabel gives, in which every "ue" is "u" ("qulle").
// "[a-z]*" lets German compounds match.

export const CAFFEINE = "(?:[ck]offein|caffein)e?";
export const ALCOHOL = "al[ck]ohol";
// Scanners read "üß" as "uB", "iiB" or "uiB".
export const SWEETENER_CLASS = "(?:s[uio]{1,3}[sb]{1,3}(?:ungs?[ -]?mitteln?|s?toff(?:en?)?)|sweeteners?)";

export const SWEETENERS = words(
  "e[ -]?(?:42[01]|95[0-579]|96[0-24-9])(?: ?[a-d]\\b)?",
  "[a-z]*(?:a[cz]esulfam|aspartam|[cz]y[ck]lamat|sac?charin|su[ck]ralos|thaumatin|neotam|advantam)[a-z]*(?:[ -]k\\b)?",
  "(?:stevi(?:a|ol|osid)|rebaudiosid|neohesperidin|polygly[cz]it)[a-z]*(?:[ -](?:gly[ck]osid[a-z]*|dc))?",
  "(?:sorbit|mannit|maltit|la[ck]tit|xylit|erythrit)(?:ol)?(?:[ -]?s[iy]rup)?",
  "isomalt|birkenzucker|zuckeraustauschstoff[a-z]*|zuckeralkohol[a-z]*|mehrwertige alkohole?|polyol[es]?",
  "sugar alcohols?|monk ?fruit|phenylalaninqulle|source of phenylalanine",
);

export const SWEETENER_CLASSES = words(`(?:tafel)?${SWEETENER_CLASS}`);

export const ADDED_SUGARS = words(
  "(?:glu[ck]ose|fru[ck]tose)[ -]{0,3}(?:glu[ck]ose|fru[ck]tose)[ -]{0,3}s[iy]rup",
  "(?:(?:cane|brown|invert|raw|beet|coconut) )?sugar(?: syrup)?",
  "(?:(?:glucose|fructose|corn|agave|maple|rice|golden) )?syrup",
  "[a-z]*(?:zucker|sirup|dicksaft|honig)|kandis|(?:trauben|frucht|apfel)susse",
  "sac?charose|sucrose|dextrose|glu[ck]ose|fru[ck]tose|maltose|isomaltulose|isoglu[ck]ose",
  "honey|melasse|molasses|agave nectar",
);

const TRUE_TEA = "(?:schwarz|grun|weiss|mate|matcha|oolong|jasmin|assam|ceylon|darjeeling|sencha|chai)";
const PREPARED =
  "(?:[ -]?(?:e?xtrakte?|extracts?|aufguss|auszug|konzentrat|mischung|pulver|powder|blatter|leaves|infusion))?";

export const CAFFEINE_SOURCES = words(
  `[a-z]*${CAFFEINE}[a-z]*|caffeinated|th?eein|thein`,
  `(?:[a-z]*(?:kaffee|espresso|guarana|guayusa|matcha)[a-z]*|coffee|mokka|cascara)${PREPARED}`,
  `(?:${TRUE_TEA}(?:e[mnrs]?)?[ -]?|(?:black|green|white) )?(?:tees?|teas?)${PREPARED}`,
  `(?:yerba )?mate${PREPARED}|oolong|sencha|darjeeling|earl grey|camellia sinensis`,
  `[ck]ola[ -]?(?:nuss[a-z]*|nuts?)${PREPARED}`,
);

export const ALCOHOL_SOURCES = words(
  `(?:[a-z]*${ALCOHOL}|ethanol)(?:haltig[a-z]*|isch[a-z]*|ic)?`,
  "[a-z]*(?:bier|wein|likor|schnaps)|[a-z]*(?:wein|obst|korn)brand|pils(?:e?ner)?|sekt|prosecco|cidre|cider",
  "beer|ale|wine|liquur|brandy|rum|gin|[vw]odka|whiske?y|tequila|hopfen[a-z]*|hops|hop extract|kombucha",
);

const HERB = anyOf(
  "krauter|fruchte?|roo?ibos|ro[it]busch|(?:pfeffer)?minze?|kamillen?|fenchel|hagebutten?|hibiskus|ingwer",
  "melissen?|salbei|herbal|herb|fruit|redbush|(?:pepper|spear)?mint|ch?amomile|fennel|rosehip|hibiscus|ginger",
  "bluten|beeren|brennn?essel|zitronengras|lemongrass|lemon balm|elderflower|berry|nettle",
);

/** Phrases that hold the name of an ingredient and are none. */
export const LOOK_ALIKES = words(
  `[a-z]*${HERB}[ -]?(?:tee|tea)[a-z]*`,
  "(?:getreide|malz|dinkel|lupinen|zichorien)[ -]?kaffee[a-z]*|(?:grain|barley|chicory) coffee",
  "(?:kaffee|coffee)[ -]?(?:e?rsatz[a-z]*|sahne|weisser|substitute|creamer|whitener)",
  "zucker[ -]{0,3}(?:[ck]ou?leur|kulor|likor)|(?:ginger|root) (?:ale|beer)|ingwerbier|malzbier",
  "schwein|probier|(?:wine|cider) vinegar",
  "(?:weniger|wenig|less|low|reduced|low in) (?:zucker|sugars?)",
  "(?:von natur aus|naturally occurring|fruchteigene[mnr]?) (?:zucker|sugars?)",
  "(?:davon|of which)[ :-]{0,4}(?:zucker|sugars?)",
);

/** Names that leave open whether the ingredient itself is in the drink: a flavouring, a blend named after it. */
export const VAGUE_NAMES = words(
  "[a-z]*(?:kaffee|coffee|espresso|tee|tea|rum|whiske?y|wein|wine|honig|honey)[ -]?(?:aroma|geschmack|flavou?r)[a-z]*",
  "tee[ -]?aufguss(?= ?\\()|tea infusion(?= ?\\()",
);

/** With one of these on the label, "no source named" is too weak a ground for a zero. */
export const MAY_HOLD = {
  caffeineMg100: words(
    "[a-z]*(?:kakao|schoko|kaffee|espresso)[a-z]*|cocoa|cacao|chocolate|coffee|[ck]ola[a-z]*|[a-z]*tee(?:aufguss|extrakt)?|energy ?drink",
    "taurine?|kombucha|(?:tee|tea)[ -]?(?:aroma|geschmack|flavou?r|aufguss|infusion)[a-z]*",
  ),
  alcoholPct: words(
    "[a-z]*malz|malt|malted|[a-z]*hefe|yeast|gah?rung[a-z]*|vergoren[a-z]*|fermented|sul(?:f|ph)ite?s?",
    "[a-z]*destillat|distillate",
  ),
};
