import { tipFor } from "@drinking-habit/core/learning/tips";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useVideoPlayer } from "expo-video";
import { expectText, fill, joinFresh, startApp, tap } from "../../testing/app";
import { appDatabase } from "../../testing/sqlite";

const sql = (text) => appDatabase.raw.prepare(text);
const cached = (section) =>
  JSON.parse(sql("SELECT json FROM content WHERE section = ?").pluck().get(section));
const press = (element) => act(async () => fireEvent.press(element));

/** Starts again on a changed cache, with a server that cannot be reached to mend it. */
const restartWithCache = async (sections) => {
  screen.unmount();
  for (const [section, json] of Object.entries(sections)) {
    sql("UPDATE content SET json = ? WHERE section = ?").run(json, section);
  }
  const unreachable = jest.spyOn(global, "fetch").mockRejectedValue(new TypeError("Network request failed"));
  await startApp();
  return unreachable;
};

const answerRight = async (question) => {
  await expectText("quiz-question", question.text);
  await press(screen.getAllByTestId("quiz-option")[question.correctIndex]);
  await screen.findByText("That’s right!");
};

const withFullDisk = async (work) => {
  appDatabase.raw.pragma("query_only = ON");
  await work().finally(() => appDatabase.raw.pragma("query_only = OFF"));
};

beforeEach(() => joinFresh());
afterEach(() => global.fetch.mockRestore?.());

test("day 2 is announced as locked, a failed save is shown, and a unit's video follows its captions", async () => {
  await tap("tab-training");
  expect(await screen.findByRole("button", { name: /Day 2 · Locked until/ })).toBeDisabled();
  await tap("unit-row");

  await withFullDisk(async () => {
    await tap("mark-done");
    await screen.findByText(/could not be saved/);
  });
  expect(screen.queryByTestId("unit-is-done")).toBeNull();
  await tap("mark-done");
  await screen.findByTestId("unit-is-done");
  expect(sql("SELECT unitKey FROM unitProgress").pluck().all()).toEqual(["1-1"]);

  await tap("video-row");
  const { url, captions } = cached("videos").find(({ id }) => id === cached("trainingUnits")[0].videoId);
  await screen.findByTestId("video");
  expect(useVideoPlayer.mock.lastCall[0]).toBe(process.env.EXPO_PUBLIC_API_URL + url);
  const player = useVideoPlayer.mock.results[0].value;
  expect(player.play).toHaveBeenCalled();
  await act(async () => player.emit("timeUpdate", { currentTime: captions[1].fromSec }));
  await expectText("video-caption", captions[1].text);
  await tap("video-full-screen");
  await expectText("full-screen-caption", captions[1].text);
  await act(async () => player.emit("statusChange", { status: "error" }));
  await screen.findByTestId("retry-video");
  expect(screen.queryByTestId("full-screen-caption")).toBeNull();
});

test("the day's question and an unlocked level outlast answers elsewhere and new content", async () => {
  const questions = cached("quizQuestions");
  const levelOne = questions.filter(({ level }) => level === 1);
  await tap("open-daily-quiz");
  await expectText("quiz-question", levelOne[0].text);
  const tips = questions.map(({ tip }) => tip);
  await expectText("daily-tip", tipFor("2027-01-06", tips));
  await tap("back");

  await tap("tab-knowledge");
  await tap("knowledge-quiz");
  await tap("level-row");
  for (const question of levelOne.slice(0, 8)) {
    await answerRight(question);
    await tap("quiz-next");
  }
  await waitFor(() => expect(sql("SELECT level FROM unlockedLevels").pluck().all()).toEqual([2]));

  const added = levelOne.map((question) => ({ ...question, id: `new-${question.id}` }));
  await restartWithCache({
    quizQuestions: JSON.stringify([...added, ...questions]),
    programme: JSON.stringify({
      ...cached("programme"),
      review: { by: "the advisory board", on: "2026-12-01" },
    }),
  });
  await tap("open-daily-quiz");
  await answerRight(levelOne[0]);
  await expectText("review-note", "Content last reviewed on 1 Dec 2026 by the advisory board.");
  await tap("back");
  await tap("tab-knowledge");
  await tap("knowledge-quiz");
  await expectText("level-row", /8 of 20 right/);
  expect(screen.getByRole("button", { name: /^Level 2/ })).toBeEnabled();
  expect(screen.getByRole("button", { name: /^Level 3/ })).toBeDisabled();
});

test("a damaged cache says so in each part, and is mended from there", async () => {
  const sections = ["programme", "trainingUnits", "glossary", "videos", "quizQuestions"];
  const unreachable = await restartWithCache(Object.fromEntries(sections.map((section) => [section, "{"])));
  for (const id of [
    "tab-training",
    "tab-knowledge",
    "knowledge-videos",
    "knowledge-quiz",
    "knowledge-glossary",
  ]) {
    await tap(id);
    await screen.findByTestId("missing-content");
  }
  await tap("reload-content");
  await screen.findByText("No connection");

  unreachable.mockRestore();
  await tap("reload-content");
  await fill("glossary-search", "Koffein");
  await expectText("glossary-row", /^Caffeine/);
  await tap("glossary-row");
  await expectText("keyword-term", "Caffeine");
});
