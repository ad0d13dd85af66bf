import AsyncStorage from "@react-native-async-storage/async-storage";
import { tipFor } from "@drinking-habit/core/learning/tips";
import { act, screen, waitFor } from "@testing-library/react-native";
import Database from "better-sqlite3";
import { keychain } from "expo-secure-store";
import { join } from "node:path";
import { Linking, Platform } from "react-native";
import {
  bringToFront,
  expectCount,
  expectText,
  joinFresh,
  pickMoment,
  reopenAt,
  startApp,
  tap,
} from "../testing/app";
import { centre } from "../testing/notificationCentre";
import { appDatabase } from "../testing/sqlite";
import { fetchContent } from "./content";

const realFetch = globalThis.fetch;
let requests;
let network;

const january = (day, time = "10:00") => new Date(`2027-01-${String(day).padStart(2, "0")}T${time}`);

const arrivals = () => centre.delivered().map(({ at }) => at);

const isRegistered = () => {
  const server = new Database(join(process.env.TEST_SERVER_DATA_DIR, "server.sqlite"), { readonly: true });
  const pseudonym = appDatabase.raw.prepare("SELECT pseudonym FROM profile").pluck().get();
  const since = server
    .prepare("SELECT push_consent_at FROM sessions WHERE pseudonym = ?")
    .pluck()
    .get(pseudonym);
  server.close();
  return Boolean(since);
};

const expectScheduled = (first, last) =>
  waitFor(() => {
    expect(centre.pending()[0]).toEqual(first);
    expect(centre.pending().at(-1)).toEqual(last);
  });

const expectCancelled = () => waitFor(() => expect(centre.pending()).toEqual([]));

// The 60th day from 6 January.
const LAST = new Date("2027-03-06T10:00");

const joinWithPush = async () => {
  await joinFresh(["consent-push"]);
  await expectScheduled(january(7), LAST);
};

beforeEach(async () => {
  centre.reset();
  keychain.clear();
  await AsyncStorage.clear();
  requests = [];
  network = realFetch;
  globalThis.fetch = (url, init) => {
    if (!url.includes("/content")) requests.push(`${init.method} ${new URL(url).pathname}`);
    return network(url, init);
  };
});

const goOffline = () => (network = () => Promise.reject(new TypeError("Network request failed")));

test("acceptance check 7: no push in two days without consent; with consent, the next one arrives", async () => {
  await joinFresh();
  await reopenAt(january(8, "10:30"));
  await tap("open-settings");
  await screen.findByTestId("consent-push");
  expect({ arrived: arrivals(), pending: centre.pending(), requests }).toEqual({
    arrived: [],
    pending: [],
    requests: [],
  });

  await tap("consent-push");
  await expectScheduled(january(9), new Date("2027-03-08T10:00"));
  expect(isRegistered()).toBe(true);
  expect(centre.channels.size).toBe(Platform.OS === "android" ? 1 : 0);
  jest.setSystemTime(january(9));
  const { quizQuestions } = await fetchContent({ code: "DEMO", language: "en" });
  const tips = quizQuestions.map(({ tip }) => tip);
  const body = tipFor("2027-01-09", tips);
  expect(centre.delivered()).toMatchObject([{ title: "Your daily quiz", body, at: january(9) }]);

  await bringToFront();
  await act(async () => centre.tap());
  await expectText("daily-tip", body);
});

test("closed for three days, the app gives three notifications; a tap starts it on the quiz, once", async () => {
  await joinWithPush();
  screen.unmount();
  jest.setSystemTime(january(9, "12:00"));
  expect(arrivals()).toEqual([january(7), january(8), january(9)]);

  centre.tap();
  await startApp();
  await expectText("daily-tip", centre.delivered()[2].body);
  await expectScheduled(january(10), new Date("2027-03-09T10:00"));

  await reopenAt(january(10, "12:00"));
  await expectScheduled(january(11), new Date("2027-03-10T10:00"));
  expect(screen.queryByTestId("daily-tip")).toBeNull();
});

test("on, off, on and a restart give one a day, a later time no second one, and off none", async () => {
  await joinWithPush();
  await tap("open-settings");
  await tap("consent-push");
  await expectCancelled();
  await tap("consent-push");
  await expectScheduled(january(7), LAST);
  await reopenAt(january(7, "11:00"));
  expect(arrivals()).toEqual([january(7)]);
  await expectScheduled(january(8), new Date("2027-03-07T10:00"));
  expect(isRegistered()).toBe(true);

  await tap("open-settings");
  await pickMoment("push-time", january(7, "15:00"));
  await expectScheduled(january(8, "15:00"), new Date("2027-03-07T15:00"));
  jest.setSystemTime(january(8, "16:00"));
  await tap("consent-push");
  await waitFor(() => expect(isRegistered()).toBe(false));
  await expectCancelled();
  jest.setSystemTime(january(20));
  expect(arrivals()).toEqual([january(7), january(8, "15:00")]);
});

test("offline, a new time and a withdrawal count at once, and the server hears of it later", async () => {
  await joinWithPush();
  goOffline();
  await reopenAt(january(6, "11:00"));
  await tap("open-settings");
  await pickMoment("push-time", january(6, "18:00"));
  await expectScheduled(january(6, "18:00"), new Date("2027-03-06T18:00"));
  await screen.findByTestId("push-waiting");

  await tap("consent-push");
  await waitFor(() => expect(requests).toContain("DELETE /push/registration"));
  await expectCancelled();
  expect(isRegistered()).toBe(true);

  network = realFetch;
  await reopenAt(january(7));
  await waitFor(() => expect(isRegistered()).toBe(false));
});

test("an answer that comes after the withdrawal schedules nothing", async () => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  network = async (url, init) => {
    if (init.method === "PUT") await held;
    return realFetch(url, init);
  };
  await joinFresh(["consent-push"]);
  await waitFor(() => expect(requests).toContain("PUT /push/registration"));
  await tap("open-settings");
  await tap("consent-push");
  release();
  await waitFor(() => expect(requests.at(-1)).toBe("DELETE /push/registration"));
  await waitFor(() => expect(isRegistered()).toBe(false));
  expect(centre.pending()).toEqual([]);
});

test("a denied permission registers nothing and links to the system settings, until it is given", async () => {
  centre.answer = "denied";
  await joinFresh(["consent-push"]);
  await tap("open-settings");
  await tap("push-remedy");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(requests).toEqual([]);

  centre.status = "granted";
  await bringToFront();
  await expectScheduled(january(7), LAST);
  await expectCount("push-denied", 0);
});
