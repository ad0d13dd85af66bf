import { Linking } from "react-native";

/** Hands an address to the browser, mail or phone app. Rejects if the device has none. */
export const leaveTo = (url) => Linking.openURL(url);
