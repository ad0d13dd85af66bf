import { aliasesIn } from "../languages.js";
import { checkIds, checkReference } from "../reading/crossChecks.js";
import { group, id, optionalList, text, translated } from "../reading/fields.js";
import { checkMarkdownField } from "../reading/markdown.js";
import { readYamlList } from "../reading/yamlFile.js";

const FILE = "glossary.yaml";

const keyword = group({
  id,
  term: translated,
  aliases: optionalList(text),
  body: translated,
  relatedIds: optionalList(id),
});

export const readGlossary = (folder) => {
  const entries = readYamlList(folder, FILE);
  if (entries === null) return [];
  if (entries.length === 0)
    folder.at(FILE).warn("The glossary has no keyword, so the A–Z is empty.", "Add some.");
  const ids = checkIds(entries);
  return entries.map((entry) => {
    checkMarkdownField(entry.at("body"));
    for (const related of entry.at("relatedIds").items()) {
      checkReference(related, ids, { what: "keyword", where: "this file" });
    }
    return entry.parse(keyword);
  });
};

/** "Übersäuerung" is listed under U, and "5 am Tag" under #. */
const letterOf = (term) => {
  const first = term.normalize("NFD").match(/[\p{L}\p{N}]/u)?.[0] ?? "";
  return /[a-z]/i.test(first) ? first.toUpperCase() : "#";
};

export const glossaryIn = (language, keywords) => {
  const { compare } = new Intl.Collator(language);
  return keywords
    .map(({ id, term, aliases, body, relatedIds }) => ({
      id,
      term: term[language],
      letter: letterOf(term[language]),
      body: body[language],
      relatedIds: [...new Set(relatedIds)].filter((relatedId) => relatedId !== id),
      aliases: aliasesIn(language, term, aliases),
    }))
    .sort((a, b) => compare(a.letter, b.letter) || compare(a.term, b.term));
};
