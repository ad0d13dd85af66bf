import { requestInSession } from "./session";

export const giveChatConsent = (pseudonym) => requestInSession(pseudonym, "PUT", "/chat/consent");

/** Also erases the server's copy of the thread. */
export const withdrawChatConsent = (pseudonym) => requestInSession(pseudonym, "DELETE", "/chat/consent");
