import { createSearch, fold, wordsOf } from "../search.js";

// Enough to keep a "not" that stands before the word.
const WORDS_BEFORE = 6;
const WORDS_AFTER = 4;

const plainText = (markdown) => markdown.replace(/\]\([^)]*\)|[*_`#>[]/g, "");

/** `search(query)` gives the keywords that match by term or alias, then by text. Its first call builds the index. */
export const createGlossarySearch = (keywords) => {
  let search;
  return (query) => {
    search ??= createSearch(
      keywords,
      ({ term }) => term,
      ({ body }) => plainText(body),
    );
    return search(query);
  };
};

/** The part of a sentence around the first word that starts like this one, or null. */
const excerptAround = (word, body) => {
  const hasWord = (text) => wordsOf(text).some((own) => own.startsWith(word));
  const sentence = plainText(body)
    .split(/[.!?]\s|\n/)
    .find(hasWord);
  if (!sentence) return null;
  const pieces = sentence.trim().replace(/\.$/, "").split(/\s+/);
  const at = pieces.findIndex(hasWord);
  const [from, to] = [Math.max(0, at - WORDS_BEFORE), at + 1 + WORDS_AFTER];
  return [from > 0 && "…", ...pieces.slice(from, to), to < pieces.length && "…"].filter(Boolean).join(" ");
};

/** Why a keyword was found, as { alias } or { excerpt }. Empty where its term shows that by itself. */
export const whyFound = ({ term, aliases = [], body }, query) => {
  const holds = (text, word) => fold(text).includes(word);
  const [word] = wordsOf(query)
    .filter((typed) => !holds(term, typed))
    .sort((a, b) => b.length - a.length);
  if (!word) return {};
  const alias = aliases.find((text) => holds(text, word));
  if (alias) return { alias };
  const excerpt = excerptAround(word, body);
  return excerpt ? { excerpt } : {};
};
