import uFuzzy from "@leeoniya/ufuzzy";

/** Lower case without accents; "ä", "ae" and "a" all become "a", so every spelling finds the others. */
export const fold = (text) =>
  text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/ß/g, "ss")
    .replace(/([aou])e/g, "$1");

// A number such as "1,5" or "1:3" is one word.
const WORD = /\d+(?:[.,:]\d+)?|[^\d\s|,.;:!?()[\]"„“”/+&%–-]+/g;

export const wordsOf = (text) =>
  fold(text)
    .replace(/['’´`]/g, "")
    .match(WORD) ?? [];

const TYPO_IN_WORDS_OF = { min: 4, max: 30 };
const FIRST_LETTER_TYPO_FROM = 6;

const oneTypo = new uFuzzy({
  intraMode: 1,
  interLft: 2,
  interRgt: 2,
  intraRules: ({ length }) => ({
    intraSlice: [length < FIRST_LETTER_TYPO_FROM ? 1 : 0, Infinity],
    intraIns: 1,
    intraSub: 1,
    intraTrn: 1,
    intraDel: 1,
  }),
});

/** Those of `words` that are one typing error away: a letter wrong, missing, added, or two swapped. */
export const correctionsOf = (word, words) =>
  word.length >= TYPO_IN_WORDS_OF.min && word.length <= TYPO_IN_WORDS_OF.max && /^[a-z]+$/.test(word)
    ? oneTypo.filter(words, word).map((position) => words[position])
    : [];

// Spaces around every word make "whole word" and "word start" plain substring tests.
const spaced = (text) => ` ${wordsOf(text).join(" ")} `;

const WORD_START = 4;

const wordScore = (text, word) => {
  if (!text.includes(word)) return 0;
  if (text.includes(` ${word} `)) return 6;
  return text.includes(` ${word}`) ? WORD_START : 2;
};

const EXACT_NAME_BONUS = 4;
const EXACT_ALIAS_BONUS = 2;
const BODY_SCORE = 0.1;
const TITLE_BONUS = 1000;
// Fewer letters start a word in nearly every text.
const BODY_FROM_LETTERS = 3;

/** `spellings` has, for each typed word, the words that it may stand for. */
const scoreOf = ({ name, aliases, body }, spellings, readsBody) => {
  let score = 0;
  let isInTitle = true;
  for (const words of spellings) {
    // A match in the shown name beats the same kind of match in an alias.
    let best = 0;
    for (const word of words) best = Math.max(best, wordScore(name, word), wordScore(aliases, word) - 1);
    if (best === 0 && !(readsBody && words.some((word) => wordScore(body, word) >= WORD_START))) return 0;
    isInTitle &&= best > 0;
    score += Math.max(best, BODY_SCORE);
  }
  const phrase = ` ${spellings.map(([word]) => word).join(" ")} `;
  if (name === phrase) score += EXACT_NAME_BONUS;
  else if (aliases.includes(`|${phrase}|`)) score += EXACT_ALIAS_BONUS;
  return isInTitle ? score + TITLE_BONUS : score;
};

/**
 * Indexes items once and returns `search(query)`: every word must match, in any order; whole words and
 * word starts rank first, and equal matches keep the items' order. A word that is in no name or alias may
 * have one typing error. Matches that need the text of `bodyOf` come last. A blank query gives all items.
 */
export const createSearch = (items, nameOf, bodyOf = () => "") => {
  const index = items.map((item) => ({
    item,
    name: spaced(nameOf(item)),
    aliases: `|${(item.aliases ?? []).map(spaced).join("|")}|`,
    body: spaced(bodyOf(item)),
  }));
  const titleWords = [...new Set(index.flatMap(({ name, aliases }) => (name + aliases).split(/[ |]+/)))];

  const find = (spellings, readsBody) =>
    index
      .map((indexed, position) => ({
        item: indexed.item,
        position,
        score: scoreOf(indexed, spellings, readsBody),
      }))
      .filter(({ score }) => score > 0)
      .sort((a, b) => b.score - a.score || a.position - b.position)
      .map(({ item }) => item);

  const isKnown = (word) =>
    titleWords.some((known) => known.includes(word)) ||
    index.some(({ body }) => wordScore(body, word) >= WORD_START);

  return (query) => {
    const words = wordsOf(query);
    if (words.length === 0) return items;
    const spellings = words.map((word) => (isKnown(word) ? [word] : correctionsOf(word, titleWords)));
    return find(spellings, query.trim().length >= BODY_FROM_LETTERS);
  };
};
