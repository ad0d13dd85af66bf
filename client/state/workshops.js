import { bookingsOf, syncSeats, workshopsOf } from "@drinking-habit/core/services/workshops";
import { useQuery } from "@tanstack/react-query";
import { bookSeat, cancelSeat, fetchWorkshops } from "../api/workshops";
import { readSeats, replaceSeats } from "../storage/seats";
import { useNow } from "./clock";
import { useContent } from "./content";
import { useLocale } from "./locale";
import { useProfile } from "./profile";
import { commit, invalidate, queryClient, storedQuery, useIsOnline } from "./queries";

const MINUTE_MS = 60_000;

const useSeats = () => useQuery(storedQuery(["seats"], readSeats)).data ?? [];

const changeSeats = (change) =>
  commit(["seats"], async (db) => replaceSeats(db, change(await readSeats(db))));

// The server's seats are the ones that count, so a failure to copy them fails no request.
const copySeats = (change) => changeSeats(change).catch(() => {});

const without = (seats, { id }) => seats.filter((seat) => seat.id !== id);

/** The server's list. Each answer brings the phone's seats up to date. */
const useList = (options) => {
  const { pseudonym } = useProfile();
  const { language } = useLocale();
  const queryFn = async ({ signal }) => {
    const listed = await fetchWorkshops(pseudonym, language);
    if (!signal.aborted) await copySeats((seats) => syncSeats(seats, listed, Date.now()));
    return listed;
  };
  return useQuery({
    queryKey: ["workshops", language],
    queryFn,
    staleTime: 0,
    gcTime: 0,
    refetchOnReconnect: true,
    ...options,
  });
};

/** The booking to show on Home, if any. Only someone who has one asks the server for changes. */
export const useNextBooking = () => {
  const seats = useSeats();
  useList({ enabled: seats.length > 0, refetchInterval: 5 * MINUTE_MS });
  return bookingsOf(seats, useNow())[0];
};

/** The user has seen that this booked workshop was moved or removed. */
export const dismissChange = (workshop) =>
  changeSeats((seats) =>
    without(seats, workshop).concat(workshop.isRemoved ? [] : { ...workshop, movedFrom: null }),
  );

/** `status` is "pending", "success", "error" or "offline". Bookings are never queued: a failure rejects. */
export const useWorkshops = () => {
  const { pseudonym } = useProfile();
  const { language } = useLocale();
  const content = useContent();
  const list = useList({ refetchInterval: MINUTE_MS });
  const status = useIsOnline() ? list.status : "offline";

  /** The workshop as the server now has it, or as it was if the server is out of reach. */
  const refresh = async (workshop) => {
    await invalidate("workshops");
    const { data, error } = queryClient.getQueryState(["workshops", language]) ?? {};
    return error ? workshop : data?.find(({ id }) => id === workshop.id);
  };

  // A request whose answer was lost may have counted, so the list has the last word.
  const changeBooking = async (workshop, request) => {
    try {
      const held = syncSeats([], [(await request) ?? []].flat(), Date.now());
      await copySeats((seats) => [...without(seats, workshop), ...held]);
      await invalidate("workshops");
    } catch (error) {
      const current = await refresh(workshop);
      if (!current || current.nickname === workshop.nickname) throw error;
    }
  };

  return {
    status,
    workshops: workshopsOf(useSeats(), status === "success" ? list.data : content.workshops, useNow()),
    reload: () => invalidate("workshops"),
    refresh,
    register: (workshop, nickname) =>
      changeBooking(workshop, bookSeat(pseudonym, language, workshop.id, nickname)),
    cancel: (workshop) => changeBooking(workshop, cancelSeat(pseudonym, workshop)),
  };
};
