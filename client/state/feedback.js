import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { sendFeedback } from "../api/feedback";
import { readFeedback, saveFeedback } from "../storage/feedback";
import { commit, storedQuery, syncQuery } from "./queries";

const save = (item) => commit(["feedback"], (db) => saveFeedback(db, item));

export const useFeedback = () => useQuery(storedQuery(["feedback"], readFeedback)).data ?? [];

/** Resolves with the item's id once it is safe on the phone. */
export const queueFeedback = async ({ rating, text }) => {
  const id = randomUUID();
  await save({ id, rating, text, createdAt: Date.now(), status: "queued" });
  return id;
};

const deliver = async (item, signal) => {
  const status = await sendFeedback(item);
  if (!signal.aborted) await save({ ...item, status, sentAt: status === "sent" ? Date.now() : null });
};

/** Sends the queued items, oldest first. Tells whether the server is out of reach. */
export const useFeedbackDelivery = () => {
  const item = useFeedback().find(({ status }) => status === "queued");
  const delivery = useQuery({
    ...syncQuery(["feedbackDelivery", item?.id], (signal) => deliver(item, signal)),
    enabled: Boolean(item),
  });
  return { isStuck: delivery.failureCount > 0 };
};
