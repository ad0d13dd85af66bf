import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Linking } from "react-native";
import { expectText, joinFresh, startApp, tap } from "../../testing/app";
import { appDatabase } from "../../testing/sqlite";

const editCachedSponsor = (edit) => {
  const { raw } = appDatabase;
  const json = raw.prepare("SELECT json FROM content WHERE section = 'sponsor'").pluck().get();
  raw.prepare("UPDATE content SET json = ? WHERE section = 'sponsor'").run(edit(json));
};

const restartOffline = async () => {
  screen.unmount();
  const network = jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));
  await startApp();
  await tap("open-sponsor");
  return network;
};

// Not awaited like other taps, since a link's handler ends only when its question is answered.
const tapLink = (link) => void fireEvent.press(link);

beforeEach(() => joinFresh());

afterEach(() => globalThis.fetch.mockRestore?.());

test("the page shows from the cache, and hands a number to the phone only after asking", async () => {
  await restartOffline();
  await expectText("sponsor-name", "Quellental Beispielkasse");
  expect(await screen.findByText("Health starts with the everyday")).toBeOnTheScreen();
  expect(screen.getAllByTestId("sponsor-offer")).toHaveLength(3);

  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  tapLink(screen.getByTestId("sponsor-tel"));
  await expectText("link-address", "+493023125100");
  expect(openURL).not.toHaveBeenCalled();
  await tap("open-link");
  expect(openURL.mock.calls).toEqual([["tel:+493023125100"]]);

  openURL.mockRejectedValue(new Error("No app"));
  tapLink(screen.getByTestId("sponsor-mailto"));
  await tap("open-link");
  expect(await screen.findByText(/No mail app could be opened/)).toBeOnTheScreen();

  const [picture] = screen.getByTestId("sponsor-logo").findAll(({ props }) => props.source?.uri);
  expect(picture.props.source.uri).toMatch(/^data:image\/svg/);
  await act(async () => fireEvent(picture, "error"));
  await expectText("sponsor-logo", "QB");
});

test("Markdown keeps its words, however it is nested", async () => {
  const description = [
    "Tea &amp; water,\nat www.kasse.example<!-- a note -->",
    "3. third\n4. fourth",
    `${"> ".repeat(5000)}deep quote`,
    `${"- ".repeat(5000)}deep list`,
    `${"*a **b ".repeat(2000)}deep emphasis${" c** d*".repeat(2000)}`,
  ].join("\n\n");
  editCachedSponsor((json) => JSON.stringify({ ...JSON.parse(json), description }));
  await restartOffline();

  const text = within(await screen.findByTestId("sponsor-description"));
  for (const words of [
    "Tea & water, at www.kasse.example",
    "4.",
    /deep quote/,
    /deep list/,
    /deep emphasis/,
  ]) {
    expect(text.getByText(words)).toBeOnTheScreen();
  }
  tapLink(text.getByRole("link"));
  await expectText("link-address", "https://www.kasse.example");
});

test("a damaged cache says what to do, and is mended by trying again", async () => {
  editCachedSponsor((json) => json.slice(0, 40));
  const network = await restartOffline();
  await tap("reload-content");
  expect(await screen.findByText("No connection")).toBeOnTheScreen();

  network.mockRestore();
  await tap("reload-content");
  await waitFor(() =>
    expect(screen.getByTestId("sponsor-name")).toHaveTextContent("Quellental Beispielkasse"),
  );
});
