import { DateTime } from "luxon";
import { checkIds } from "../reading/crossChecks.js";
import * as fields from "../reading/fields.js";
import { readYamlList } from "../reading/yamlFile.js";

const { day, fault, group, optional, optionalList, translated } = fields;

/** How many sessions of a weekly series can be booked at a time. */
const SESSIONS_AHEAD = 4;
const SESSION_ID = /^(.+)-(\d{4}-\d{2}-\d{2})$/;

const workshop = group({
  id: fields.id,
  topic: translated,
  date: optional(day),
  every: optional(fields.weekday),
  time: fields.time,
  timeZone: fields.timeZone,
  from: optional(day),
  until: optional(day),
  except: optionalList(day),
  capacity: fields.wholeNumber(1, 1000),
  joinInfo: translated,
  link: optional(fields.link),
})
  .refine(
    ({ date, every }) => (date === null) !== (every === null),
    fault(
      'needs either "date" or "every"',
      'Use "date" for a single session and "every" for a weekly series.',
    ),
  )
  .refine(
    ({ every, from, until, except }) => every !== null || !(from || until || except.length > 0),
    fault('has "from", "until" or "except" but is not a weekly series', 'Remove them, or use "every".'),
  )
  .refine(({ from, until }) => !from || !until || from <= until, {
    path: ["until"],
    ...fault('lies before "from"', "Correct one of the two dates."),
  });

const calendarDay = (date) => DateTime.fromISO(date, { zone: "utc" });

const startOn = (date, { time, timeZone }) => DateTime.fromISO(`${date}T${time}`, { zone: timeZone });

const nextDatesOf = (series, now) => {
  const today = DateTime.fromJSDate(now, { zone: series.timeZone }).toISODate();
  const first = calendarDay(series.from && series.from > today ? series.from : today);
  const dates = [];
  for (
    let next = first.set({ weekday: series.every });
    dates.length < SESSIONS_AHEAD;
    next = next.plus({ weeks: 1 })
  ) {
    const date = next.toISODate();
    if (series.until && date > series.until) break;
    if (next >= first && !series.except.includes(date) && startOn(date, series) > now) dates.push(date);
  }
  return dates;
};

const sessionsOf = (entry, now) => {
  const { topic, capacity, joinInfo, link } = entry;
  const session = (id, date) => ({
    id,
    topic,
    startsAt: startOn(date, entry).toJSDate().toISOString(),
    capacity,
    joinInfo,
    link,
  });
  // The id holds the date and not the time, so seats survive a change of time, topic or capacity.
  if (entry.every) return nextDatesOf(entry, now).map((date) => session(`${entry.id}-${date}`, date));
  return startOn(entry.date, entry) > now ? [session(entry.id, entry.date)] : [];
};

/** The sessions that start after `now`, soonest first. The list holds until the first of them starts. */
export const upcomingSessions = (workshops, now) =>
  workshops.flatMap((entry) => sessionsOf(entry, now)).sort((a, b) => a.startsAt.localeCompare(b.startsAt));

/** The session with this id, past or future, with its time zone. Undefined once the editor has removed it. */
export const findSession = (workshops, id) => {
  const [, seriesId, date] = id.match(SESSION_ID) ?? [];
  const entry = workshops.find((other) => other.id === (other.every ? seriesId : id));
  if (!entry) return undefined;
  const [session] = sessionsOf(entry, new Date(startOn(entry.date ?? date, entry) - 1));
  return session?.id === id ? { ...session, timeZone: entry.timeZone } : undefined;
};

const checkSchedule = (place, entry, ids, now) => {
  const [, seriesId] = entry.id.match(SESSION_ID) ?? [];
  if (ids.has(seriesId)) {
    place
      .at("id")
      .error(`This id is kept for a session of "${seriesId}".`, "Choose one that ends differently.");
  }
  if (entry.date && startOn(entry.date, entry).toFormat("HH:mm") !== entry.time) {
    place.at("time").error("The clocks go forward that night and skip this time.", "Choose another time.");
  }
  if (entry.every) {
    for (const date of entry.except.filter((skipped) => calendarDay(skipped).weekday !== entry.every)) {
      place.at("except").error(`${date} is not on the weekday of the series.`, "Correct the date.");
    }
  }
  if (sessionsOf(entry, now).length === 0) {
    place.warn(
      "This workshop has no session in the future, so it is not shown.",
      "Remove it, or correct its dates.",
    );
  }
};

export const readWorkshops = (folder, now) => {
  const places = readYamlList(folder, "workshops.yaml") ?? [];
  const ids = checkIds(places);
  return places.map((place) => {
    const entry = place.parse(workshop);
    if (entry) checkSchedule(place, entry, ids, now);
    return entry;
  });
};

/** The public view of sessions, which leaves out the registrants' link. */
export const sessionsIn = (language, sessions) =>
  sessions.map(({ id, topic, startsAt, capacity, joinInfo }) => ({
    id,
    topic: topic[language],
    startsAt,
    capacity,
    joinInfo: joinInfo[language],
  }));
