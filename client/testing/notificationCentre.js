// Stands in for expo-notifications: the phone's notification centre, on the test's clock.

const listeners = new Set();
const scheduled = new Map();
const onShow = new Map();
const categories = new Map();
let delivered = [];
let lastResponse = null;

const deliverDue = () => {
  for (const request of [...scheduled.values()].sort((a, b) => a.trigger.date - b.trigger.date)) {
    if (request.trigger.date > Date.now()) break;
    scheduled.delete(request.identifier);
    if (centre.status !== "granted") continue;
    delivered.push(request);
    onShow.set(request.identifier, request);
  }
};

const afterDelivery =
  (work) =>
  (...args) => {
    deliverDue();
    return work(...args);
  };

/** What a test sets and sees. `answer` is what the user says to the system's question. */
export const centre = {
  status: "undetermined",
  answer: "granted",
  channels: new Set(),
  /** How often a notification was scheduled. */
  writes: 0,
  reset: () => {
    Object.assign(centre, { status: "undetermined", answer: "granted", writes: 0 });
    for (const store of [centre.channels, scheduled, onShow, categories]) store.clear();
    delivered = [];
    lastResponse = null;
  },
  /** Every notification that has arrived so far, as { title, body, at }. */
  delivered: afterDelivery(() =>
    delivered.map(({ content, trigger }) => ({ ...content, at: new Date(trigger.date) })),
  ),
  titlesOnShow: afterDelivery(() => [...onShow.values()].map(({ content }) => content.title)),
  /** The moments that are still to come. */
  pending: afterDelivery(() =>
    [...scheduled.values()].map(({ trigger }) => new Date(trigger.date)).sort((a, b) => a - b),
  ),
  /** Taps the latest arrival, or its button with this title. */
  tap: afterDelivery((button) => {
    const request = delivered.at(-1);
    const actionIdentifier = button
      ? categories.get(request.content.categoryIdentifier).find(({ buttonTitle }) => buttonTitle === button)
          .identifier
      : "expo.modules.notifications.actions.DEFAULT";
    lastResponse = { actionIdentifier, notification: { request } };
    for (const listener of listeners) listener(lastResponse);
  }),
};

export const { AndroidImportance } = jest.requireActual(
  "expo-notifications/build/NotificationChannelManager.types",
);
export const { SchedulableTriggerInputTypes } = jest.requireActual(
  "expo-notifications/build/Notifications.types",
);

export const getPermissionsAsync = async () => ({ status: centre.status });

export const requestPermissionsAsync = async () => {
  if (centre.status === "undetermined") centre.status = centre.answer;
  return getPermissionsAsync();
};

export const setNotificationChannelAsync = async (id) => void centre.channels.add(id);

export const setNotificationCategoryAsync = async (id, actions) => void categories.set(id, actions);

export const scheduleNotificationAsync = afterDelivery(async (request) => {
  centre.writes += 1;
  scheduled.set(request.identifier, request);
  return request.identifier;
});

export const getAllScheduledNotificationsAsync = afterDelivery(async () => [...scheduled.values()]);

export const cancelScheduledNotificationAsync = afterDelivery(async (id) => void scheduled.delete(id));

export const cancelAllScheduledNotificationsAsync = afterDelivery(async () => scheduled.clear());

export const getPresentedNotificationsAsync = afterDelivery(async () =>
  [...onShow.values()].map((request) => ({ request })),
);

export const dismissNotificationAsync = async (id) => void onShow.delete(id);

export const dismissAllNotificationsAsync = async () => onShow.clear();

export const setNotificationHandler = () => {};

export const addNotificationResponseReceivedListener = (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const getLastNotificationResponse = () => lastResponse;

export const clearLastNotificationResponse = () => {
  lastResponse = null;
};
