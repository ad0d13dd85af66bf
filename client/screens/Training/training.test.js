import { SHIFTS } from "@drinking-habit/core/coach/myDay";
import { act, screen } from "@testing-library/react-native";
import { changeMyDay } from "../../state/plan";
import { updateProfile } from "../../state/profile";
import { expectCount, expectText, fill, joinFresh, NOW, reopenAt, tap } from "../../testing/app";
import { appDatabase } from "../../testing/sqlite";

const stored = (sql) => appDatabase.raw.prepare(sql).pluck().all();

beforeEach(() => joinFresh());

test("a challenge keeps its rule through an edit, rests under a doctor's limit, and runs alone", async () => {
  const openChallenges = async () => {
    await tap("tab-training");
    await tap("view-challenges");
  };
  await openChallenges();
  await tap("start-challenge");
  await screen.findByTestId("challenge-run");

  appDatabase.raw.exec(`UPDATE content SET json = replace(json, '"daysToWin":5', '"daysToWin":2')`);
  await reopenAt(NOW);
  await expectText("challenge-progress", "0 of 5 days won");
  await openChallenges();
  await expectText("challenge-row", /on 2 of 7 days/);

  await act(() => changeMyDay({ myDay: SHIFTS.day, conditions: { hasFluidLimit: true }, moments: [] }));
  await expectText("challenge-rests", /“On target” is paused/);
  await expectCount("challenge-run", 0);
  await expectCount("challenge-row", 5);
  await tap("start-challenge");
  await expectText("challenge-run", /free sugar/);
  expect(stored("SELECT measure FROM challengeRuns WHERE stopDay IS NULL")).toEqual(["freeSugarG"]);
});

test("a note is stored as typed, and goes when it is emptied", async () => {
  const saveNote = async (text, expected) => {
    await fill("unit-note", text);
    await tap("save-note");
    await expectCount("save-note", 0);
    expect(stored("SELECT text FROM unitNotes")).toEqual(expected);
  };
  await reopenAt(new Date("2027-01-12T10:30:00+01:00"));
  await tap("open-daily-task");
  await saveNote('Tee, "süß" 🍵\n007', ['Tee, "süß" 🍵\n007']);
  await saveNote(" ", []);
});

test("a recap that was closed comes again after a new start", async () => {
  await reopenAt(new Date("2027-01-13T10:30:00+01:00"));
  await screen.findByTestId("open-recap");
  await tap("dismiss-prompt");
  await expectCount("open-recap", 0);

  await act(() => updateProfile({ startDate: "2027-01-13" }));
  await reopenAt(new Date("2027-01-20T10:30:00+01:00"));
  await screen.findByTestId("open-recap");
});
