import { createSearch, wordsOf } from "../search.js";

const WORDS_BEFORE = 3;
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

const excerptAround = (word, body) => {
  const pieces = plainText(body).trim().split(/\s+/);
  const at = pieces.findIndex((piece) => wordsOf(piece).some((own) => own.startsWith(word)));
  if (at < 0) return null;
  const [from, to] = [Math.max(0, at - WORDS_BEFORE), at + 1 + WORDS_AFTER];
  return [from > 0 && "…", ...pieces.slice(from, to), to < pieces.length && "…"].filter(Boolean).join(" ");
};

/** Why a keyword was found, as { alias } or { excerpt }. Empty where its term shows that by itself. */
export const whyFound = ({ term, aliases = [], body }, query) => {
  const holds = (text, word) => wordsOf(text).some((own) => own.includes(word));
  const [word] = wordsOf(query)
    .filter((typed) => !holds(term, typed))
    .sort((a, b) => b.length - a.length);
  if (!word) return {};
  const alias = aliases.find((text) => holds(text, word));
  if (alias) return { alias };
  const excerpt = excerptAround(word, body);
  return excerpt ? { excerpt } : {};
};
