import { CHAT_BODY_MAX, FEEDBACK_TEXT_MAX, NICKNAME_MAX } from "../limits.js";

// Each reader returns { value } or { error }, where error is "blank", "tooLong" or "badCharacters".

export const RATINGS = [1, 2, 3, 4, 5];
export const PSEUDONYM_MAX = 60;

// PostgreSQL cannot store NUL, UTF-8 cannot hold half a surrogate pair, and terminals obey the other controls.
const isUnprintable = (character) => {
  const code = character.codePointAt(0);
  return code < 0x20 || (code >= 0x7f && code <= 0x9f) || (code >= 0xd800 && code <= 0xdfff);
};

const readText = (text, max, allowedControls) => {
  const value = text.trim();
  if (value === "") return { error: "blank" };
  const characters = [...value];
  if (characters.length > max) return { error: "tooLong" };
  if (characters.some((character) => isUnprintable(character) && !allowedControls.includes(character))) {
    return { error: "badCharacters" };
  }
  return { value };
};

const readLine = (text, max) => readText(text, max, "");
const readParagraphs = (text, max) => readText(text, max, "\t\r\n");

export const readChatBody = (text) => readParagraphs(text, CHAT_BODY_MAX);

export const readPseudonym = (text) => readLine(text, PSEUDONYM_MAX);

// The nickname is a path segment when cancelling, and URLs swallow "." and "..".
export const readNickname = (text) =>
  /^\.\.?$/.test(text.trim()) ? { error: "badCharacters" } : readLine(text, NICKNAME_MAX);

/** A rating alone is feedback too, so the text may be blank. */
export const readFeedbackText = (text) =>
  text.trim() === "" ? { value: "" } : readParagraphs(text, FEEDBACK_TEXT_MAX);
