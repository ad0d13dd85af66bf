import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

// A phone without a haptic engine must not fail a save.
const ignore = () => {};

export const feelSuccess = () => notificationAsync(NotificationFeedbackType.Success).catch(ignore);
export const feelSelection = () => selectionAsync().catch(ignore);
