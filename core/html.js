class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

/** Marks a text of our own as markup, so that `html` takes it as it is. */
export const raw = (source) => new Markup(source);

const sourceOf = (value) => {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join("");
  if (value == null || value === false) return "";
  return String(value).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
};

/** A template tag for HTML. Every value stays text, unless it comes from `html` or `raw`. */
export const html = (parts, ...values) =>
  raw(parts.reduce((source, part, index) => source + sourceOf(values[index - 1]) + part));
