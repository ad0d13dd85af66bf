import { readMarkdownFiles } from "../reading/markdown.js";

/** Each legal text's files, without language and ending, and its name in a message. */
export const LEGAL_TEXTS = {
  imprint: { stem: "legal/imprint", name: "imprint" },
  controller: { stem: "legal/controller", name: "controller" },
  dataProtectionOfficer: { stem: "legal/data-protection-officer", name: "data protection officer" },
  accessibility: { stem: "legal/accessibility", name: "accessibility statement" },
};

const mapTexts = (convert) => Object.fromEntries(Object.keys(LEGAL_TEXTS).map((key) => [key, convert(key)]));

/** { cause, remedy } if the folder lacks any legal text, else null. */
export const legalGapOf = (legal) => {
  const missing = Object.entries(LEGAL_TEXTS).flatMap(([key, text]) => (legal[key] ? [] : text));
  if (missing.length === 0) return null;
  return {
    cause: `These legal texts are missing: ${missing.map(({ name }) => name).join(", ")}.`,
    remedy: `Write ${missing.map(({ stem }) => `${stem}.de.md`).join(", ")}, and the same with .en.md.`,
  };
};

export const readLegal = (folder) => {
  const legal = mapTexts((key) => {
    const { stem } = LEGAL_TEXTS[key];
    return folder.sizeOf(`${stem}.de.md`) === null ? null : readMarkdownFiles(folder, stem);
  });
  const gap = legalGapOf(legal);
  if (gap) folder.at("legal").warn(gap.cause, gap.remedy);
  return legal;
};

export const legalIn = (language, legal) => mapTexts((key) => legal?.[key]?.[language] ?? null);
