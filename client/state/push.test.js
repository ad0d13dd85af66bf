import { dayOf } from "@drinking-habit/core/days";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import { PushGateway } from "../api/pushGateway";
import { createLocalPushGateway } from "../testing/localPushGateway";
import { centre } from "../testing/notificationCentre";
import { LocaleProvider } from "./locale";
import { ClockProvider } from "./clock";
import { useNotificationPlanner, useNotificationTaps } from "./push";
import { queryClient } from "./queries";
import { loadStartup, SharedQueriesProvider } from "./startup";

jest.mock("../api/pushGateway", () => ({ PushGateway: {} }));

const NOW = new Date("2027-01-06T10:30:00+01:00");
const IN_TWO_DAYS = new Date("2027-01-08T10:30:00+01:00");

let gateway;

beforeEach(async () => {
  centre.reset();
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: NOW });
  gateway = createLocalPushGateway();
  Object.assign(PushGateway, gateway);
});

const onTip = jest.fn();

const PushWork = () => {
  useNotificationPlanner();
  useNotificationTaps({ onTip });
};

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const start = async ({ pushConsent = true, permission = "granted" } = {}) => {
  centre.status = permission;
  await loadStartup();
  queryClient.setQueryData(["profile"], {
    profile: { pushConsent, pushTime: "10:00", pseudonym: "Isar-4821" },
  });
  const app = render(
    <QueryClientProvider client={queryClient}>
      <SharedQueriesProvider>
        <ClockProvider>
          <LocaleProvider initialChoice="en">
            <PushWork />
          </LocaleProvider>
        </ClockProvider>
      </SharedQueriesProvider>
    </QueryClientProvider>,
  );
  await wait(100);
  await wait(100);
  return app;
};

test("with consent and permission, one notification arrives a day, and a tap is passed on", async () => {
  await start();
  jest.setSystemTime(IN_TWO_DAYS);
  expect(centre.delivered().map(({ at }) => dayOf(at))).toEqual(["2027-01-07", "2027-01-08"]);
  gateway.tap();
  expect(onTip).toHaveBeenCalledTimes(1);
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
    jest.setSystemTime(IN_TWO_DAYS);
    expect(gateway.calls).not.toContain("register");
    expect(centre.delivered()).toEqual([]);
  },
);
