import assert from "node:assert/strict";
import { test } from "node:test";
import { bookingsOf, syncSeats, workshopsOf } from "./workshops.js";

const at = (day, time = "11:00") => `2027-01-${day}T${time}:00.000Z`;
const NOW = Date.parse(at(10));

const listed = (id, startsAt, changes) => ({
  id,
  topic: id,
  startsAt,
  capacity: 10,
  registered: 3,
  joinInfo: "Online",
  nickname: "Kim",
  link: "https://meet.example/a",
  ...changes,
});

const seatsAfter = (...lists) => lists.reduce((seats, list) => syncSeats(seats, list, NOW), []);

test("a moved seat remembers the start that its holder knew, until it is moved back", () => {
  const lists = [12, 13, 14].map((day) => [listed("a", at(day))]);
  assert.equal(seatsAfter(lists[0])[0].movedFrom, null);
  const [{ startsAt, movedFrom }] = seatsAfter(...lists);
  assert.deepEqual([startsAt, movedFrom], [at(14), at(12)]);
  assert.equal(seatsAfter(...lists, lists[0])[0].movedFrom, null);
  assert.equal(seatsAfter(lists[0], [listed("a", at("09"))])[0].movedFrom, at(12));
});

test("a removed workshop stays as a notice without a link, and comes back whole", () => {
  const list = [listed("a", at(12))];
  const [{ isRemoved, link }] = seatsAfter(list, [], []);
  assert.deepEqual([isRemoved, link], [true, null]);
  assert.deepEqual(seatsAfter(list, [], list), seatsAfter(list));
  assert.deepEqual(seatsAfter(list, [listed("a", at(12), { nickname: null })]), []);
});

test("a change leads the bookings, and a booking ends two hours after its start", () => {
  const seats = seatsAfter([listed("a", at(12)), listed("b", at(13))], [listed("a", at(12))]);
  const shown = (moment) =>
    bookingsOf(seats, Date.parse(moment)).map(({ id, hasStarted }) => `${id} ${hasStarted}`);
  assert.deepEqual(shown(at(12, "12:59")), ["b false", "a true"]);
  assert.deepEqual(shown(at(12, "13:00")), ["b false"]);
});

test("the cached schedule shows with the user's booking and without counts", () => {
  const list = [
    listed("past", at("09"), { nickname: null }),
    listed("a", at(12), { nickname: null, registered: 11 }),
    listed("b", at(13)),
  ];
  const shown = (schedule) =>
    workshopsOf(seatsAfter(list), schedule, NOW).map(
      ({ id, nickname, freeSeats }) => `${id} ${nickname} ${freeSeats}`,
    );
  assert.deepEqual(shown(list), ["a null 0", "b Kim 7"]);
  assert.deepEqual(shown(list.map(({ id, startsAt, capacity }) => ({ id, startsAt, capacity }))), [
    "a null null",
    "b Kim null",
  ]);
});
