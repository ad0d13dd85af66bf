import { createQueue } from "@drinking-habit/core/queue";
import { unansweredOf } from "@drinking-habit/core/services/chatThread";
import { useQuery } from "@tanstack/react-query";
import { ensureToken, sendChatConsent, sendChatWithdrawal } from "../api/session";
import * as stored from "../storage/chat";
import { withDatabase } from "../storage/database";
import { readProfile, saveProfile } from "../storage/profile";
import { useProfile } from "./profile";
import { commit, storedQuery, syncQuery } from "./queries";

const readConsent = async (db) => {
  const [profile, onServer] = [await readProfile(db), await stored.readConsentOnServer(db)];
  // A withdrawal erases even if consent has since returned.
  const mustErase = onServer === "toErase" || (onServer !== "nothing" && !profile.chatConsent);
  return { ...profile, onServer, mustErase };
};

/** Notes a step of giving consent. Resolves with false if a withdrawal or delete-all has come between. */
const noteConsent = (step) =>
  withDatabase(async (db) => {
    const { chatConsent, onServer, mustErase } = await readConsent(db);
    if (!chatConsent || mustErase) return false;
    if (onServer !== "consent") await stored.saveConsentOnServer(db, step);
    return true;
  });

const inTurn = createQueue();

/** Brings the server in line with the stored choice. `isRepeated` sends a consent that it should already have. */
export const syncChatConsent = ({ isRepeated } = {}) =>
  inTurn(async () => {
    const { pseudonym, chatConsent, onServer, mustErase } = await withDatabase(readConsent);
    if (mustErase) {
      await sendChatWithdrawal(pseudonym);
      await commit(["chatConsent"], stored.deleteConsentOnServer);
    }
    if (!chatConsent || (onServer === "consent" && !isRepeated)) return;
    await ensureToken(pseudonym);
    // Noted first, as the request may count even when its answer is lost.
    if (!(await noteConsent("unsure"))) return;
    await sendChatConsent(pseudonym);
    await noteConsent("consent");
  });

export const useChatConsentSync = () =>
  useQuery(syncQuery(["chatConsentSync", useProfile().chatConsent], () => syncChatConsent()));

/** Takes effect on the phone at once. The server follows when it can be reached. */
export const withdrawChatConsent = () =>
  commit(["profile", "chat", "chatConsent"], async (db) => {
    await saveProfile(db, { ...(await readProfile(db)), chatConsent: false });
    if ((await stored.readConsentOnServer(db)) !== "nothing") await stored.saveConsentOnServer(db, "toErase");
    const withdrawn = (message) => ({ ...message, isWithdrawn: true });
    await stored.saveChatMessages(db, unansweredOf(await stored.readChatMessages(db)).map(withdrawn));
    await stored.deleteThreadId(db);
  });

/** Whether the server has yet to hear of a withdrawal. */
export const useIsErasurePending = () => useQuery(storedQuery(["chatConsent"], readConsent)).data?.mustErase;
