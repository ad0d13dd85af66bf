import { isMap, isSeq } from "yaml";
import { quoted } from "../problems.js";

const SHAPES = {
  string: [
    "one piece of text",
    'Write it after the colon. Put "quotes" around text that starts with [ or { or has a colon in it.',
  ],
  array: ["a list", 'Put each entry on its own line, starting with "- ".'],
  object: ["a group of keys", 'Write each "key: value" on its own line, all indented alike.'],
};

/** One value in a YAML file, which knows its line. It may be absent or of any shape. */
export class Place {
  constructor({ source, node, value, name, offset }) {
    Object.assign(this, { source, node, value, name, offset });
  }

  get line() {
    return this.source.lineAt(this.offset);
  }

  /** The trimmed text, or "" if this is no text. */
  get text() {
    return typeof this.value === "string" ? this.value.trim() : "";
  }

  at(key) {
    const pair = isMap(this.node) ? this.node.items.find((item) => item.key?.value === key) : undefined;
    const node = isSeq(this.node) ? this.node.items[key] : pair?.value;
    const isGroup = this.value !== null && typeof this.value === "object";
    return new Place({
      source: this.source,
      node,
      value: isGroup ? this.value[key] : undefined,
      name:
        typeof key === "string" ? quoted(key) : `Entry ${key + 1}${this.offset ? ` of ${this.name}` : ""}`,
      offset: (pair?.key ?? node)?.range?.[0] ?? this.offset,
    });
  }

  items() {
    return Array.isArray(this.value) ? this.value.map((_, index) => this.at(index)) : [];
  }

  /** The places of a translated text: this one if it is plain, else one for each language. */
  translations() {
    return typeof this.value === "string" ? [this] : [this.at("de"), this.at("en")];
  }

  error(cause, remedy) {
    this.source.at(this.line).error(cause, remedy);
  }

  warn(cause, remedy) {
    this.source.at(this.line).warn(cause, remedy);
  }

  /** The value as the schema reads it, or null once its faults are reported. */
  parse(schema) {
    const result = schema.safeParse(this.value);
    if (result.success) return result.data;
    for (const issue of result.error.issues) {
      // A plain text stands for both languages, so an issue's path can lead past the last real value.
      const place = issue.path.reduce(
        (from, key) => (typeof from.value === "string" ? from : from.at(key)),
        this,
      );
      place.#report(issue);
    }
    return null;
  }

  #report(issue) {
    if (issue.code === "unrecognized_keys") {
      for (const key of issue.keys) this.at(key).#reportUnknown(issue.message);
    } else if (this.value === undefined) {
      this.error(
        `${this.name} is missing.`,
        "Add it to the entry that starts here, or correct its spelling.",
      );
    } else if (this.value === null || this.value === "") {
      this.error(`${this.name} is empty.`, issue.params?.remedy ?? "Fill it in.");
    } else if (issue.code === "invalid_type") {
      const [shape, remedy] = SHAPES[issue.expected];
      this.error(`${this.name} must be ${shape}.`, remedy);
    } else {
      this.error(`${this.name} ${issue.message}.`, issue.params.remedy);
    }
  }

  #reportUnknown(knownKeys) {
    // Inside { } a comma ends the text, and the rest of the sentence becomes a key without a value.
    const commaHint = this.node ? "" : ' If it is part of a text with a comma, put the text in "quotes".';
    this.error(
      `The key ${this.name} is not known here.`,
      `Check its spelling and indentation. Known keys: ${knownKeys}.${commaHint}`,
    );
  }
}
