import { z } from "zod";
import { CHAT_BODY_MAX, FEEDBACK_TEXT_MAX, NICKNAME_MAX } from "../core/limits.js";
import {
  PSEUDONYM_MAX,
  readChatBody,
  readFeedbackText,
  readNickname,
  readPseudonym,
} from "../core/services/messages.js";
import { Refusal } from "./errors.js";

export const MAX_BODY_BYTES = 32 * 1024;

const sharedRule = (read, max) =>
  z.string().transform((text, context) => {
    const { value, error } = read(text);
    const messages = {
      blank: "must not be blank",
      tooLong: `must have at most ${max} characters`,
      badCharacters: "holds characters that are not allowed",
    };
    if (error) context.addIssue(messages[error]);
    return value;
  });

const key = (min, max) =>
  z.string().regex(new RegExp(`^[\\w-]{${min},${max}}$`), `must be ${min} to ${max} letters, digits, - or _`);

export const fields = {
  chatBody: sharedRule(readChatBody, CHAT_BODY_MAX),
  feedbackText: sharedRule(readFeedbackText, FEEDBACK_TEXT_MAX),
  nickname: sharedRule(readNickname, NICKNAME_MAX),
  pseudonym: sharedRule(readPseudonym, PSEUDONYM_MAX),
  id: key(1, 64),
  randomKey: key(16, 128),
  lang: z.enum(["de", "en"]).default("de"),
};

/** The checked input, or a refusal that names the first bad field. */
export const readInput = (schema, input, refusalCode = "invalidRequest") => {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new Refusal(refusalCode, path.length > 0 ? `${path.join(".")}: ${message}` : message);
};
