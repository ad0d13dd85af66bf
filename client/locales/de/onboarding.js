export default {
  step: (number, count) => `Schritt ${number} von ${count}`,
  cards: [
    {
      title: ["In vier Wochen ", "besser", " trinken"],
      text: "Jeden Tag eine kurze Einheit und eine Aufgabe, die in deinen Alltag passt.",
    },
    {
      title: ["Sieh, was ", "drin", " ist"],
      text: "Einmal tippen, schon ist dein Getränk eingetragen. Grün, Gelb und Rot zeigen dir Zucker, Koffein und Alkohol.",
    },
    {
      title: ["Dein Logbuch bleibt ", "privat", ""],
      text: "Es liegt nur auf diesem Gerät. Weder Krankenkasse noch Arbeitgeber sehen es.",
    },
  ],
  cardOf: (number, count) => `Karte ${number} von ${count}`,
  invites: "lädt dich zum Trinktraining ein.",
  code: "Programmcode",
  codeHint: "Du bekommst ihn von deinem Betrieb oder deiner Krankenkasse.",
  join: "Programm starten",
  privacy: "Kein Konto, kein Name, keine Mailadresse. Was du einträgst, bleibt auf diesem Gerät.",
  readPrivacy: "Datenschutz",
  expert: "Für Fachkräfte",
  blankCode: "Bitte gib deinen Programmcode ein.",
  unknownCode: "Diesen Code kennen wir nicht. Bitte prüfe die Schreibweise.",
  failure: {
    unreachable: "Keine Verbindung. Für den ersten Start braucht die App einmal Internet.",
    timeout: "Der Server antwortet gerade nicht.",
    serverError: "Der Server ist gerade nicht verfügbar. Bitte versuche es in ein paar Minuten noch einmal.",
    badResponse: "Die Antwort kam nicht von unserem Server. Musst du dich erst im WLAN anmelden?",
    tooManyRequests: "Zu viele Versuche aus diesem Netz. Bitte probiere es später noch einmal.",
    other: "Das Programm konnte nicht geladen werden.",
  },
};
