import { fold } from "../../search.js";
import { joinedKeyWord, respell } from "./spelling.js";

const LETTER = "[\\u0300-\\u036fA-Za-zÀ-ÖØ-öø-ÿẞ]";
const HYPHENATION = "(?:\\u00ad|-[ \\t]?\\r?\\n[ \\t]{0,8}(?!(?:und|oder|and|or)\\b)(?=[a-zäöü]))";
const DIGIT = "(?:\\d|O(?![a-z]{3}))";
// Words and numbers are cut at a fixed length, so no pattern that runs over them can take quadratic time.
const WORD = `${LETTER}(?:${LETTER}|${HYPHENATION}|[0135](?=${LETTER})){0,47}`;
const NUMBER = `\\d\\d?, \\d(?= ?g\\b)|(?:\\d|O(?=[.,]\\d| ?g\\b))(?:[.,]?${DIGIT}){0,11}`;
const TOKEN = new RegExp(`(${NUMBER})|(m[1I]\\b)|(${WORD})|([\\s_*|•·"„“”]+)|[^]`, "g");

const LETTER_FOR_DIGIT = { 0: "o", 1: "l", 3: "e", 5: "s" };

const foldWord = (word) =>
  fold(word)
    .replace(/\d/g, (digit) => LETTER_FOR_DIGIT[digit])
    .replace(/[^a-z]/g, "");

const plainToken = ([token, number, misreadMl, word, gap]) => {
  if (number) return number.replace(/O/g, "0").replace(" ", "");
  if (misreadMl) return "ml";
  if (word) return respell(foldWord(word));
  if (gap) return /[\n•]/.test(gap) ? "\n" : " ";
  return token.replace(/[‐‑–—]/, "-").replace("≤", "<");
};

const isSpelled = (token) => token !== undefined && /^[a-z\d]/.test(token.plain);

/** Index of the word before a trailing " ", "-" or " - ", where a line break may have split one word. */
const wordBeforeBreak = (tokens) => {
  let at = tokens.length - 1;
  while (at > 0 && at > tokens.length - 4 && /^[\s-]$/.test(tokens[at].plain)) at -= 1;
  return at;
};

const tokensOf = (text) => {
  const tokens = [];
  for (const match of text.matchAll(TOKEN)) {
    const token = { plain: plainToken(match), from: match.index, to: match.index + match[0].length };
    const before = wordBeforeBreak(tokens);
    const joined = before >= 0 && token.plain.length > 1 && joinedKeyWord(tokens[before].plain, token.plain);
    if (joined) {
      const [first] = tokens.splice(before);
      tokens.push({ ...token, plain: joined, from: first.from });
      continue;
    }
    if (isSpelled(token) && isSpelled(tokens[tokens.length - 1])) {
      tokens.push({ plain: " ", from: token.from, to: token.from });
    }
    tokens.push(token);
  }
  return tokens;
};

/**
 * Turns a label into the one spelling that the rules are written for: lower case, "a" for "ä" and "ae",
 * single spaces or line breaks, numbers apart from their units, slips repaired.
 * `quote` gives the label's own words for a span of that plain text.
 */
export const plainLabel = (text) => {
  const tokens = tokensOf(text);
  const tokenAt = tokens.flatMap((token) => Array(token.plain.length).fill(token));
  return {
    lines: tokens.map((token) => token.plain).join(""),
    quote: ({ start, end }) => {
      const [{ from }, { to }] = [tokenAt[start], tokenAt[end - 1]];
      // Takes in the bracket that closes "Koffein (0,03 %)".
      return text.slice(from, text[to] === ")" && /\([^)]*$/.test(text.slice(from, to)) ? to + 1 : to).trim();
    },
  };
};
