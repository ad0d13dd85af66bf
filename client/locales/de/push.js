export default {
  labels: { tip: "Dein Tagesquiz", reminder: "Erinnerungen an deine Momente", drankIt: "Getrunken" },
  needsOpenPage: "Im Browser erscheinen Mitteilungen nur, solange diese Seite geöffnet ist.",
  time: "Uhrzeit",
  timeIncomplete: (saved) => `Bitte gib Stunde und Minute an. Bis dahin bleibt es bei ${saved} Uhr.`,
  asleep: (time) => `Um ${time} Uhr, wenn das Tagesquiz kommt, schläfst du.`,
  moveTo: (time) => `Tagesquiz auf ${time} Uhr legen`,
  denied: "Dein Handy lässt keine Mitteilungen dieser App zu. Erlaube sie in den Systemeinstellungen.",
  openSettings: "Einstellungen öffnen",
  deniedInBrowser:
    "Dein Browser lässt keine Mitteilungen dieser Seite zu. Erlaube sie über das Symbol neben der Adresse.",
  checkAgain: "Erneut prüfen",
  unsupported: {
    tip: "Dieser Browser kann keine Mitteilungen anzeigen. Das Tagesquiz findest du immer auf der Startseite.",
    reminder:
      "Dieser Browser kann keine Mitteilungen anzeigen. Mit der Kalenderdatei erinnert dich dein Kalender.",
  },
  waiting: "Keine Verbindung. Die nächsten Tipps werden geladen, sobald sie wieder da ist.",
};
