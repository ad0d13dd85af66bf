import { errorsOf } from "./problems.js";
import { openFolder } from "./reading/folder.js";
import { readChallenges } from "./sections/challenges.js";
import { readDrinks } from "./sections/drinks.js";
import { readGlossary } from "./sections/glossary.js";
import { readLegal } from "./sections/legal.js";
import { readProgrammes } from "./sections/programmes.js";
import { readQuiz } from "./sections/quiz.js";
import { readReferences } from "./sections/references.js";
import { readSponsors } from "./sections/sponsors.js";
import { readTraining } from "./sections/training.js";
import { readMedia, readVideos } from "./sections/videos.js";
import { readWorkshops } from "./sections/workshops.js";

/**
 * Reads and checks a whole content folder. `content` is plain JSON in both languages, or null if any problem
 * is an error. `drinks` holds the faultless rows of the catalogue either way.
 */
export const compileContent = (contentDir, now = new Date()) => {
  const folder = openFolder(contentDir);
  const sponsors = readSponsors(folder);
  const { videos, videoIds } = readVideos(folder);
  const content = {
    programmes: readProgrammes(folder, new Set(sponsors.map(({ id }) => id))),
    sponsors,
    trainingUnits: readTraining(folder, videoIds),
    challenges: readChallenges(folder),
    glossary: readGlossary(folder),
    videos,
    mediaCopies: readMedia(folder, videos),
    quizQuestions: readQuiz(folder),
    drinks: readDrinks(folder),
    workshops: readWorkshops(folder, now),
    references: readReferences(folder),
    legal: readLegal(folder),
  };
  const problems = folder.problems();
  return { content: errorsOf(problems).length === 0 ? content : null, drinks: content.drinks, problems };
};
