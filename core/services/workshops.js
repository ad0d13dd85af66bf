// How long after its start a booking stays in view, with its link, for those who join late.
const KEPT_AFTER_START_MS = 2 * 3_600_000;

const soonestFirst = (a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt);

// Someone whose workshop was moved into the past still expects it at the old time.
const isCurrent = ({ startsAt, movedFrom }, now) =>
  [startsAt, movedFrom].some((start) => now < Date.parse(start) + KEPT_AFTER_START_MS);

/**
 * The phone's copy of its seats, brought in line with the server's list. Until the user has seen a change, a
 * seat keeps it: `movedFrom` is the start that they knew, and `isRemoved` says that the workshop is off.
 */
export const syncSeats = (seats, listed, now) => {
  const held = listed
    .filter(({ nickname }) => nickname !== null)
    .map(({ id, topic, startsAt, joinInfo, nickname, link }) => {
      const known = seats.find((seat) => seat.id === id);
      const knownStart = known?.movedFrom ?? known?.startsAt ?? startsAt;
      const movedFrom = knownStart === startsAt ? null : knownStart;
      return { id, topic, startsAt, joinInfo, nickname, link, movedFrom, isRemoved: false };
    });
  const removed = seats
    .filter((seat) => !listed.some(({ id }) => id === seat.id))
    .map((seat) => ({ ...seat, link: null, isRemoved: true }));
  return [...held, ...removed].filter((seat) => isCurrent(seat, now));
};

const hasChanged = ({ movedFrom, isRemoved }) => Boolean(movedFrom || isRemoved);

/** The seats to show: those with a change that the user has yet to see, then the soonest. */
export const bookingsOf = (seats, now) =>
  seats
    .filter((seat) => isCurrent(seat, now))
    .sort((a, b) => hasChanged(b) - hasChanged(a) || soonestFirst(a, b))
    .map((seat) => ({ ...seat, hasStarted: Date.parse(seat.startsAt) <= now }));

/**
 * The user's bookings and the upcoming workshops, soonest first. `schedule` is the server's list or the content
 * file's, which has no counts: `freeSeats` is null then.
 */
export const workshopsOf = (seats, schedule, now) => {
  const bookings = bookingsOf(seats, now);
  const others = schedule
    .filter(({ id, startsAt }) => now < Date.parse(startsAt) && !bookings.some((seat) => seat.id === id))
    .map((workshop) => ({ nickname: null, link: null, ...workshop }));
  return [...bookings, ...others].sort(soonestFirst).map((workshop) => {
    const { capacity, registered } = schedule.find(({ id }) => id === workshop.id) ?? {};
    return {
      ...workshop,
      capacity,
      freeSeats: registered === undefined ? null : Math.max(0, capacity - registered),
    };
  });
};
