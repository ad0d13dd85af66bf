import { openApp } from "./app.js";
import { byId, fill, tap } from "./steps.js";

export const say = async (page, text) => {
  await fill(page, "chat-input", text);
  await tap(page, "chat-send");
};

export const signInExpert = async (page, code) => {
  await fill(page, "expert-code", code);
  await tap(page, "expert-sign-in");
};

/** The expert view, signed in with a new code, on a device of its own that has joined no programme. */
export const openExpertView = async (t, options) => {
  const app = await openApp(t, options);
  const code = await app.server.addExpert();
  await tap(app.page, "open-expert");
  await signInExpert(app.page, code);
  await byId(app.page, "expert-sign-out").waitFor();
  return { ...app, code };
};
