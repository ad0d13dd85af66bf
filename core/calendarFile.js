import ICAL from "ical.js";

export const CALENDAR_MIME_TYPE = "text/calendar";

const WEEKDAY_CODES = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"];

const component = (name, properties, children = []) => {
  const made = new ICAL.Component(name);
  for (const [key, value] of Object.entries(properties)) if (value) made.addPropertyWithValue(key, value);
  for (const child of children) made.addSubcomponent(child);
  return made;
};

const minutes = (count) => ICAL.Duration.fromSeconds(count * 60);

const calendarTime = (moment) =>
  moment instanceof Date
    ? ICAL.Time.fromJSDate(moment, true)
    : ICAL.Time.fromDateTimeString(`${moment.day}T${moment.time}:00`);

// The library escapes line feeds; the format allows no other control character.
const plainText = (text) => text?.replace(/\r\n?/g, "\n").replace(/[^\P{Cc}\n]/gu, " ");

const alarmOf = ({ title, alarmMinutesBefore }) =>
  component("valarm", {
    action: "DISPLAY",
    description: plainText(title),
    trigger: minutes(-alarmMinutesBefore),
  });

const eventOf = (event, now) =>
  component(
    "vevent",
    {
      uid: plainText(event.uid),
      dtstamp: calendarTime(now),
      dtstart: calendarTime(event.start),
      duration: minutes(event.durationMin),
      rrule:
        event.weekdays &&
        ICAL.Recur.fromData({ freq: "WEEKLY", byday: event.weekdays.map((day) => WEEKDAY_CODES[day - 1]) }),
      summary: plainText(event.title),
      description: plainText(event.description),
      location: plainText(event.location),
      transp: event.isFree && "TRANSPARENT",
      class: "PRIVATE",
    },
    event.alarmMinutesBefore === undefined ? [] : [alarmOf(event)],
  );

/**
 * The text of an .ics file. An event is { uid, title, start, durationMin } and optionally `description`, `location`,
 * `alarmMinutesBefore`, `isFree` (it blocks no time) and `weekdays` (ISO numbers, for a weekly repeat).
 * `start` is a Date for a fixed instant, or { day, time } for that time of day wherever the user is.
 */
export const calendarFile = (events, now) => {
  const calendar = component(
    "vcalendar",
    { version: "2.0", prodid: "-//DHT//Calendar//EN" },
    events.map((event) => eventOf(event, now)),
  );
  return `${calendar}\r\n`;
};
