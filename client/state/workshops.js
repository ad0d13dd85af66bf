import { useCallback, useEffect, useReducer, useRef } from "react";
import { bookSeat, cancelSeat, fetchWorkshops } from "../api/workshops";
import { useIsOnline } from "../device/connection";
import { useNow } from "./clock";
import { readSeats, replaceSeats } from "../storage/seats";
import { useLocale } from "./locale";
import { withDataOf } from "./ownData";
import { useProfile } from "./profile";

// The server lists a workshop only until it starts, so the phone keeps the link for those who join late.
const LINK_KEPT_MS = 2 * 3_600_000;

const merge = (state, changes) => ({ ...state, ...changes });
const startOf = ({ startsAt }) => Date.parse(startsAt);
const isJoinable = (seat, now) => now < startOf(seat) + LINK_KEPT_MS;

/** The user's started workshops, then the server's list; or all of the user's seats while there is no list. */
const combined = (seats, listed, now) => {
  const isListed = (seat) => listed?.some(({ id }) => id === seat.id);
  const own = seats.filter((seat) => !listed || (startOf(seat) <= now && !isListed(seat)));
  return [...own, ...(listed ?? [])].filter((workshop) =>
    workshop.nickname === null ? now < startOf(workshop) : isJoinable(workshop, now),
  );
};

/** `status` is "loading", "loaded", "offline" or "failed". Bookings are never queued: a failure rejects. */
export const useWorkshops = () => {
  const { id: profileId, pseudonym } = useProfile();
  const { language } = useLocale();
  const isOnline = useIsOnline();
  const now = useNow().getTime();
  const [{ seats, listed, status }, update] = useReducer(merge, {
    seats: [],
    listed: null,
    status: "loading",
  });
  const latestLoad = useRef(0);

  // The seats on the phone are a copy; the server's are the ones that count.
  const changeSeats = useCallback(
    (change) =>
      withDataOf(profileId, async (db) => {
        const changed = change(await readSeats(db));
        await replaceSeats(db, changed);
        update({ seats: changed });
      }).catch(() => {}),
    [profileId],
  );

  const reload = useCallback(async () => {
    const load = ++latestLoad.current;
    update({ status: "loading" });
    const fresh = await fetchWorkshops(pseudonym, language).catch(() => null);
    if (load !== latestLoad.current) return;
    if (!fresh) return update({ status: "failed" });
    update({ listed: fresh, status: "loaded" });
    await changeSeats((stored) =>
      combined(stored, fresh, Date.now()).filter(({ nickname }) => nickname !== null),
    );
  }, [pseudonym, language, changeSeats]);

  useEffect(() => {
    changeSeats((stored) => stored.filter((seat) => isJoinable(seat, Date.now())));
  }, [changeSeats]);

  useEffect(() => {
    if (isOnline) reload();
  }, [reload, isOnline]);

  const changeBooking = async (request) => {
    try {
      const changed = await request;
      // A list that is still on its way may be older than this answer.
      latestLoad.current++;
      update({
        listed: listed?.map((workshop) => (workshop.id === changed.id ? changed : workshop)) ?? null,
      });
      changeSeats((stored) => [
        ...stored.filter(({ id }) => id !== changed.id),
        ...(changed.nickname === null ? [] : [changed]),
      ]);
      reload();
    } catch (error) {
      if (error.code !== "stopped") reload();
      throw error;
    }
  };

  return {
    status: isOnline ? status : "offline",
    workshops: combined(seats, listed, now).map((workshop) => ({
      ...workshop,
      hasStarted: startOf(workshop) <= now,
      freeSeats:
        workshop.capacity === undefined ? null : Math.max(0, workshop.capacity - workshop.registered),
    })),
    reload,
    register: ({ id }, nickname) => changeBooking(bookSeat(pseudonym, language, id, nickname)),
    cancel: (workshop) =>
      changeBooking(
        cancelSeat(pseudonym, workshop).then(() => ({
          ...workshop,
          nickname: null,
          link: null,
          registered: workshop.registered - 1,
        })),
      ),
  };
};
