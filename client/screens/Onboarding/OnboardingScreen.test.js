import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { expo } from "../../app.json";
import { wipeDatabase } from "../../storage/database";
import { expectText, startApp, tap } from "../../testing/app";

test("an invitation in the app's scheme works at a start and while running, and is then forgotten", async () => {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`${expo.scheme}://join/DEMO`);
  const listen = jest.spyOn(Linking, "addEventListener").mockReturnValue({ remove: () => {} });
  await wipeDatabase();
  await startApp();
  await expectText("sponsor-name", "Quellental Beispielkasse");

  await act(async () =>
    listen.mock.calls.forEach(([, hear]) => hear({ url: `${expo.scheme}://join/muster` })),
  );
  await expectText("sponsor-name", "Musterkasse Nord");
  await tap("join");
  await tap("consent-continue");
  await expectText("open-sponsor", /Musterkasse Nord/);

  screen.unmount();
  await wipeDatabase();
  await startApp();
  expect(await screen.findByTestId("programme-code")).toHaveDisplayValue("");
});
