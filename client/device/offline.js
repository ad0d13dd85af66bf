/** A phone keeps the app and its data by itself. */
export const keepAvailableOffline = () => {};
