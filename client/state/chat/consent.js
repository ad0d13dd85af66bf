import { giveChatConsent, withdrawChatConsent } from "../../api/chatConsent";
import { ensureToken, existingToken } from "../../api/session";
import { readConsentOnServer, saveConsentOnServer } from "../../storage/chatConsent";
import { createErrand } from "../errand";
import { withDataOf } from "../ownData";

/** Brings the server in line with the user's latest choice. A withdrawal erases, even if consent has since returned. */
export const createConsentSync = ({ id, pseudonym }) => {
  let isGiven = false;
  let wasWithdrawn = false;
  let mustConfirm = false;

  const note = (onServer) => withDataOf(id, (db) => saveConsentOnServer(db, onServer));

  const errand = createErrand(async () => {
    let onServer = await withDataOf(id, readConsentOnServer);
    if (onServer === "toErase" || (wasWithdrawn && onServer !== "nothing")) {
      await note("toErase");
      await withdrawChatConsent(pseudonym);
      await note((onServer = "nothing"));
    }
    wasWithdrawn = false;
    if (!isGiven || (onServer === "consent" && !mustConfirm)) return;
    if (onServer === "nothing") {
      await ensureToken(pseudonym);
      // Noted first, as the request may count even when its answer is lost.
      await note("unsure");
    }
    await giveChatConsent(pseudonym);
    await note("consent");
    mustConfirm = false;
  });

  return {
    choose: (hasConsent) => {
      isGiven = hasConsent;
      wasWithdrawn ||= !hasConsent;
      errand.run();
    },
    /** The socket's credentials. Consent is confirmed each time, which also renews an expired session. */
    authorise: async () => {
      mustConfirm = true;
      await errand.run();
      return { token: await existingToken() };
    },
    stop: errand.stop,
  };
};
