import { roundKeepingClass } from "@drinking-habit/core/drinks/quality";

const UNITS = { sugarG100: "g", caffeineMg100: "mg", alcoholPct: "% vol" };

/** The figure of a portion that belongs to each measured ingredient. */
export const PORTION_OF = { sugarG100: "sugarG", caffeineMg100: "caffeineMg", alcoholPct: "alcoholG" };

/** An ingredient per 100 ml, as a label would print it. */
export const ingredientText = ({ t, format }, drink, ingredient) =>
  ingredient === "sweetener"
    ? t.common[drink.sweetener ? "yes" : "no"]
    : `${format.number(roundKeepingClass(drink[ingredient]), 2)}\u00a0${UNITS[ingredient]}`;
