import { Refusal } from "../errors.js";

/** Marks the session as used and holds its row, so that an erasure comes wholly before or after trx. */
export const lockSession = async (trx, id, at) => {
  const [row] = await trx("sessions").where({ id }).update({ last_used_at: at }, ["chat_consent_at"]);
  if (!row) throw new Refusal("invalidToken");
  return { hasChatConsent: row.chat_consent_at !== null };
};
