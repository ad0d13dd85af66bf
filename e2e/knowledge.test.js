import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../server/testing/eventually.js";
import { expectAccessible } from "./support/accessibility.js";
import { openJoinedApp } from "./support/app.js";
import { DEVICE, SMALL_PHONE } from "./support/browser.js";
import { byId, expectCount, expectText, fill, press, tap } from "./support/steps.js";

const skipRetryDelay = (page) => page.clock.fastForward("01:00");

// On both days, the tip names the 1.5 litres that the first question asks for.
const JOURNEYS = {
  de: {
    device: { locale: "de-DE", time: "2027-01-05T10:30:00+01:00", viewport: SMALL_PHONE },
    tip: /^Rund 1,5 Liter/,
    results: [/^9 von 9 richtig.*Level 2 ist offen/, /^0 von 10 richtig.*schon geschafft/],
    noSound: /ohne Ton/,
    other: { language: "en", notice: /follow in English once you are online/, unit: /Start by noticing/ },
    disconnect: ({ page }) => page.context().setOffline(true),
    // The jump comes first, as it would time out the request that the connection sets off.
    reconnect: ({ page }) => skipRetryDelay(page).then(() => page.context().setOffline(false)),
  },
  en: {
    device: { locale: "en-GB", time: "2027-01-07T10:30:00+01:00", viewport: DEVICE.viewport },
    tip: /^Six glasses of 250 ml make 1.5 litres/,
    results: [/^9 of 9 right.*Level 2 is open/, /^0 of 10 right.*already passed/],
    noSound: /no sound/,
    other: {
      language: "de",
      notice: /folgen auf Deutsch, sobald du wieder online/,
      unit: /Erst einmal hinschauen/,
    },
    disconnect: ({ server }) => server.stop(),
    reconnect: ({ page, server }) => server.start().then(() => skipRetryDelay(page)),
  },
};

for (const [language, { device, tip, results, noSound, other, disconnect, reconnect }] of Object.entries(
  JOURNEYS,
)) {
  test(`in ${language}: the daily quiz, a replayed level, the A–Z's texts, silent videos and a language chosen offline`, async (t) => {
    const app = await openJoinedApp(t, device);
    const { page, server } = app;
    const { quizQuestions, glossary } = (await server.request("GET", `/content?code=DEMO&lang=${language}`))
      .body;
    const answer = async (isCorrect) => {
      await byId(page, "quiz-option").first().waitFor();
      const shown = await byId(page, "quiz-question").textContent();
      const { id, options, correctIndex } = quizQuestions.find(({ text }) => text === shown);
      await press(byId(page, "quiz-option").nth((correctIndex + Number(!isCorrect)) % options.length));
      return id;
    };
    const play = async (count, isCorrect) => {
      for (let place = 0; place < count; place++) {
        await answer(isCorrect);
        await tap(page, "quiz-next");
      }
    };

    await tap(page, "open-daily-quiz");
    await expectText(page, "daily-tip", tip);
    await expectAccessible(page);
    assert.ok(!["daily-amount", "six-glasses"].includes(await answer(true)));
    await byId(page, "quiz-feedback").waitFor();
    await tap(page, "back");

    await tap(page, "tab-knowledge");
    await eventually(async () => {
      await byId(page, "glossary-row").last().scrollIntoViewIfNeeded();
      assert.equal(await byId(page, "glossary-row").count(), glossary.length);
    });
    await fill(page, "glossary-search", "Diabetes");
    await expectCount(page, "glossary-row", 2);
    await expectText(page, "glossary-row", /diabetes/i);
    await expectAccessible(page);

    await tap(page, "knowledge-videos");
    await expectText(page, "video-row", noSound);

    await tap(page, "knowledge-quiz");
    await tap(page, "level-row");
    await play(9, true);
    await expectText(page, "quiz-result", results[0]);
    await tap(page, "retry-level");
    await play(10, false);
    await expectText(page, "quiz-result", results[1]);
    await expectAccessible(page);
    await tap(page, "leave-level");

    await disconnect(app);
    await tap(page, "tab-home");
    await tap(page, "open-settings");
    await tap(page, "open-language");
    await tap(page, `language-${other.language}`);
    await expectText(page, "language-pending", other.notice);
    await tap(page, "back");
    for (const [tab, shown] of [
      ["tab-knowledge", "level-row"],
      ["tab-training", "unit-row"],
    ]) {
      await tap(page, tab);
      await byId(page, shown).first().waitFor();
      await expectText(page, "language-pending", other.notice);
    }
    await expectAccessible(page);
    await reconnect(app);
    await expectText(page, "unit-row", other.unit);
    await expectCount(page, "language-pending", 0);
  });
}
