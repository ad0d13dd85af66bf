export default {
  intro:
    "Dein Feedback ist anonym: Gesendet werden nur Bewertung und Text. Antworten können wir deshalb nicht.",
  rating: "Wie gefällt dir die App?",
  ratingHint: "1 heißt schlecht, 5 heißt sehr gut.",
  noRating: "Bitte wähle von 1 (schlecht) bis 5 (sehr gut).",
  outOfFive: (rating) => `${rating} von 5`,
  text: "Dein Kommentar (freiwillig)",
  length: (length, max) => `${length} von ${max} Zeichen. Bitte nenne keine Namen.`,
  noConnection: "Keine Verbindung. Dein Feedback wird gesendet, sobald du wieder online bist.",
  send: "Feedback senden",
  done: "Fertig",
  earlier: "Dein bisheriges Feedback",
  status: { queued: "Wartet auf Versand", sent: "Gesendet", refused: "Nicht angenommen" },
  outcome: {
    queued: { title: "Wird gesendet …" },
    stuck: {
      title: "Keine Verbindung",
      message: "Dein Feedback ist gespeichert und wird gesendet, sobald die Verbindung wieder da ist.",
    },
    sent: { title: "Danke!", message: "Dein Feedback wurde gesendet." },
    refused: {
      title: "Der Server hat es nicht angenommen",
      message: "Dein Text bleibt unten erhalten. Bitte aktualisiere die App.",
    },
  },
};
