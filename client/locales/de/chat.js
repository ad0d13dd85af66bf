export default {
  hours: "Chatzeiten",
  allDay: "rund um die Uhr",
  timeZone: (zone) => `Zeitzone: ${zone}`,
  pseudonym: "Dein Pseudonym",
  privacy: "Die Fachkraft sieht nur dein Pseudonym und was du hier schreibst, nie dein Logbuch.",
  emergency:
    "Dies ist kein Notdienst. Wähle im Notfall die 112, für den ärztlichen Bereitschaftsdienst die 116117.",
  consentTitle: "Der Chat braucht deine Einwilligung",
  withdrawal:
    "Du kannst sie jederzeit in den Einstellungen widerrufen. Deine Nachrichten werden dann auf unserem Server gelöscht.",
  agree: "Einwilligen und Chat öffnen",
  closed: "Der Chat ist geschlossen.",
  closedShort: "Geschlossen",
  closedUntil: (day, from, to) => `Der Chat ist geschlossen. Nächste Chatzeit: ${day}, ${from}–${to} Uhr.`,
  empty: "Was möchtest du zum Trinken wissen? Die Antwort wartet hier auf dich.",
  saveFailed:
    "Dieses Gerät konnte die neuesten Nachrichten nicht speichern. Schaffe Platz und starte die App neu.",
  unread: (count) => (count === 1 ? "1 neue Antwort" : `${count} neue Antworten`),
  withdrawTitle: "Einwilligung zum Chat widerrufen?",
  withdrawMessage:
    "Dein Chat wird auf unserem Server gelöscht, offene Fragen werden nicht mehr beantwortet. Dieses Gerät behält seine Kopie.",
  withdraw: "Widerrufen",
  erasurePending:
    "Dein Chat ist auf unserem Server noch nicht gelöscht. Die App holt das nach, sobald sie eine Verbindung hat.",
  messages: "Nachrichten",
  earlier: "Frühere Nachrichten zeigen",
  you: "Du",
  expert: "Fachkraft",
  input: "Deine Frage",
  send: "Senden",
  resend: "Erneut senden",
  status: {
    sending: "Wird gesendet …",
    sent: "Gesendet",
    failed: "Fehlgeschlagen",
    withdrawn: "Zurückgezogen",
  },
  refusal: {
    chatClosed: "Der Chat war schon geschlossen.",
    tooManyRequests: "Zu viele Nachrichten auf einmal. Bitte warte eine Minute.",
    unknownThread: "Dieses Gespräch wurde gelöscht.",
  },
  discardTitle: "Diese Nachricht verwerfen?",
  mayHaveArrived: "Sie kann trotzdem angekommen sein. Dann wird sie gelesen und erscheint hier wieder.",
  textError: {
    tooLong: (max) => `Bitte kürze den Text auf ${max} Zeichen.`,
    badCharacters: () => "Der Text enthält unsichtbare Steuerzeichen. Bitte tippe den eingefügten Teil neu.",
  },
};
