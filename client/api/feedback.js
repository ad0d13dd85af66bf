import { request, RequestError } from "./http";

// A Wi-Fi sign-in page can answer with any status, so only our server's own verdict is final.
const FINAL_REFUSALS = ["invalidRequest", "invalidJson", "tooLarge"];

/** Resolves with "sent" or "refused", and rejects when it is worth another try. No token goes with it. */
export const sendFeedback = async ({ id, rating, text }) => {
  try {
    const { status, data } = await request("POST", "/feedback", {
      body: { rating, text },
      headers: { "Idempotency-Key": id },
    });
    if (data?.status !== "sent") throw new RequestError("badResponse", status);
    return "sent";
  } catch (error) {
    if (FINAL_REFUSALS.includes(error.code)) return "refused";
    throw error;
  }
};
