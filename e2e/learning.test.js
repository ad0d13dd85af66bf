import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../server/testing/eventually.js";
import { expectAccessible } from "./support/accessibility.js";
import { openJoinedApp } from "./support/app.js";
import { SMALL_PHONE } from "./support/browser.js";
import { byId, expectCount, expectShown, expectText, fill, logDrink, tap, press } from "./support/steps.js";

const contentOf = async (server) => (await fetch(`${server.url}/content?code=DEMO&lang=en`)).json();

const expectLocked = (page, id, locks) =>
  eventually(async () => {
    const rows = await byId(page, id).evaluateAll((all) => all.map((row) => row.ariaDisabled === "true"));
    assert.deepEqual(rows.slice(0, locks.length), locks);
  });

const restartAt = async (page, time) => {
  await page.clock.setSystemTime(new Date(time));
  await page.reload();
};

/** Answers the question on the screen, and gives it as the content has it. */
const answer = async (page, { quizQuestions }, isCorrect) => {
  await byId(page, "quiz-option").first().waitFor();
  const shown = await byId(page, "quiz-question").textContent();
  const question = quizQuestions.find(({ text }) => text === shown);
  const index = (question.correctIndex + (isCorrect ? 0 : 1)) % question.options.length;
  await press(byId(page, "quiz-option").nth(index));
  await expectText(page, "quiz-feedback", `${isCorrect ? "That’s right!" : "Not quite"}${question.tip}`);
  return question;
};

test("acceptance check 5: day 1 is open and day 2 is announced as locked, with the server stopped", async (t) => {
  const { page, server } = await openJoinedApp(t);
  const [first] = (await contentOf(server)).trainingUnits;
  await expectText(page, "daily-task", first.task);
  await server.stop();

  await tap(page, "tab-training");
  await expectLocked(page, "unit-row", [false, true]);
  await page.getByRole("button", { name: /Day 2 · Locked until Thu,? 7 Jan/, disabled: true }).waitFor();
  await expectText(page, "review-note", "This content has not been reviewed by an expert.");
  await expectAccessible(page);

  await tap(page, "unit-row");
  await expectText(page, "unit-title", first.title);
  await tap(page, "mark-done");
  await tap(page, "undo-unit");
  await tap(page, "mark-done");
  await expectText(page, "unit-is-done", "Done");
  await expectAccessible(page);
  await tap(page, "back");
  await expectText(page, "units-done", "1 of 28 units done");

  await server.start();
  await page.reload();
  await expectText(page, "open-daily-task", /Done/);
});

test("day 3 opens just after the midnight that follows the spring clock change", async (t) => {
  const { page } = await openJoinedApp(t, { time: "2027-03-27T12:00:00+01:00" });
  await restartAt(page, "2027-03-28T23:30:00+02:00");
  await tap(page, "tab-training");
  await expectLocked(page, "unit-row", [false, false, true]);
  await page.clock.fastForward("01:00:00");
  await expectLocked(page, "unit-row", [false, false, false, true]);
});

test("acceptance check 6: 8 of 10 unlock level 2, also after three wrong answers and with no server", async (t) => {
  const { page, server } = await openJoinedApp(t);
  const content = await contentOf(server);
  await tap(page, "tab-knowledge");
  await tap(page, "knowledge-quiz");
  await server.stop();
  await expectLocked(page, "level-row", [false, true, true, true, true]);
  await expectAccessible(page);

  const play = async (outcomes) => {
    for (const isCorrect of outcomes) {
      await answer(page, content, isCorrect);
      await tap(page, "quiz-next");
    }
  };
  await tap(page, "level-row");
  await play([false, false, false, ...Array(7).fill(true)]);
  await expectText(page, "quiz-result", /^7 of 10 right\W*1 more right answer/);
  await expectCount(page, "next-level", 0);
  await expectAccessible(page);

  await tap(page, "retry-level");
  await expectText(page, "quiz-place", "Question 1 of 3");
  await expectAccessible(page);
  await play([true, false, false]);
  await tap(page, "next-level");
  assert.equal((await answer(page, content, false)).level, 2);
  await expectAccessible(page);
  await tap(page, "back");
  await expectText(page, "level-row", /8 of 10 right/);
  await expectLocked(page, "level-row", [false, false, true, true, true]);
});

test("acceptance check 11: offline, Koffein opens, and every spelling of an umlaut finds its keyword", async (t) => {
  const { page } = await openJoinedApp(t, { locale: "de-DE", viewport: SMALL_PHONE });
  await page.context().setOffline(true);
  await tap(page, "tab-knowledge");
  await expectText(page, "glossary-row", /^A/);
  assert.ok((await byId(page, "glossary-row").count()) < 30, "only the rows in view are drawn");
  await expectAccessible(page);

  // The list reuses its rows, so their order in the page is not their order on the screen.
  const row = (name) => byId(page, "glossary-row").and(page.getByRole("button", { name }));
  await press(page.getByRole("radio", { name: "Z", exact: true }));
  await row(/^Zucker$/).waitFor();

  for (const query of ["Kö", "koerper", "korper"]) {
    await fill(page, "glossary-search", "xyzzy");
    await expectShown(page, "Kein Stichwort gefunden");
    await fill(page, "glossary-search", query);
    await row(/^Körper/)
      .first()
      .waitFor();
  }

  await fill(page, "glossary-search", "Koffein");
  await expectText(page, "glossary-row", /^Koffein\W*$/);
  await tap(page, "glossary-row");
  await expectText(page, "keyword-term", "Koffein");
  await expectAccessible(page);
  const related = await byId(page, "related-keyword").first().getAttribute("aria-label");
  await tap(page, "related-keyword");
  await expectText(page, "keyword-term", related);
  await tap(page, "back");
  await expectText(page, "keyword-term", "Koffein");
});

test("a video plays with its captions, plays on without a network, and offers a retry when the server is gone or hangs", async (t) => {
  const { page, server } = await openJoinedApp(t);
  const [first, second] = (await contentOf(server)).videos;
  const video = page.locator("video");
  const expectPlaying = () =>
    eventually(async () => {
      const isPlaying = await video.evaluate((film) => film.currentTime > 0.3 && film.videoWidth > 0);
      assert.ok(isPlaying);
    });

  await tap(page, "tab-knowledge");
  await tap(page, "knowledge-videos");
  await expectAccessible(page);
  await tap(page, "video-row");
  await expectPlaying();
  await video.evaluate((film, seconds) => {
    film.pause();
    film.currentTime = seconds;
    // It must not reach its end while the test goes on.
    film.playbackRate = 0.1;
  }, first.captions[2].fromSec + 1);
  await expectText(page, "video-caption", first.captions[2].text);
  await expectAccessible(page);

  await video.evaluate((film) => film.requestFullscreen());
  await eventually(async () => {
    const cue = await video.evaluate(({ textTracks: [track] }) => [track.mode, track.activeCues[0].text]);
    assert.deepEqual(cue, ["showing", first.captions[2].text]);
  });
  await video.evaluate((film) => document.exitFullscreen().then(() => film.play()));

  for (const isOffline of [true, false, true]) {
    await page.context().setOffline(isOffline);
    await expectCount(page, "video-offline", Number(isOffline));
    assert.ok(
      await video.evaluate(
        (film, from) => !film.paused && film.currentTime > from,
        first.captions[2].fromSec,
      ),
    );
  }
  await expectText(page, "video-offline", /No connection/);
  await tap(page, "back");
  await expectText(page, "videos-offline", /No connection/);
  await page.context().setOffline(false);

  await server.stop();
  await press(byId(page, "video-row").nth(1));
  await byId(page, "retry-video").waitFor();
  await expectShown(page, second.captions.at(-1).text);
  await expectAccessible(page);
  await server.start();

  await page.route("**/*.mp4*", () => {});
  await tap(page, "retry-video");
  await expectCount(page, "retry-video", 0);
  await eventually(async () => {
    await page.clock.fastForward(10_000);
    assert.equal(await byId(page, "retry-video").count(), 1);
  });
  await page.route("**/*.mp4*", (route) => route.continue());
  await tap(page, "retry-video");
  await expectPlaying();
});

test("the daily question holds for its day, and day 100 has one after the programme is completed", async (t) => {
  const { page, server } = await openJoinedApp(t);
  const content = await contentOf(server);
  await tap(page, "open-daily-quiz");
  const first = await answer(page, content, true);
  await expectAccessible(page);

  await page.reload();
  await expectText(page, "open-daily-quiz", /Answered for today/);
  await tap(page, "open-daily-quiz");
  await expectText(page, "quiz-question", first.text);
  await expectCount(page, "quiz-option", 0);

  await restartAt(page, "2027-04-15T09:00:00+02:00");
  await tap(page, "open-daily-quiz");
  await server.stop();
  assert.notEqual((await answer(page, content, false)).id, first.id);
  await tap(page, "back");
  await expectCount(page, "daily-task", 0);
  await logDrink(page, "still water", { amount: 250 });
  await expectText(page, "today-amount", /^250 /);
  await tap(page, "tab-training");
  await expectText(page, "training-summary", /^Programme completed/);
  await expectLocked(page, "unit-row", Array(7).fill(false));
});
