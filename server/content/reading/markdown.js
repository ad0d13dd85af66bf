import { marked } from "marked";
import { isAllowedLink } from "../../../core/services/links.js";
import { MARKDOWN_MAX } from "../limits.js";
import { quoted } from "../problems.js";
import { LINK_REMEDY } from "./fields.js";

// Every link, image and tag has one of these, so most texts need no parsing.
const MAY_NEED_CHECKING = /[[<]|:\/\//;

const checkToken = (token, at) => {
  if (token.type === "html") {
    at().warn(
      `${quoted(token.raw.trim())} is HTML, which the app shows as typed.`,
      "Remove it, or use Markdown.",
    );
  } else if (token.type === "image") {
    at().warn(`The picture ${quoted(token.href)} is not shown: texts cannot hold pictures.`, "Remove it.");
  } else if (token.type === "link" && !isAllowedLink(token.href) && !token.raw.startsWith("www.")) {
    at().error(`${quoted(token.href)} is not a link that the app may open.`, LINK_REMEDY);
  }
};

/** `reporterAt` takes a position in the text. */
const checkMarkdown = (text, reporterAt) => {
  if (text.length > MARKDOWN_MAX || !MAY_NEED_CHECKING.test(text)) return;
  const searchFrom = new Map();
  const locate = ({ raw }) => {
    const position = Math.max(0, text.indexOf(raw, searchFrom.get(raw)));
    searchFrom.set(raw, position + 1);
    return reporterAt(position);
  };
  try {
    marked.walkTokens(marked.lexer(text), (token) => checkToken(token, () => locate(token)));
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    reporterAt(0).error("Lists or quotes are nested too deeply.", "Use fewer levels.");
  }
};

/** Checks a translated Markdown text inside a YAML file. */
export const checkMarkdownField = (place) => {
  for (const translation of place.translations()) checkMarkdown(translation.text, () => translation);
};

const readMarkdown = (folder, file) => {
  const text = folder.text(file);
  if (text === null) return null;
  if (text.trim() === "") folder.at(file).error("The file is empty.", "Write the text into it.");
  if (text.length > MARKDOWN_MAX) {
    folder
      .at(file)
      .error(`The text is longer than ${MARKDOWN_MAX.toLocaleString("en")} characters.`, "Shorten it.");
  }
  checkMarkdown(text, (position) => folder.at(file, text.slice(0, position).split("\n").length));
  return text.trim();
};

/** Reads `<stem>.de.md` and `<stem>.en.md` as one translated text. */
export const readMarkdownFiles = (folder, stem) => {
  const de = readMarkdown(folder, `${stem}.de.md`);
  const english = `${stem}.en.md`;
  if (folder.sizeOf(english) !== null) return { de, en: readMarkdown(folder, english) };
  folder.at(english).warn("The English text is missing, so the German one is shown.", "Add this file.");
  return { de, en: de };
};
