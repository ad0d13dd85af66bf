/** The words that the rules depend on, long and distinct enough to be recognised with one letter wrong. */
const KEY_WORDS = `
  acesulfam acesulfame aspartam aspartame cyclamat cyclamate natriumcyclamat saccharin natriumsaccharin
  sucralose steviol steviolglycoside thaumatin neohesperidin erythrit erythritol sussungsmittel sussstoff
  sussstoffe sweetener sweeteners koffein coffein caffeine koffeinfrei koffeingehalt koffeinhaltig kaffee
  guarana schwarztee gruntee zucker zuckerfrei sugars alkohol alcohol alkoholfrei zutaten ingredients`
  .trim()
  .split(/\s+/);

/** Real words that lie one letter from a key word and mean something else. */
const LOOK_ALIKES = ["aspartat", "aspartate", "saccharid", "sweetened", "sugar", "sugary"];

const CORRECT = new Set([...KEY_WORDS, ...LOOK_ALIKES]);

const oneSlipApart = (a, b) => {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  const sameAfter = (skipA, skipB) => a.slice(at + skipA) === b.slice(at + skipB);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return sameAfter(1, 1) || sameAfter(1, 0) || sameAfter(0, 1) || (swapped && sameAfter(2, 2));
};

/** Repairs a folded key word with one letter wrong, missing, extra or swapped; other words stay as they are. */
export const respell = (word) => {
  if (CORRECT.has(word)) return word;
  // Scanners read "m" as "rn".
  const rejoined = word.replace(/rn/g, "m");
  return KEY_WORDS.find((key) => key === rejoined || oneSlipApart(word, key)) ?? word;
};

/** The key word that two neighbouring words spell together ("aspar tam"), if there is one. */
export const joinedKeyWord = (first, second) => KEY_WORDS.find((key) => key === first + second);
