export default {
  week: (week) => `Week ${week}`,
  day: (day) => `Day ${day}`,
  weekFrom: (date) => `From ${date}`,
  unitsDone: (done, total) => `${done} of ${total} units done`,
  phaseHint: {
    upcoming: "A new unit opens each day. You can log your drinks already.",
    completed: "Four weeks are behind you. Every unit stays open, and you can keep logging your drinks.",
  },
  status: {
    locked: (date) => `Locked, opens ${date}`,
    open: () => "Open",
    current: () => "Today",
    done: () => "Done",
  },
  yourTask: "Your task",
  todaysTask: "Today’s task",
  openUnit: "Open today’s unit",
  markDone: "Mark as done",
  done: "Done",
};
