export default {
  title: "Einstellungen",
  training: "Dein Training",
  target: "Tagesziel",
  targetFromDoctor: "Herz, Nieren oder Leber erkrankt? Lass dein Ziel ärztlich festlegen.",
  saveTarget: "Ab heute verwenden",
  targetSaved: (amount) => `Ab heute ist dein Tagesziel ${amount}.`,
  startDate: {
    field: "Tag 1 deines Trainings",
    upcoming: ({ daysToGo }) =>
      daysToGo === 1 ? "Du startest morgen." : `Du startest in ${daysToGo} Tagen.`,
    running: ({ dayNumber }) => `Heute ist Tag ${dayNumber} von 28.`,
    completed: () => "Deine vier Wochen sind vorbei.",
    kept: "Dein Logbuch, erledigte Einheiten und Notizen bleiben, wie sie sind.",
    saved: (day) => `Dein Startdatum ist der ${day}.`,
  },
  language: "Sprache",
  deviceLanguage: "Gerät",
  consents: "Einwilligungen",
  chatInShort:
    "Dein Chat, auch zur Gesundheit, bleibt unter Pseudonym bis 30 Tage nach der letzten Nachricht gespeichert.",
  wording: "Worin du einwilligst",
  withdrawal:
    "Beides ist freiwillig und lässt sich jederzeit ausschalten. Der Chat wird dann auf unserem Server gelöscht.",
  data: "Deine Daten",
  app: "Diese App",
  deletion: {
    button: "Alle Daten löschen",
    question: "Alle Daten löschen?",
    warning:
      "Alles auf diesem Gerät ist danach endgültig weg, ebenso dein Chat und deine Workshop-Plätze auf unserem Server. Erstelle vorher eine Sicherung, wenn du dein Logbuch behalten möchtest.\n\nBist du offline, wird der Teil auf dem Server gelöscht, sobald du die App wieder mit Verbindung öffnest.",
    confirm: "Endgültig löschen",
  },
};
