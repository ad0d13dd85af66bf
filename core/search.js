/** Lower case without accents; "ä", "ae" and "a" all become "a", so every spelling finds the others. */
export const fold = (text) =>
  text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/ß/g, "ss")
    .replace(/([aou])e/g, "$1");

const SEPARATORS = /[\s|,.;:!?()[\]"'„“”/+&%–-]+/;

// Spaces around every word make "whole word" and "word start" plain substring tests.
const spaced = (text) => ` ${fold(text).split(SEPARATORS).filter(Boolean).join(" ")} `;

const wordScore = (text, word) => {
  if (!text.includes(word)) return 0;
  if (text.includes(` ${word} `)) return 6;
  return text.includes(` ${word}`) ? 4 : 2;
};

const EXACT_NAME_BONUS = 4;
const EXACT_ALIAS_BONUS = 2;

const scoreOf = ({ name, aliases }, words, phrase) => {
  let score = 0;
  for (const word of words) {
    // A match in the shown name beats the same kind of match in an alias.
    const best = Math.max(wordScore(name, word), wordScore(aliases, word) - 1);
    if (best <= 0) return 0;
    score += best;
  }
  if (name === phrase) return score + EXACT_NAME_BONUS;
  return aliases.includes(`|${phrase}|`) ? score + EXACT_ALIAS_BONUS : score;
};

/**
 * Indexes items once and returns `search(query)`: every word must match, in any order; whole words and
 * word starts rank first, and equal matches keep the items' order. A blank query gives all items.
 */
export const createSearch = (items, nameOf) => {
  const index = items.map((item) => ({
    item,
    name: spaced(nameOf(item)),
    aliases: `|${(item.aliases ?? []).map(spaced).join("|")}|`,
  }));
  return (query) => {
    const phrase = spaced(query);
    const words = phrase.split(" ").filter(Boolean);
    if (words.length === 0) return items;
    return index
      .map((indexed, position) => ({ item: indexed.item, position, score: scoreOf(indexed, words, phrase) }))
      .filter(({ score }) => score > 0)
      .sort((a, b) => b.score - a.score || a.position - b.position)
      .map(({ item }) => item);
  };
};
