export default {
  week: (week) => `Woche ${week}`,
  day: (day) => `Tag ${day}`,
  weekFrom: (date) => `Ab ${date}`,
  unitsDone: (done, total) => `${done} von ${total} Einheiten erledigt`,
  phaseHint: {
    upcoming: "Jeden Tag öffnet sich eine neue Einheit. Getränke kannst du schon jetzt eintragen.",
    completed: "Vier Wochen liegen hinter dir. Alle Einheiten bleiben offen, und du kannst weiter eintragen.",
  },
  status: {
    locked: (date) => `Gesperrt, öffnet ${date}`,
    open: () => "Offen",
    current: () => "Heute",
    done: () => "Erledigt",
  },
  yourTask: "Deine Aufgabe",
  todaysTask: "Aufgabe des Tages",
  openUnit: "Zur heutigen Einheit",
  markDone: "Abhaken",
  done: "Erledigt",
};
