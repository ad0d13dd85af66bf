import assert from "node:assert/strict";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { compileContent } from "../compileContent.js";
import { compileWith, edited, mp4 } from "../testing/contentFolder.js";
import { quizIn } from "./quiz.js";
import { videosIn } from "./videos.js";

const LANGUAGES = ["de", "en"];

test("a video is marked as silent where its file has no sound track", (t) => {
  const { content } = compileWith(t, { "videos/intro.de.mp4": mp4("deutsch", { hasSound: true }) });
  const marks = LANGUAGES.map((language) => videosIn(language, content.videos)[0].isSilent);
  assert.deepEqual(marks, [false, true]);
});

test("a tip names the other questions that it answers, and a removed one holds nothing up", (t) => {
  const { content, report } = compileWith(
    t,
    edited("quiz.yaml", "id: q1", "id: q1\n  tipAlsoAnswers: [q2, gone]"),
  );
  assert.deepEqual(quizIn("de", content.quizQuestions)[0].tipAlsoAnswers, ["q2", "gone"]);
  assert.match(report.join(), /^warning quiz.yaml:2 .*no question with the id "gone"/);
});

test("the shipped A–Z, quiz and videos give the alcohol advice, with the catalogue's wine", () => {
  const { content, problems } = compileContent(fileURLToPath(new URL("../../../content", import.meta.url)));
  assert.deepEqual(
    problems.filter(({ file }) => file === "quiz.yaml"),
    [],
  );
  const find = (section, wanted) => content[section].find(({ id }) => id === wanted);
  const wineG = Math.round(2 * find("drinks", "red-wine").alcoholPct * 0.789);
  const ADVICE = /keinen Alkohol|no alcohol/;

  for (const language of LANGUAGES) {
    const keyword = (id) => find("glossary", id).body[language];
    const video = find("videos", "alcohol")
      .scenes.map(({ caption }) => caption[language])
      .join(" ");
    const tips = content.quizQuestions.map(({ tip }) => tip[language]);

    for (const text of [keyword("alcohol"), video]) {
      for (const fact of [ADVICE, /Krebs|cancer/, /Rausch|binge/, /Medikament|medication/, /0221 892031/])
        assert.match(text, fact);
    }
    // Without the advice, a weekly band reads as an allowance.
    const texts = [...content.glossary.map(({ body }) => body[language]), ...tips];
    for (const text of texts.filter((any) => /(27|81) g (pro Woche|a week)/.test(any)))
      assert.match(text, ADVICE);
    for (const id of ["pregnancy", "breastfeeding"])
      assert.match(keyword(id), /gar kein Alkohol|no alcohol at all/);
    assert.match(keyword("energy-drink"), /Kinder, Schwangere|children, or in pregnancy/);
    for (const text of [keyword("wine"), video, find("quizQuestions", "wine-grams").tip[language]])
      assert.ok(text.includes(` ${wineG} g`), text);
  }
});
