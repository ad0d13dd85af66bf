/** A phone keeps the app and its data by itself. */
export const keepAvailableOffline = () => {};

/** Null, or { arrivedAt, start() } once a browser has stored a newer version than the one that runs. */
export const useNewVersion = () => null;
