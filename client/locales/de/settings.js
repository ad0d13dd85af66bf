export default {
  title: "Einstellungen",
  target: "Dein Ziel",
  targetFromToday: "Ein neues Tagesziel gilt ab heute. Frühere Tage behalten ihres.",
  targetSaved: (amount) => `Ab heute ist dein Tagesziel ${amount}.`,
  consents: "Einwilligungen",
  chatWithdrawal: "Beim Ausschalten wird dein Chat vom Server gelöscht.",
  language: "Sprache",
  deviceLanguage: "Gerät",
  deletion: {
    title: "Daten löschen",
    intro:
      "Entfernt alles von diesem Gerät und löscht deinen Chat und deine Workshop-Plätze auf unserem Server.",
    button: "Alle Daten löschen",
    question: "Alle Daten löschen?",
    warning:
      "Logbuch, eigene Getränke, Fortschritt und Chat sind danach endgültig weg. Exportiere dein Logbuch vorher, wenn du es behalten möchtest.\n\nBist du offline, wird der Teil auf dem Server gelöscht, sobald du die App wieder mit Verbindung öffnest.",
    confirm: "Endgültig löschen",
  },
};
