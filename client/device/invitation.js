import { Linking } from "react-native";

// The system goes on naming the address that started the app, also after "delete all data".
let usedUrl = null;

/** Calls back with the address that opened the app, and with each later one. Returns the function that stops it. */
export const onOpenedAt = (handle) => {
  Linking.getInitialURL().then((url) => url !== usedUrl && handle(url));
  const subscription = Linking.addEventListener("url", ({ url }) => handle(url));
  return () => subscription.remove();
};

/** An effect for as long as someone has joined. */
export const forgetInvitation = () => {
  Linking.getInitialURL().then((url) => (usedUrl = url));
};
