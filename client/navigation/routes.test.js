import { addDays, dateAt, dayOf, stampOf } from "@drinking-habit/core/days";
import { act, screen, waitFor, within } from "@testing-library/react-native";
import { contentQuery } from "../state/content";
import { addEntry } from "../state/log";
import { updateProfile } from "../state/profile";
import { queryClient } from "../state/queries";
import { wipeDatabase } from "../storage/database";
import { expectText, joinFresh, NOW, startApp, tap } from "../testing/app";
import { AFTER_JOINING, ALWAYS, BEFORE_JOINING, SHEETS, TABS } from "./routes";

const content = () => queryClient.getQueryData(contentQuery.queryKey);
const drinkNamed = (id) => content().drinks.find((drink) => drink.id === id);
const daysAgo = (count) => addDays(dayOf(NOW), -count);

const paramsOf = (name) =>
  ({
    Challenge: { challengeId: content().challenges[0]?.id },
    ChallengeRun: { runId: "gone" },
    DrinkDetail: { drink: drinkNamed("cola") },
    Intake: { substance: "freeSugarG" },
    Keyword: { id: content().glossary[0]?.id },
    PickDrink: { returnTo: "Mix" },
    QuizLevel: { level: 1 },
    RestoreCode: { file: { profile: {} } },
    Unit: { unitKey: "1-1" },
    Video: { id: content().videos[0]?.id },
  })[name];

const mounted = (load) => screen.UNSAFE_getByType(load().default);

const openEach = async (routes, { navigation }) => {
  for (const [name, load] of Object.entries(routes)) {
    await act(async () => navigation.navigate(name, paramsOf(name)));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    // A crash would have put the fault page in the screen's place.
    expect([name, screen.queryAllByTestId("fault").length]).toEqual([name, 0]);
    expect(within(mounted(load)).getAllByRole("heading")).not.toHaveLength(0);
    const own = mounted(load).props.navigation;
    if (own.canGoBack()) await act(async () => own.goBack());
  }
};

beforeEach(() => joinFresh());

test("every route opens after a month of use, and so does each view of a tab", async () => {
  await act(async () => {
    await updateProfile({ startDate: daysAgo(30) });
    for (const count of [30, 29, 28, 5, 4, 3, 0]) {
      await addEntry({
        drink: drinkNamed("cola"),
        amountMl: 900,
        stamp: stampOf(dateAt(daysAgo(count), "09:00")),
      });
    }
  });
  await openEach({ ...TABS, ...AFTER_JOINING, ...SHEETS, ...ALWAYS }, mounted(TABS.Home).props);

  await tap("tab-logbook");
  for (const view of ["view-week", "view-four-weeks"]) {
    await tap(view);
    await screen.findByTestId("amount-chart");
    await expectText("period-score", "0");
  }
  for (const id of ["tab-training", "view-plan", "view-challenges", "challenge-row", "start-challenge"])
    await tap(id);
  expect(screen.queryByTestId("fault")).toBeNull();
});

test("every route opens before joining", async () => {
  screen.unmount();
  await wipeDatabase();
  await startApp();
  await screen.findByTestId("programme-code");
  await openEach({ ...BEFORE_JOINING, ...ALWAYS }, mounted(BEFORE_JOINING.Onboarding).props);
});

test("a page over the sheet is presented as a page", async () => {
  await tap("add-drink");
  await tap("new-custom-drink");
  let card = mounted(AFTER_JOINING.CustomDrink);
  while (card.props.modal === undefined) card = card.parent;
  expect(card.props.modal).toBe(false);
});
