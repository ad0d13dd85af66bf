// Stands in for expo-notifications: the phone's notification centre, on the test's clock.

const listeners = new Set();
const scheduled = new Map();
let delivered = [];
let lastResponse = null;

const deliverDue = () => {
  for (const [identifier, { content, trigger }] of scheduled) {
    if (trigger.date > Date.now()) continue;
    scheduled.delete(identifier);
    if (centre.status === "granted") delivered.push({ ...content, at: new Date(trigger.date) });
  }
};

/** What a test sets and sees. `answer` is what the user says to the system's question. */
export const centre = {
  status: "undetermined",
  answer: "granted",
  channels: new Set(),
  reset: () => {
    Object.assign(centre, { status: "undetermined", answer: "granted" });
    centre.channels.clear();
    scheduled.clear();
    delivered = [];
    lastResponse = null;
  },
  /** Every notification that has arrived so far, as { title, body, at }. */
  delivered: () => {
    deliverDue();
    return delivered;
  },
  /** The moments that are still to come. */
  pending: () => {
    deliverDue();
    return [...scheduled.values()].map(({ trigger }) => new Date(trigger.date));
  },
  tap: () => {
    lastResponse = { actionIdentifier: "expo.modules.notifications.actions.DEFAULT" };
    for (const listener of listeners) listener(lastResponse);
  },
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

export const scheduleNotificationAsync = async ({ identifier, content, trigger }) => {
  deliverDue();
  scheduled.set(identifier, { content, trigger });
  return identifier;
};

export const cancelAllScheduledNotificationsAsync = async () => {
  deliverDue();
  scheduled.clear();
};

export const dismissAllNotificationsAsync = async () => {};

export const setNotificationHandler = () => {};

export const addNotificationResponseReceivedListener = (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const getLastNotificationResponse = () => lastResponse;

export const clearLastNotificationResponse = () => {
  lastResponse = null;
};
