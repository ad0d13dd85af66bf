import { z } from "zod";
import { PROGRAMME_DAYS } from "../../../core/learning/programmeDay.js";
import { checkReference, checkUnique } from "../reading/crossChecks.js";
import * as fields from "../reading/fields.js";
import { readYamlList } from "../reading/yamlFile.js";

const FILE = "programmes.yaml";

/** Codes ignore case and surrounding spaces. */
export const normaliseCode = (code) => code.trim().normalize("NFKC").toUpperCase();

const slot = fields
  .group({ weekday: fields.weekday, from: fields.time, to: fields.endTime })
  .refine(
    ({ from, to }) => from !== to,
    fields.fault("starts and ends at the same time", "For a whole day, write from 00:00 to 24:00."),
  );

const programme = fields.group({
  code: fields
    .matching(
      /^[\p{L}\p{N}_-]{2,40}$/u,
      "a valid code",
      "Use 2 to 40 letters, digits and hyphens, without spaces.",
    )
    .transform(normaliseCode),
  sponsorId: fields.id,
  weeks: fields.optional(fields.wholeNumber(4, 4), 4),
  timeZone: fields.timeZone,
  chatHours: z.array(slot),
  review: fields.optional(fields.group({ by: fields.text, on: fields.day })),
  certificate: fields.optional(fields.group({ minUnits: fields.wholeNumber(1, PROGRAMME_DAYS) })),
});

export const readProgrammes = (folder, sponsorIds) => {
  const entries = readYamlList(folder, FILE);
  if (entries === null) return [];
  if (entries.length === 0) folder.at(FILE).error("There is no programme, so nobody can join.", "Add one.");

  checkUnique(
    entries.map((entry) => entry.at("code")),
    "code",
    (place) => normaliseCode(place.text),
  );
  const unused = new Set(sponsorIds);
  for (const sponsorId of entries.map((entry) => entry.at("sponsorId"))) {
    checkReference(sponsorId, sponsorIds, { what: "sponsor", where: "the folder names under sponsors/" });
    unused.delete(sponsorId.text);
  }
  for (const id of unused) {
    folder
      .at(`sponsors/${id}`)
      .warn("No programme has this sponsor, so nobody sees it.", `Name it in ${FILE}.`);
  }
  return entries.map((entry) => entry.parse(programme));
};
