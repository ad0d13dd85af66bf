import { randomUUID } from "expo-crypto";
import { readSecret, removeSecret, saveSecret } from "../device/secrets";
import { request } from "./http";

let opening = null;

const openSession = async (pseudonym) => {
  const deviceKey = (await readSecret("deviceKey")) ?? randomUUID();
  await saveSecret("deviceKey", deviceKey);
  const { data } = await request("POST", "/sessions", { body: { deviceKey, pseudonym } });
  await saveSecret("token", data.token);
  return data.token;
};

/** The token if a session exists, else null. Never contacts the server. */
export const existingToken = () => readSecret("token");

/** The session's token; the first call opens the session. Callers share one attempt, as a second would void the first. */
export const ensureToken = (pseudonym) => {
  opening ??= existingToken()
    .then((token) => token ?? openSession(pseudonym))
    .finally(() => {
      opening = null;
    });
  return opening;
};

/** Forgets a token that the server refused, unless a newer one has replaced it. */
const dropToken = async (token) => {
  if ((await existingToken()) === token) await removeSecret("token");
};

/** A request with the bearer token. An expired session is renewed once. */
export const requestInSession = async (pseudonym, method, path, options) => {
  const token = await ensureToken(pseudonym);
  try {
    return await request(method, path, { ...options, token });
  } catch (error) {
    if (error.code !== "invalidToken") throw error;
    await dropToken(token);
    return request(method, path, { ...options, token: await ensureToken(pseudonym) });
  }
};

/**
 * What gives access to this device's session, or null: its token, or else the device key, because a request for a
 * token may have reached the server although its answer never came back.
 */
export const sessionAccess = async () => {
  await opening?.catch(() => {});
  const [token, deviceKey] = await Promise.all([existingToken(), readSecret("deviceKey")]);
  return token ? { token } : deviceKey && { deviceKey };
};

/** Forgets this device's identity, so that the next session is a new one. */
export const forgetSession = () => Promise.all([removeSecret("deviceKey"), removeSecret("token")]);

export const sendChatConsent = (pseudonym) => requestInSession(pseudonym, "PUT", "/chat/consent");

/** Also erases the server's copy of the thread. */
export const sendChatWithdrawal = (pseudonym) => requestInSession(pseudonym, "DELETE", "/chat/consent");
