import { createNavigationContainerRef } from "@react-navigation/native";

/** For navigation that starts outside a screen, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef();
