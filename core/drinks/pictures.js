import { likelyCategory } from "./categories.js";

/** What each vessel holds when it is drawn full. */
const CAPACITY_ML = {
  glass: 400,
  tall: 500,
  mug: 400,
  cup: 300,
  espresso: 80,
  bottle: 750,
  can: 500,
  beer: 500,
  wine: 300,
  flute: 200,
  shot: 40,
  cocktail: 300,
};

export const VESSELS = Object.keys(CAPACITY_ML);

export const COLOURS = [
  "water",
  "lemon",
  "yellow",
  "gold",
  "orange",
  "amber",
  "pink",
  "red",
  "purple",
  "green",
  "brown",
  "dark",
  "latte",
  "white",
];

const BY_CATEGORY = {
  water: { vessel: "glass", colour: "water" },
  tea: { vessel: "mug", colour: "amber" },
  coffee: { vessel: "cup", colour: "brown" },
  spritzer: { vessel: "tall", colour: "yellow" },
  juice: { vessel: "glass", colour: "orange" },
  soft: { vessel: "bottle", colour: "orange" },
  energy: { vessel: "can", colour: "yellow" },
  milk: { vessel: "glass", colour: "white" },
  plant: { vessel: "glass", colour: "white" },
  beer: { vessel: "beer", colour: "gold" },
  wine: { vessel: "wine", colour: "red" },
  spirits: { vessel: "shot", colour: "amber" },
};

/** A drink's own vessel and colour, else its category's. Names that only a later version knows count as unset. */
export const pictureOf = (drink) => {
  const usual = BY_CATEGORY[drink.category] ?? BY_CATEGORY[likelyCategory(drink)];
  return {
    vessel: VESSELS.includes(drink.vessel) ? drink.vessel : usual.vessel,
    colour: COLOURS.includes(drink.colour) ? drink.colour : usual.colour,
  };
};

/** How full an amount makes the drink's vessel, from 0 to 1. */
export const fillOf = (drink, amountMl) =>
  amountMl > 0 ? Math.min(1, amountMl / CAPACITY_ML[pictureOf(drink).vessel]) : 0;
