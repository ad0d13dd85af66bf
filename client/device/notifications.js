import { createQueue } from "@drinking-habit/core/queue";
// Local notifications only. The library contacts Expo, Apple or Google only once a push token has been asked for.
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Linking, Platform } from "react-native";

// Android lets the user silence each kind on its own.
const CHANNELS = { tip: "daily-quiz", reminder: "reminders" };
const DRANK_IT = "drankIt";

// In order, so that a cancellation also catches a schedule that is still being written.
const inTurn = createQueue();

const nameChannel = async (kind, labels) => {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(CHANNELS[kind], {
    name: labels[kind],
    importance: AndroidImportance.DEFAULT,
  });
};

// On Android `granted` ignores the switch in the system settings; `status` does not.
const permissionOf = ({ status }) => (status === "granted" ? "granted" : "denied");

export const NEEDS_OPEN_PAGE = false;

/** "granted" or "denied"; in a browser also "unsupported". */
export const readNotificationPermission = async () => permissionOf(await getPermissionsAsync());

/** Shows the system's question if it may still be asked. Android 13 asks only once a channel exists. */
export const askNotificationPermission = async (kind, labels) => {
  await nameChannel(kind, labels);
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
};

/** Null in a browser. */
export const openNotificationSettings = () => Linking.openSettings();

const schedule = async (notifications, labels) => {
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
  for (const kind of new Set(notifications.map(({ kind }) => kind))) await nameChannel(kind, labels);
  await setNotificationCategoryAsync("reminder", [
    { identifier: DRANK_IT, buttonTitle: labels.drankIt, options: { opensAppToForeground: true } },
  ]);
  for (const { kind, id, at, title, body, momentId } of notifications) {
    // iOS refuses a moment that has passed.
    if (at <= Date.now()) continue;
    await scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        ...(momentId && { categoryIdentifier: kind, data: { momentId } }),
      },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNELS[kind] },
    });
  }
};

/**
 * Withdraws whatever is scheduled or on show and not among the `wanted`, [{ kind, id, at, until, title, body,
 * momentId? }], and schedules those of them that have `changed`. `labels` name the two kinds and the button.
 */
export const setNotifications = ({ wanted, changed, labels }) =>
  inTurn(async () => {
    const isUnwanted = ({ identifier }) => !wanted.some(({ id }) => id === identifier);
    for (const request of await getAllScheduledNotificationsAsync()) {
      if (isUnwanted(request)) await cancelScheduledNotificationAsync(request.identifier);
    }
    for (const { request } of await getPresentedNotificationsAsync()) {
      if (isUnwanted(request)) await dismissNotificationAsync(request.identifier);
    }
    if (changed.length > 0) await schedule(changed, labels);
  });

/** Cancels those that are scheduled and removes those on show. Needs no network. */
export const cancelNotifications = () =>
  inTurn(async () => {
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
  });

/**
 * Calls `handler({ id, momentId?, drankIt })` for each tap, including the one that started the app.
 * Returns the way to stop.
 */
export const onNotificationOpen = (handler) => {
  const open = ({ actionIdentifier, notification: { request } }) => {
    clearLastNotificationResponse();
    // Android leaves a notification on show when its button is pressed.
    dismissNotificationAsync(request.identifier).catch(() => {});
    handler({
      id: request.identifier,
      momentId: request.content.data?.momentId,
      drankIt: actionIdentifier === DRANK_IT,
    });
  };
  const subscription = addNotificationResponseReceivedListener(open);
  const first = getLastNotificationResponse();
  if (first) open(first);
  return () => subscription.remove();
};
