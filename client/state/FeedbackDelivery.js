import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
import { sendFeedback } from "../api/feedback";
import { useIsOnline } from "../device/connection";
import { readFeedback, saveFeedback } from "../storage/feedback";
import { createErrand } from "./errand";
import { withDataOf } from "./ownData";
import { useProfile } from "./profile";
import { createStore } from "./store";

const store = createStore({ items: [], isStuck: false, errand: null });

const saveAndShow = (profileId, item) =>
  withDataOf(profileId, async (db) => {
    await saveFeedback(db, item);
    return readFeedback(db);
  }).then((items) => store.set({ items }));

const deliverQueued = async (profileId) => {
  const items = await withDataOf(profileId, readFeedback);
  store.set({ items });
  for (const item of items.filter(({ status }) => status === "queued")) {
    const status = await sendFeedback(item).catch((error) => {
      store.set({ isStuck: true });
      throw error;
    });
    await saveAndShow(profileId, { ...item, status, sentAt: status === "sent" ? Date.now() : null });
  }
  store.set({ isStuck: false });
};

/** { items, isStuck (the server could not be reached), queueFeedback (resolves with its id once it is safe on the phone) } */
export const useFeedback = () => {
  const profileId = useProfile().id;
  const { items, isStuck } = store.useStore();

  const queueFeedback = async ({ rating, text }) => {
    const id = randomUUID();
    await saveAndShow(profileId, { id, rating, text, createdAt: Date.now(), status: "queued" });
    store.get().errand?.run();
    return id;
  };

  return { items, isStuck, queueFeedback };
};

/** Sends queued feedback at start and when the connection returns. */
const FeedbackDelivery = () => {
  const { id } = useProfile();
  const isOnline = useIsOnline();

  useEffect(() => {
    const errand = createErrand(() => deliverQueued(id));
    store.set({ errand });
    return () => {
      errand.stop();
      store.reset();
    };
  }, [id]);

  useEffect(() => {
    store.get().errand.run();
  }, [id, isOnline]);

  return null;
};

export default FeedbackDelivery;
