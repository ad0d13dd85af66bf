import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { askNotificationPermission, readNotificationPermission } from "../device/notifications";

const UNKNOWN = { permission: null, isAsking: false, hasFailed: false };

// Shared by the toggle and the background work, without a provider that the start would have to load.
let status = UNKNOWN;
const listeners = new Set();

const subscribe = (listener) => {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    // Nobody follows the permission now, so the next reader must not act on an old answer.
    if (listeners.size === 0) status = UNKNOWN;
  };
};

const update = (changes) => {
  status = { ...status, ...changes };
  for (const listener of listeners) listener();
};

const settle = async (permission) => update({ permission: await permission.catch(() => "denied") });

export const askPushPermission = async (channelName) => {
  update({ isAsking: true });
  await settle(askNotificationPermission(channelName));
  update({ isAsking: false });
};

export const reportPushFailure = (hasFailed) => update({ hasFailed });

/** { permission (null until known), isAsking, hasFailed }. Follows changes made in the system settings. */
export const usePushStatus = () => {
  useEffect(() => {
    const refresh = () => settle(readNotificationPermission());
    refresh();
    const subscription = AppState.addEventListener("change", (state) => state === "active" && refresh());
    return () => subscription.remove();
  }, []);
  return useSyncExternalStore(subscribe, () => status);
};
