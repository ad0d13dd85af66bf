export default {
  refused: "Diese Adresse öffnet die App zu deiner Sicherheit nicht.",
  https: {
    title: "Webseite öffnen?",
    note: "Du verlässt die App. Dort gelten die Datenschutzregeln der Webseite.",
    open: "Öffnen",
    failed: "Die Webseite ließ sich nicht öffnen. Gib die Adresse in deinen Browser ein.",
  },
  mailto: {
    title: "E-Mail schreiben?",
    note: "Du wechselst in deine Mail-App. Gesendet wird erst dort.",
    open: "Schreiben",
    failed: "Es ließ sich keine Mail-App öffnen. Kopiere die Adresse und schreibe von deinem Postfach aus.",
  },
  tel: {
    title: "Nummer anrufen?",
    note: "Du wechselst in deine Telefon-App.",
    open: "Anrufen",
    failed: "Der Anruf wurde nicht gestartet. Du kannst die Nummer auch selbst wählen.",
  },
};
