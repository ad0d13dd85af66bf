import { createQueue } from "@drinking-habit/core/queue";
import { readSecret, removeSecret, saveSecret } from "../device/secrets";
import { request } from "./http";
import { forgetSession, sessionAccess } from "./session";

// A list, since someone who is offline can delete, join and delete again.
const PENDING = "pendingErasures";

const readPending = async () => JSON.parse((await readSecret(PENDING)) ?? "[]");

const savePending = (pending) =>
  pending.length > 0 ? saveSecret(PENDING, JSON.stringify(pending)) : removeSecret(PENDING);

const inTurn = createQueue();

const tokenFor = async (deviceKey) =>
  (await request("POST", "/sessions", { body: { deviceKey, pseudonym: "erased" } })).data.token;

const tryToErase = async ({ token, deviceKey }) => {
  try {
    const { status } = await request("DELETE", "/sessions/current", {
      token: token ?? (await tokenFor(deviceKey)),
    });
    return status === 204;
  } catch (error) {
    return error.code === "invalidToken";
  }
};

/** Forgets this device's identity, and keeps only what is needed to erase its session. Needs no network. */
export const retireSession = () =>
  inTurn(async () => {
    const access = await sessionAccess();
    if (access) await savePending([...(await readPending()), access]);
    await forgetSession();
  });

/** Asks the server to erase the retired sessions. Rejects while one is left. */
export const eraseRetiredSessions = () =>
  inTurn(async () => {
    const pending = await readPending();
    if (pending.length === 0) return;
    const left = [];
    for (const access of pending) if (!(await tryToErase(access))) left.push(access);
    await savePending(left);
    if (left.length > 0) throw new Error("A session is still to be erased.");
  });
