import { createQueue } from "@drinking-habit/core/queue";
// Local notifications only. The library contacts Expo, Apple or Google only once a push token has been asked for.
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Linking, Platform } from "react-native";

const CHANNEL = "daily-quiz";

// In order, so that a cancellation also catches a schedule that is still being written.
const inTurn = createQueue();

const nameChannel = async (name) => {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(CHANNEL, { name, importance: AndroidImportance.DEFAULT });
};

// On Android `granted` ignores the switch in the system settings; `status` does not.
const permissionOf = ({ status }) => (status === "granted" ? "granted" : "denied");

export const NEEDS_OPEN_PAGE = false;

/** "granted" or "denied"; in a browser also "unsupported". */
export const readNotificationPermission = async () => permissionOf(await getPermissionsAsync());

/** Shows the system's question if it may still be asked. Android 13 asks only once a channel exists. */
export const askNotificationPermission = async (channelName) => {
  await nameChannel(channelName);
  return permissionOf(await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
};

/** Null in a browser. */
export const openNotificationSettings = () => Linking.openSettings();

/** Replaces what is scheduled with `upcoming`, [{ date, tip, at }]. iOS keeps 64 at most. */
export const scheduleDailyNotifications = (title, upcoming) =>
  inTurn(async () => {
    // Without a handler, one that falls due while the app is open is dropped.
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await nameChannel(title);
    await cancelAllScheduledNotificationsAsync();
    for (const { date, tip, at } of upcoming) {
      await scheduleNotificationAsync({
        identifier: date,
        content: { title, body: tip, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      });
    }
  });

/** Cancels those that are scheduled and removes those on show. Needs no network. */
export const cancelDailyNotifications = () =>
  inTurn(async () => {
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
  });

/** Calls `handler` once for each tap, including the one that started the app. Returns the way to stop. */
export const onNotificationOpen = (handler) => {
  const open = () => {
    clearLastNotificationResponse();
    handler();
  };
  const subscription = addNotificationResponseReceivedListener(open);
  if (getLastNotificationResponse()) open();
  return () => subscription.remove();
};
