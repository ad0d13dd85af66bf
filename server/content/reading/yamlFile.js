import { LineCounter, parseDocument, visit } from "yaml";
import { quoted } from "../problems.js";
import { Place } from "./place.js";

const USE_QUOTES = 'Put the whole text in "quotes".';
const UNCLEAR_LAYOUT = [
  "The layout of this line, or of the one before it, is unclear.",
  'Indent it like its neighbours, write "key: value" with a space, and put "quotes" around text with a colon.',
];
const SPECIAL_START = ["The text starts with a character that has a special meaning here.", USE_QUOTES];
const SYNTAX = {
  DUPLICATE_KEY: [
    "This key appears twice in the same entry.",
    'Remove one of them. If a new entry starts here, begin it with "- ".',
  ],
  MISSING_CHAR: [
    "A quote, bracket, colon or dash is missing here or further up.",
    "Close what was opened, and compare the entry with its neighbours.",
  ],
  BAD_DQ_ESCAPE: ["A backslash has a special meaning inside quotes.", "Write it twice, or remove it."],
  MULTIPLE_DOCS: ['A line with "---" splits the file in two.', "Remove that line."],
  BAD_SCALAR_START: SPECIAL_START,
  TAG_RESOLVE_FAILED: SPECIAL_START,
};

// One slip confuses the parser for the rest of the file, so more reports than this would mislead.
const SYNTAX_REPORTS_MAX = 5;

// These look like spaces, and the parser often stumbles only on a neighbouring line.
const FALSE_SPACE = /^ *[\t\u00a0]|^[ -]*\w*[:-]\u00a0/gm;
const FALSE_SPACE_PROBLEM = [
  "The line has a tab or a no-break space where a plain space is needed.",
  "Delete the gaps at its start and after the colon, and type them again with the space bar.",
];

const reportSyntax = (text, faults, source) => {
  const falseSpaces = [...text.matchAll(FALSE_SPACE)].map(({ index }) => [index, FALSE_SPACE_PROBLEM]);
  const found = falseSpaces.length > 0 ? falseSpaces : faults.map(({ pos, code }) => [pos[0], SYNTAX[code]]);
  const lines = new Set();
  for (const [offset, problem = UNCLEAR_LAYOUT] of found.sort(([a], [b]) => a - b)) {
    const line = source.lineAt(offset);
    if (!lines.has(line) && lines.size < SYNTAX_REPORTS_MAX) source.at(line).error(...problem);
    lines.add(line);
  }
};

/** Reports what is valid YAML but rarely what an editor meant. Returns whether the file can be read on. */
const checkNodes = (document, at) => {
  let isReadable = true;
  visit(document, {
    Map: (_, node) => {
      if (node.has("de") && !node.get("en")) {
        at(node).warn("The English text is missing, so the German one is shown.", 'Add it as "en".');
      }
    },
    Scalar: (_, node) => {
      if (node.type === "PLAIN" && /^[^\s#]/.test(node.comment ?? "")) {
        at(node).error(
          `${quoted(`#${node.comment}`)} would be left out, because # starts a comment.`,
          `${USE_QUOTES} If it is a comment, put a space after the #.`,
        );
      }
    },
    Alias: (_, node) => {
      if (node.resolve(document)) return;
      at(node).error(...SPECIAL_START);
      isReadable = false;
    },
  });
  return isReadable;
};

/** The place of a whole YAML file, or null once it is reported as unreadable. */
export const readYaml = (folder, file) => {
  const text = folder.text(file);
  if (text === null) return null;

  const lineCounter = new LineCounter();
  // The failsafe schema keeps every value as text: the code 007 and the answer "Null" stay as written.
  const document = parseDocument(text, {
    schema: "failsafe",
    lineCounter,
    prettyErrors: false,
    logLevel: "error",
  });
  const source = {
    lineAt: (offset) => lineCounter.linePos(offset).line,
    at: (line) => folder.at(file, line),
  };
  const atOffset = (offset) => source.at(source.lineAt(offset));

  const faults = [...document.errors, ...document.warnings];
  if (faults.length > 0) reportSyntax(text, faults, source);
  if (faults.some(({ code }) => code !== "DUPLICATE_KEY")) return null;
  if (!checkNodes(document, (node) => atOffset(node.range[0]))) return null;

  try {
    return new Place({
      source,
      node: document.contents,
      value: document.toJS(),
      name: "The file",
      offset: 0,
    });
  } catch {
    folder.at(file).error("Too many entries repeat others with a * reference.", "Write the entries out.");
    return null;
  }
};

/** The places of the entries in a YAML list file, or null once it is reported as unreadable. */
export const readYamlList = (folder, file) => {
  const root = readYaml(folder, file);
  if (root === null) return null;
  if (Array.isArray(root.value)) return root.items();
  root.error(
    root.value ? "The file is not a list." : "The file is empty.",
    'Start each entry with "- ". For a list without entries, write [].',
  );
  return null;
};
