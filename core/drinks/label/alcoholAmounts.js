import { readDecimal } from "../../numbers.js";
import { INGREDIENT_MAX } from "../quality.js";
import { ABOUT, anyOf, mentions, NUMBER, spansOf } from "./patterns.js";
import { ALCOHOL, ALCOHOL_SOURCES } from "./vocabulary.js";

const AMOUNT = `${ABOUT}(?<![\\d.,])${NUMBER} ?`;
const NAME = `\\b(?:${ALCOHOL}(?:[ -]?gehalt| content| by volume)?|al[ck]|abv)\\b`;
const BY_VOLUME = "(?:% ?(?:by )?vol(?:ume)?\\b|vol[ .-]{0,3}%|volumenprozent)";

const STRENGTH = new RegExp(
  anyOf(
    `${NAME}[ .:(]{0,3}${AMOUNT}(?:${BY_VOLUME}|%)`,
    `${AMOUNT}${BY_VOLUME}`,
    `${AMOUNT}% ?${NAME}(?![ -]?(?:frei|free))`,
  ),
  "g",
);

/** Beer and wine without any alcohol carry a bare "0,0 %". */
const ZERO_STRENGTH =
  /(?<![\d.,]|(?:fett|fat|zucker|sugar|g)[ :(]{1,2})0[.,]0 ?%(?! ?(?:fett|fat|zucker|sugar))/g;

/** In "Wasser, Rum (40 % vol), Zucker" the strength is the rum's and not the drink's. */
const belongsToIngredient = (plain, { start, end }) =>
  /[,:(][^,:(]*\( ?$/.test(plain.slice(Math.max(0, start - 40), start)) ||
  (plain[start - 1] === "(" && /^\.?\)[^a-z]{0,8},/.test(plain.slice(end, end + 12)));

/** Stated strengths in % vol, as { kind, start, end, value }; the value is undefined where it is not the drink's. */
export const findAlcoholAmounts = (plain) => {
  const stated = spansOf(plain, STRENGTH);
  const aboutAlcohol = mentions(plain, ALCOHOL_SOURCES) || mentions(plain, new RegExp(ALCOHOL));
  const spans = stated.length === 0 && aboutAlcohol ? spansOf(plain, ZERO_STRENGTH) : stated;
  return spans.map((span) => {
    const { value } = readDecimal(new RegExp(NUMBER).exec(span.text)[0], { max: INGREDIENT_MAX.alcoholPct });
    const ofIngredient = value > 0.5 && belongsToIngredient(plain, span);
    return { ...span, kind: "alcoholAmount", value: ofIngredient ? undefined : value };
  });
};
