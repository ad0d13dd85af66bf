// The German and English that the drink search knows. Spelling and endings do not matter here.
// Names of single drinks and brands belong in the catalogue.

const list = (text) => text.trim().split(/\s+/);

/** Kinds of drink. A compound is cut before them: "Apfel|saft|schorle". */
export const KINDS = list(`
  wasser water sprudel tee tea kaffee coffee espresso cappuccino latte saft juice nektar schorle smoothie
  limonade limo brause cola kola energy milch milk kakao schokolade shake joghurt bier pils weizen radler
  wein sekt likör schnaps punsch bowle brühe suppe
`);

/** Other words before which a compound is cut. */
export const COMPOUND_ENDS = list(`
  drink getränk geschmack sirup zucker honig shot mix tablette pulver blüte scheibe tasse glas flasche dose
`);

/** Each word on the right means what stands on the left. A minus means "without". */
export const SYNONYMS = {
  wasser: "water aqua h2o wassa",
  sprudel: "sparkling fizzy carbonated kohlensäure gas spritzig prickelnd blubber sprudelig",
  tee: "tea",
  kaffee: "coffee",
  saft: "juice",
  schorle: "spritzer gespritzt gspritzt",
  limo: "limonade lemonade fizzydrink",
  cola: "coke",
  milch: "milk dairy",
  kakao: "cocoa",
  schoko: "schokolade schoki chocolate choco choc",
  joghurt: "yoghurt yogurt jogurt",
  bier: "beer",
  weizen: "wheat",
  wein: "wine vino",
  likör: "liqueur",
  wodka: "vodka",
  whisky: "whiskey",
  energy: "energie",
  brühe: "broth bouillon",
  protein: "eiweiß",
  minze: "pfefferminze mint peppermint",
  kräuter: "herbal herb",
  ingwer: "ginger",
  gurke: "cucumber",
  karotte: "möhre carrot mohrrübe rüebli",
  gemüse: "vegetable veggie",
  hafer: "oat",
  soja: "soy soya",
  mandel: "almond mandeln",
  kokos: "coconut kokosnuss",
  vanille: "vanilla",
  haselnuss: "hazelnut",
  frucht: "fruit obst",
  apfel: "apple",
  orange: "apfelsine",
  zitrone: "lemon citrus zitrus citron",
  limette: "lime",
  kirsche: "cherry sauerkirsche",
  traube: "grape weintraube",
  pfirsich: "peach",
  banane: "banana",
  birne: "pear",
  ananas: "pineapple",
  maracuja: "passionsfrucht passionfruit",
  beere: "berry berries",
  erdbeere: "strawberry",
  himbeere: "raspberry",
  heidelbeere: "blaubeere blueberry",
  johannisbeere: "blackcurrant currant cassis ribisel",
  holunder: "holler elderflower elderberry",
  melone: "wassermelone watermelon",
  aprikose: "marille apricot",
  pflaume: "zwetschge plum prune",
  multivitamin: "multi",
  schwarz: "black",
  grün: "green",
  weiß: "white",
  rot: "red",
  dunkel: "dunkles dark",
  heiß: "hot",
  kalt: "cold",
  eis: "ice",
  doppelt: "double doppel",
  löslich: "instant",
  geschmack: "flavour flavor flavoured flavored aroma aromatisiert",
  mit: "with",
  und: "and oder or",
  ohne: "without no non kein nicht not",
  frei: "free",
  zucker: `sugar sugared gezuckert süß gesüßt sweet sweetened lieblich honig honey sirup syrup kandis agave
    agavendicksaft`,
  süßstoff:
    "sweetener süßungsmittel süßungsmitteln stevia saccharin sucralose aspartam xylit erythrit natreen",
  koffein: "caffeine teein koffeinhaltig",
  alkohol: "alcoholic alcohol",
  laktose: "lactose",
  zero: "max superzero cero null nullnull 0 00 0,0 0,00",
  light: "leicht lite diet diät zuckerarm kalorienarm zuckerreduziert dünn",
  "-zucker": "ungesüßt ungezuckert unsweetened sugarless zuckerlos kalorienfrei",
  "-koffein": "entkoffeiniert decaf decaffeinated decaffeinato",
  "-alkohol": "bleifrei alkfrei virgin entalkoholisiert nonalcoholic",
  "orange saft": "osaft",
  "selbst gemacht": "selbstgemacht hausgemacht homemade",
  "orange limo": "orangeade",
};

/** Any of them finds a drink that has "Frucht" in its name, unless one has the fruit itself. */
export const FRUITS = list(`
  apfel orange blutorange mandarine zitrone limette grapefruit kirsche traube pfirsich aprikose pflaume banane
  birne quitte ananas mango maracuja kiwi litschi guave papaya melone granatapfel drachenfrucht kaktusfeige
  feige beere erdbeere himbeere heidelbeere brombeere johannisbeere waldbeere waldfrucht cranberry holunder
  sanddorn aronia acai rhabarber exotic tropical
`);

/** With the fruits: in milk, coffee or bottled water they mean sugar. */
export const FLAVOURS = list(`vanille karamell schoko haselnuss pistazie waldmeister pumpkin toffee`);

/** They weigh little: "white mocha" is a mocha. */
export const COLOUR_WORDS = list(`schwarz weiß rot grün gelb blau blue gold pink`);

/** What goes into a drink in place of milk. */
export const PLANT_MILKS = list(`hafer soja mandel kokos`);

/** They tell drinks apart where a name has them ("Iced Latte"), and spoil no other match. */
export const INCIDENTAL = list(`
  heiß warm lauwarm kalt eiskalt kühl gekühlt chilled eis iced eiswürfel eiswürfeln rocks doppelt single shot
  frisch fresh freshly gepresst frischgepresst squeezed selbst gemacht bio
  organic natur naturtrüb trüb cloudy direkt pur pure neat plain normal regular classic klassisch original
  premium extra stark strong schwach weak mild herb trocken dry skinny vegan laktose fett fat zimt cinnamon
  scheibe slice geschmack blüte fass gezapft draft draught beutel fruchtfleisch pulp viel nitro
`);

/** They say nothing about the drink. */
export const FILLERS = list(`
  mit und ohne ein eine ne nen der die das dem den mein etwas bisschen noch vom von aus im in am zum zur auf
  nach für ich habe hab getrunken a an the my some of from on to go togo for i had drink getränk ml l stück
  löffel teelöffel tl würfel spoon dash morgen morning guten frühstück breakfast mittag nachmittag abend
  feierabend pause büro office kantine bäcker lieblings lecker oma er ca circa etwa ungefähr about approx
`);
