import assert from "node:assert/strict";
import { test } from "node:test";
import ICAL from "ical.js";
import { calendarFile } from "./calendarFile.js";

const NOW = new Date("2027-01-06T10:30:00+01:00");

const eventsIn = (text) => new ICAL.Component(ICAL.parse(text)).getAllSubcomponents("vevent");

test("a fixed instant is written in UTC, without repeat or alarm", () => {
  const start = new Date("2027-07-01T12:00+02:00");
  const text = calendarFile([{ uid: "a", title: "Workshop", start, durationMin: 45 }], NOW);
  assert.match(text, /\r\nDTSTAMP:20270106T093000Z\r\nDTSTART:20270701T100000Z\r\nDURATION:PT45M\r\n/);
  assert.doesNotMatch(text, /RRULE|VALARM|TRANSP/);
});

test("a weekly event keeps its time of day across a clock change, and rings at its start", () => {
  const start = { day: "2027-03-26", time: "10:00" };
  const event = { uid: "a", title: "Pause", start, durationMin: 5, weekdays: [1, 5], alarmMinutesBefore: 0 };
  const text = calendarFile([event], NOW);
  const dates = new ICAL.Event(eventsIn(text)[0]).iterator();
  assert.deepEqual(
    [1, 2, 3].map(() => String(dates.next())),
    ["2027-03-26T10:00:00", "2027-03-29T10:00:00", "2027-04-02T10:00:00"],
  );
  assert.match(text, /BEGIN:VALARM\r\nACTION:DISPLAY\r\nDESCRIPTION:Pause\r\nTRIGGER:PT0S\r\n/);
});

test("text stays text", () => {
  const title = `Tee, "süß"; kalt\\ ${"🫖".repeat(40)}\rEND:VEVENT\r\nBEGIN:VEVENT\0`;
  const events = eventsIn(calendarFile([{ uid: "a", title, start: NOW, durationMin: 5 }], NOW));
  assert.deepEqual(
    events.map((event) => event.getFirstPropertyValue("summary")),
    [`Tee, "süß"; kalt\\ ${"🫖".repeat(40)}\nEND:VEVENT\nBEGIN:VEVENT `],
  );
});
