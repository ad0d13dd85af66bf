import { invitationUrl } from "../../core/services/invitation.js";
import { compileContent } from "../content/compileContent.js";
import { errorsOf, placeOf } from "../content/problems.js";
import { LEGAL_TEXTS, legalGapOf } from "../content/sections/legal.js";
import { upcomingSessions } from "../content/sections/workshops.js";

const SAMPLE_CODES = ["DEMO", "MUSTER"];
const SAMPLE_SPONSORS = ["quellental", "musterkasse"];
// The invented names, which also give away a copy of a sample.
const SAMPLE_NAME = /quellental|musterkasse|beispielwerk/i;

// Each check yields what is not ready, as [cause, remedy].

function* sampleName(where, value) {
  const [name] = SAMPLE_NAME.exec(JSON.stringify(value)) ?? [];
  if (name) yield [`${where} still holds the sample name "${name}".`, "Replace it with your own details."];
}

function* samples({ programmes, sponsors, workshops, legal }) {
  for (const { code } of programmes.filter((programme) => SAMPLE_CODES.includes(programme.code))) {
    yield [
      `The sample code ${code} is live, and anyone can guess it.`,
      "Remove its entry from programmes.yaml.",
    ];
  }
  for (const sponsor of sponsors) {
    const folder = `sponsors/${sponsor.id}`;
    if (SAMPLE_SPONSORS.includes(sponsor.id)) {
      yield [`The sample sponsor ${sponsor.name.de} is live.`, `Remove ${folder} and its programmes.`];
    } else {
      yield* sampleName(folder, sponsor);
    }
  }
  for (const [key, { stem }] of Object.entries(LEGAL_TEXTS)) yield* sampleName(`${stem}.*.md`, legal[key]);
  yield* sampleName("workshops.yaml", workshops);
}

function* contentGaps(content, now) {
  const isLive = ({ id }) => content.programmes.some(({ sponsorId }) => sponsorId === id);
  const workshops = upcomingSessions(content.workshops, now);
  yield* samples({ ...content, sponsors: content.sponsors.filter(isLive), workshops });

  const legalGap = legalGapOf(content.legal);
  if (legalGap) yield [legalGap.cause, legalGap.remedy];

  const unreviewed = content.programmes.flatMap(({ code, review }) => (review ? [] : code));
  if (unreviewed.length > 0) {
    yield [
      `There is no review for ${unreviewed.join(", ")}.`,
      'Have an expert read the content, then add "review: { by: NAME, on: YYYY-MM-DD }" in programmes.yaml.',
    ];
  }
  if (workshops.length === 0)
    yield ["No workshop lies ahead.", "Add a date or a weekly series to workshops.yaml."];
}

function* gaps({ content, problems }, { settings, experts, now }) {
  for (const error of errorsOf(problems)) yield [`${placeOf(error)}: ${error.cause}`, error.remedy];
  if (content) yield* contentGaps(content, now);
  if (experts.length === 0) yield ["There is no expert to answer the chat.", 'Run "admin expert add NAME".'];
  if (!settings.publicUrl?.startsWith("https:")) {
    yield [
      "PUBLIC_URL is not an HTTPS address, so phones cannot follow the poster.",
      "Put an HTTPS proxy in front, and set PUBLIC_URL to its address, such as https://drinks.example.org.",
    ];
  }
}

/** What stands between these settings and going live, as { isReady, report }. */
export const checkReadiness = ({ settings, experts, now }) => {
  const compiled = compileContent(settings.contentDir, now);
  const found = [...gaps(compiled, { settings, experts, now })];
  const posterOf = ({ code }) => `  ${invitationUrl(settings.publicUrl, code)}/poster`;
  const paragraphs = [
    `Checking ${settings.contentDir}`,
    ...found.map(([cause, remedy]) => `${cause}\n  Fix: ${remedy}`),
    !compiled.content && "The rest of the content is checked once its errors are fixed.",
    found.length > 0
      ? `Not ready to go live: ${found.length} to fix.`
      : ["Ready to go live. Print the poster from:", ...compiled.content.programmes.map(posterOf)].join("\n"),
  ];
  return { isReady: found.length === 0, report: paragraphs.filter(Boolean).join("\n\n") };
};
