import { createHash } from "node:crypto";
import { remembering } from "../../../core/remembering.js";
import { challengesIn } from "../sections/challenges.js";
import { drinksIn } from "../sections/drinks.js";
import { glossaryIn } from "../sections/glossary.js";
import { legalIn } from "../sections/legal.js";
import { normaliseCode } from "../sections/programmes.js";
import { quizIn } from "../sections/quiz.js";
import { referencesIn } from "../sections/references.js";
import { sponsorIn } from "../sections/sponsors.js";
import { trainingIn } from "../sections/training.js";
import { mediaFilesOf, videosIn } from "../sections/videos.js";
import { sessionsIn, upcomingSessions } from "../sections/workshops.js";
import { createBodyCache } from "./bodyCache.js";

const hashOf = (...parts) =>
  parts
    .reduce((hash, part) => hash.update(part), createHash("sha256"))
    .digest("base64url")
    .slice(0, 27);

/**
 * Compiled content as it is served from `now` until the next workshop starts. The large part that all
 * programmes share is serialised once for each language, and everything is made on first request.
 */
export const createEdition = (content, now) => {
  const sessions = upcomingSessions(content.workshops, now);
  const expiry = sessions.length > 0 ? Date.parse(sessions[0].startsAt) : Infinity;
  const sponsors = new Map(content.sponsors.map((sponsor) => [sponsor.id, sponsor]));
  const programmes = new Map(content.programmes.map((programme) => [programme.code, programme]));
  const bodies = createBodyCache();

  const sharedPart = remembering((language) => {
    const json = JSON.stringify({
      trainingUnits: trainingIn(language, content.trainingUnits),
      challenges: challengesIn(language, content.challenges ?? []),
      glossary: glossaryIn(language, content.glossary),
      videos: videosIn(language, content.videos),
      quizQuestions: quizIn(language, content.quizQuestions),
      drinks: drinksIn(language, content.drinks),
      workshops: sessionsIn(language, sessions),
      references: referencesIn(language, content.references),
      legal: legalIn(language, content.legal),
    });
    const bytes = Buffer.from(`,${json.slice(1)}`);
    return { bytes, hash: hashOf(bytes) };
  });

  const sponsorOf = (programme, language) => sponsorIn(language, sponsors.get(programme.sponsorId));

  const createFile = (programme, language) => {
    const shared = sharedPart(language);
    const ownPart = () => {
      const sponsor = sponsorOf(programme, language);
      return Buffer.from(JSON.stringify({ language, programme, sponsor }).slice(0, -1));
    };
    const tag = `"${hashOf(ownPart(), shared.hash)}"`;
    return {
      tag,
      body: (encoding) => bodies.get(tag, encoding, () => Buffer.concat([ownPart(), shared.bytes])),
    };
  };
  const files = remembering((programme) => remembering((language) => createFile(programme, language)));

  return {
    content,
    sessions,
    mediaFiles: mediaFilesOf(content.videos),
    holdsAt: (moment) => moment >= now && moment < expiry,
    programmeOf: (code) => (typeof code === "string" ? programmes.get(normaliseCode(code)) : undefined),
    sponsorOf,
    /** The content file as { tag, body(encoding) }. */
    fileOf: (programme, language) => files(programme)(language),
  };
};
