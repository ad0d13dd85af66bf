import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

// A phone without a haptic engine must not fail a save.
const ignore = () => {};

export const hapticSuccess = () => notificationAsync(NotificationFeedbackType.Success).catch(ignore);
export const hapticSelection = () => selectionAsync().catch(ignore);
