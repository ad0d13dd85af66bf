export default {
  offer: "Auf dem Startbildschirm ist die App schneller zur Hand und dein Logbuch sicherer.",
  install: "Installieren",
  offerIos: "Safari kann dein Logbuch nach einer Woche Pause löschen. Auf dem Home-Bildschirm bleibt es.",
  showHow: "So geht’s",
  firstTitle: "Installiere zuerst die App",
  first: "Auf dem Home-Bildschirm bleibt dein Logbuch. Safari kann es nach einer Woche Pause löschen.",
  moveTitle: "App installieren",
  move: "Die App auf dem Home-Bildschirm startet leer. Nimm deine Daten deshalb in einer Sicherung mit.",
  backUp: "Jetzt sichern",
  steps: {
    backUp: "Erstelle eine Sicherung und lege sie in „Dateien“ ab.",
    share: "Tippe auf „Teilen“, dann auf „Zum Home-Bildschirm“.",
    enterCode: "Öffne die App dort und gib deinen Code ein.",
    restore: "Öffne die App dort, tippe auf „Sicherung einlesen“ und wähle die Datei.",
  },
  newVersion: "Eine neue Version ist bereit.",
  update: "Jetzt aktualisieren",
};
