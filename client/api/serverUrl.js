import { Platform } from "react-native";

const LOCALHOST = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/;

export const isSafeAddress = (url) => url.startsWith("https://") || LOCALHOST.test(url);

/** The address of `path` on our server. The web build defaults to the server that it came from. */
export const serverUrl = (path) => {
  const fallback = Platform.OS === "web" ? window.location.origin : "http://localhost:4000";
  const base = (process.env.EXPO_PUBLIC_API_URL || fallback).replace(/\/+$/, "");
  if (!__DEV__ && !isSafeAddress(base)) throw new Error(`The server address must use HTTPS: ${base}`);
  return base + path;
};
