import { act, render } from "@testing-library/react-native";
import { PushGateway } from "../api/pushGateway";
import { navigationRef } from "../navigation/navigationRef";
import { createLocalPushGateway } from "../testing/localPushGateway";
import { centre } from "../testing/notificationCentre";
import { LocaleProvider } from "./locale";
import { ProfileProvider } from "./profile";
import PushSync from "./PushSync";

jest.mock("../api/pushGateway", () => ({ PushGateway: {} }));

const NOW = new Date("2027-01-06T10:30:00+01:00");
const IN_TWO_DAYS = new Date("2027-01-08T10:30:00+01:00");

let gateway;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  gateway = createLocalPushGateway(NOW);
  Object.assign(PushGateway, gateway);
});

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const start = async ({ pushConsent = true, permission = "granted" } = {}) => {
  centre.status = permission;
  const app = render(
    <LocaleProvider initialChoice="en">
      <ProfileProvider profile={{ pushConsent, pushTime: "10:00", pseudonym: "Ruhiger Otter 42" }}>
        <PushSync />
      </ProfileProvider>
    </LocaleProvider>,
  );
  await wait(0);
  return app;
};

test("with consent and permission, one notification arrives a day, and a tap opens the daily quiz", async () => {
  const navigate = jest.spyOn(navigationRef, "navigate").mockImplementation(() => {});
  await start();
  gateway.advanceTo(IN_TWO_DAYS);
  expect(gateway.delivered).toEqual(["2027-01-07", "2027-01-08"]);
  gateway.tap();
  expect(navigate.mock.calls).toEqual([["DailyQuiz"]]);
});

test("a failure is retried, ever more slowly, until it works", async () => {
  gateway.failures = 2;
  await start();
  await wait(1_000);
  expect(gateway.calls).toEqual(["register", "register"]);
  await wait(3_600_000);
  expect(gateway.calls).toEqual(["register", "register", "register"]);
});

test("nothing is retried once the app is gone", async () => {
  gateway.failures = 1;
  (await start()).unmount();
  await wait(3_600_000);
  expect(gateway.calls).toEqual(["register"]);
});

test.each([{ pushConsent: false }, { permission: "denied" }])(
  "nothing is registered with %j",
  async (lack) => {
    await start(lack);
    gateway.advanceTo(IN_TWO_DAYS);
    expect(gateway.calls).not.toContain("register");
    expect(gateway.delivered).toEqual([]);
  },
);
