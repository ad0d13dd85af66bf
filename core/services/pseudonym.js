const WATERS = [
  "Alster",
  "Donau",
  "Eider",
  "Elbe",
  "Havel",
  "Isar",
  "Lahn",
  "Mosel",
  "Neckar",
  "Saale",
  "Spree",
  "Weser",
];

/** A name for the chat, such as "Isar-4821", from four random bytes. */
export const pseudonymFrom = ([a, b, c, d]) =>
  `${WATERS[a % WATERS.length]}-${1000 + (((b << 16) | (c << 8) | d) % 9000)}`;
