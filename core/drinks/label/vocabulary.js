import { anyOf, words } from "./patterns.js";

// All patterns are written for the spelling that plainLabel gives, in which every "ue" is "u" ("qulle").
// "[a-z]*" lets German compounds match.

export const CAFFEINE = "(?:[ck]offein|caffein)e?";
export const ALCOHOL = "al[ck]ohol";
// Scanners read "üß" as "uB", "iiB" or "uiB".
export const SWEETENER_CLASS = "(?:s[uio]{1,3}[sb]{1,3}(?:ungs?[ -]?mitteln?|s?toff(?:en?)?)|sweeteners?)";

export const SWEETENERS = words(
  "(?:e|ins)[ .-]{0,2}(?:42[01]|95[0-579]|96[0-24-9])(?: ?[a-d]\\b)?",
  "[a-z]*(?:a[cz]esulfam|aspartam|[cz]y[ck]lamat|sac?charin|su[ck]ralos|thaumatin|neotam|advantam)[a-z]*(?:[ -]k\\b)?",
  "(?:stevi(?:a|ol|osid)|rebaudiosid|neohesperidin|polygly[cz]it)[a-z]*(?:[ -](?:gly[ck]osid[a-z]*|dc))?",
  "(?:sorbit|glu[cz]it|mannit|maltit|la[ck]tit|xylit|erythrit)(?:ol)?(?:[ -]?s[iy]rup)?",
  "[cz]y[ck]l(?:ohexyl|ohexan)?(?:sulf)?am(?:insaure|idsaure|ic acid)|[a-z]*cyclohexylsulfamate?|nhdc|ace[ -]k",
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
  `(?:yerba )?mate${PREPARED}|oolong|sencha|darjeeling|chai|earl grey|camellia sinensis`,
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

const FRUIT = anyOf(
  "frucht|obst|apfel|birne|orange|traube|beere|kirsch|mango|banane|ananas|pfirsich|dattel|karotte|\\bbee?te|gemuse|pflaum|aprikos|melon|tomate|kokos",
  "fruit|apple|pear|grape|berr|cherr|banana|peach|carrot|tomato|coconut",
);
const CAFFEINE_FREE_PLANT = anyOf(
  HERB,
  FRUIT,
  "[cz]itr[ou]|limon|limette|mandarin|nelke|lemon|lime|vanill|malz|malt|hop|holunder|rosmarin|gewurz|stevia|saflor|ginseng",
);
const EXTRACT = "(?:extra[ck]t|auszug|aufguss|infusion|blatter|leaves)";

/** With one of these on the label, neither "no source named" nor "ohne Zucker" is ground enough for a zero. */
export const MAY_HOLD = {
  sugarG100: words(
    `[a-z]*${anyOf(FRUIT, "saft|milch|molke|joghurt|hafer|dinkel|soja|malz|nektar|schorle")}(?![a-z]*[ -]?(?:aroma|saure|tee|tea|geschmack|flavou?r))[a-z]*`,
    "(?!mineral|qull|trink|tafel|soda|sprudel)[a-z]+wasser",
    "reis[a-z]*|[a-z]*(?:mark|puree|most)|smoothie|kefir|latte|cappuccino|juices?|milk|whey|oats?|rice|soya?|malt",
  ),
  caffeineMg100: words(
    "[a-z]*(?:kakao|schoko|kaffee|espresso)[a-z]*|cocoa|cacao|choc[a-z]*|coffee|[ck]ola[a-z]*|[a-z]*tee|spezi",
    "caff?e|arabica|robusta|yerba|cappuccino|latte|macchiato|mocc?h?a|frappe|brew|energy[ -]?(?:drink|shot)|booster|taurine?|kombucha",
    "mate[a-z]+|yaupon|ilex|pu[ -]?erh|[a-z]+cha|phosphorsaure|phosphoric|e ?338",
    "(?:tee|tea)[ -]?(?:aroma|geschmack|flavou?r|getrank)[a-z]*",
    // Many plants hold caffeine, so an extract counts unless its plant is known to have none.
    `[a-z]*(?=${EXTRACT})(?<!${CAFFEINE_FREE_PLANT}[a-z]{0,12}[ -]{0,3})${EXTRACT}[a-z]*`,
  ),
  alcoholPct: words(
    "[a-z]*(?:malz|hefe|most|bowle|punsch|geist|brand|bock)|malt|malted|yeast|sul(?:f|ph)ite?s?|vol|proof",
    "[a-z]*(?:gah?rung|ge?goren|vergoren|ferment|d[ei]still|gebraut|schwefeldioxid|disulfit|spirituos)[a-z]*",
    "met|mead|hard|spiked|radler|shandy|stout|porter|federweisser|sauser|sturm|secco|champagne?r?|cava|sake|soju",
    "sangria|hugo|spritz|cocktail|aperitif|aperitivo|longdrink|alcopop|grog|sherry|port|wermut|vermouth|perry",
    "amaretto|cognac|grappa|ouzo|korn|kirschwasser|limoncello|mojito|k[vw]ass?|[a-z]*kefir|ab 1[68]",
  ),
  sweetener: words("zero|light|diet|diat|kalorien(?:arm|frei|reduziert)[a-z]*"),
};

/** Parts of the names of everyday ingredients. A list rules something out only if each of its words is known. */
export const EVERYDAY = new RegExp(
  anyOf(
    CAFFEINE_FREE_PLANT,
    "wasser|saft|milch|molke|joghurt|sahne|rahm|kase|mark\\b|puree|konzentr|salz|sole|ol\\b|starke|alge",
    "hafer|dinkel|gerste|weizen|reis|soja|mandel|nuss|cashew|erbse|gurke|rhabarber|zimt|kurkuma",
    "saur|arom|farb|stabilis|verdick|emulg|konservier|antioxid|regulator|vitamin|protein|eiweiss|fett|kultur",
    "water|juice|milk|whey|yogh?urt|cream|concentrate|salt|oil|starch|oat|barley|rice|soy|almond|cinnamon",
    "acid|flavo|colo|stabiliz|thicken|emulsif|preservat|carbon|gum",
    "pe[ck]tin|gellan|carrag|kernmehl|xanthan|le[cz]ithin|[ck]arotin|[ck]aramel|la[ck]tase|inulin|[cq][hu]inin",
    "[ck]al[cz]ium|natrium|kalium|magnesium|sodium|potassium|phosphat|citrat|zin[ck]|inosit|glucuronola",
    "niacin|thiamin|biotin|panth?oth?en|riboflavin|\\b[be] ?\\d|isiert|erhitzt|haltbar|traditionell",
    "natur|frisch|mild|\\bbio|logisch|kontroll|anbau|landwirt|hergestellt|langer|nicht|mind|ander|enthalt",
    "entrahmt|modifiz|gepresst|europ|rot|schwarz|weiss|grun|voll|bourbon|pflanz|gehalt|anteil|mittel|extra[ck]t",
    "organic|filter|spring|mineral|sparkling|skim|whole|from|with|other|seed|sunflower|(?:citr|mal|ascorb|lact)ic",
    "zucker|ammon|phenylalanin|getrank|beta|gly[ck]osid|lithothamn|calcareum|gebruht|zertifiz|in[ck]lu|contain|dioxid",
    "sorbat|benzoat|chlorid|maracuja|acerola|litschi|sanddorn|guave|papaya|kiwi|quitte",
  ),
  "g",
);

export const CONCENTRATES = words(
  "[a-z]*(?:sirup|konzentrat|pulver|granulat|tabletten?)|instant[a-z]*|syrup|concentrate|powder|squash|cordial",
);

export const MIXING = words(
  "[a-z]*(?:verdunn|dilut|dissolv|mischungsverh|mischverh)[a-z]*|zubereit[a-z]*|prepared|ergibt|ergeben|makes \\d+|1 ?[:+] ?\\d\\d?",
  "(?:auf|an|ein|ver|uber)(?:losen|fullen|giessen|ruhren)|mischen|mix with|teile?n? wasser|parts? water",
);
