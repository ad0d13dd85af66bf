import path from "node:path";
import { compileContent } from "./compileContent.js";
import { supportedLanguage } from "./languages.js";
import { ChangedSinceCheck, loadLastGood, mediaCopyOf, pruneMedia, saveLastGood } from "./lastGood.js";
import { describeProblems, errorsOf } from "./problems.js";
import { legalIn } from "./sections/legal.js";
import { VIDEO_FOLDER } from "./sections/videos.js";
import { findSession } from "./sections/workshops.js";
import { createEdition } from "./serving/edition.js";
import { mediaRouter } from "./serving/mediaRouter.js";
import { fingerprintOf, watchFolder } from "./watchFolder.js";

const SHOWN_ERRORS_MAX = 10;

class BrokenContent extends Error {
  constructor(contentDir, errors) {
    const shown = errors.slice(0, SHOWN_ERRORS_MAX);
    super(
      `The content in ${contentDir} has errors. The content check lists all of them.\n\n${describeProblems(shown)}`,
    );
    this.places = shown.map(({ file, line }) => ({ file, line }));
  }
}

/**
 * Serves a content folder and follows its edits. While the folder has errors, the last good content stays live.
 * Rejects if it has errors and there has never been good content.
 */
export const openContent = async ({ contentDir, dataDir, logger, now = () => new Date() }) => {
  let edition = null;

  const sourceOf = (name) => path.resolve(contentDir, VIDEO_FOLDER, name);

  /** Resolves to the content to serve. Without room for a copy, its media come from the editor's folder. */
  const keep = async (content) => {
    try {
      await saveLastGood(dataDir, content, sourceOf);
      // Another process may serve the previous content for a moment longer.
      await pruneMedia(dataDir, [...content.mediaCopies, ...(edition?.content.mediaCopies ?? [])]);
      return content;
    } catch (error) {
      if (error instanceof ChangedSinceCheck) throw error;
      logger.error({ err: error }, "The content could not be kept for a restart");
      return { ...content, mediaCopies: [] };
    }
  };

  const publish = async () => {
    const { content, problems } = compileContent(contentDir, now());
    if (content === null) throw new BrokenContent(contentDir, errorsOf(problems));
    // Saved first, so that whatever anyone has seen survives a restart.
    edition = createEdition(await keep(content), now());
    logger.info({ warnings: problems.length }, "Content is live");
  };

  // Places only, because a cause can quote a programme code or a registrants' link.
  const logRefusal = (error) =>
    logger.error(
      error instanceof BrokenContent ? { places: error.places } : { err: error },
      "The content folder has errors, so the last good content stays live. The content check lists them.",
    );

  const fingerprint = await fingerprintOf(contentDir);
  await publish().catch(async (error) => {
    const lastGood = await loadLastGood(dataDir);
    if (lastGood === null) throw error;
    logRefusal(error);
    edition = createEdition(lastGood, now());
  });
  const close = watchFolder(contentDir, fingerprint, () => publish().catch(logRefusal));

  const currentEdition = () => {
    const moment = now();
    if (!edition.holdsAt(moment)) edition = createEdition(edition.content, moment);
    return edition;
  };

  const mediaPathOf = (name) => {
    const copy = edition.content.mediaCopies?.find((media) => media.name === name);
    return copy ? mediaCopyOf(dataDir, copy) : edition.mediaFiles.has(name) && sourceOf(name);
  };

  return {
    fileOf: (code, language) =>
      currentEdition().fileOf(edition.programmeOf(code), supportedLanguage(language)),
    hasCode: (code) => edition.programmeOf(code) !== undefined,
    /** A known code's { programme, sponsor }. */
    programmeOf: (code, language) => {
      const programme = edition.programmeOf(code);
      return { programme, sponsor: edition.sponsorOf(programme, supportedLanguage(language)) };
    },
    legal: (language) => legalIn(supportedLanguage(language), edition.content.legal),
    media: mediaRouter(mediaPathOf),
    programmes: () =>
      edition.content.programmes.map(({ code, timeZone, chatHours }) => ({ code, timeZone, chatHours })),
    workshops: () => currentEdition().sessions,
    findWorkshop: (id) => findSession(edition.content.workshops, id),
    tips: (language) => edition.content.quizQuestions.map(({ tip }) => tip[supportedLanguage(language)]),
    close,
  };
};
