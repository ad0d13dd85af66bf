/** A group that matches one of the given alternatives. */
export const anyOf = (...alternatives) => `(?:${alternatives.join("|")})`;

/** A pattern that finds any of the alternatives as whole words. */
export const words = (...alternatives) => new RegExp(`\\b${anyOf(...alternatives)}(?![a-z\\d])`, "g");

/** Every match as { start, end, text, groups }. */
export const spansOf = (plain, pattern) =>
  Array.from(plain.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
    text: match[0],
    groups: match.slice(1),
  }));

/** Blanks the spans out and keeps every position, so that later rules cannot read the same words again. */
export const without = (plain, spans, blank = "#") => {
  const characters = plain.split("");
  for (const { start, end } of spans) characters.fill(blank, start, end);
  return characters.join("");
};

export const mentions = (plain, pattern) => plain.search(pattern) >= 0;

export const isInBrackets = (plain, position) => {
  const before = plain.slice(0, position);
  return before.split(/[([{]/).length > before.split(/[)\]}]/).length;
};
