export default {
  title: ["Mach es zu ", "deinem", " Training"],
  intro: "Tagesziel und Einwilligungen kannst du später in den Einstellungen ändern.",
  push: "Tägliches Quiz als Mitteilung",
  pushDescription:
    "Eine Mitteilung am Tag mit Tipp und Frage. Unser Server erhält dafür nur einen Zufallsschlüssel und dein Pseudonym.",
  chat: "Chat mit einer Fachkraft",
  chatDescription:
    "Ich willige ein, dass meine Nachrichten, auch zu meiner Gesundheit, unter Pseudonym bis 30 Tage nach der letzten Nachricht gespeichert werden.",
  target: "Tagesziel in ml",
  targetHint:
    "Für die meisten Erwachsenen passen 1.500 ml. Bei Herz-, Nieren- oder Lebererkrankungen legt deine Ärztin oder dein Arzt die Menge fest.",
  start: "Start",
  pickDate: "Datum wählen",
  startDate: "Startdatum",
  startDateError: (min, max) => `Bitte wähle einen Tag vom ${min} bis zum ${max}.`,
  continue: "Los geht’s",
};
