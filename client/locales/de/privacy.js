const SENT = "Was gesendet wird";
const KEPT = "Wie lange es bleibt";

export default {
  title: "Datenschutz",
  summary:
    "Es gibt kein Konto, keine Werbung und kein Tracking. Die App spricht nur mit ihrem eigenen Server. Weder deine Krankenkasse noch dein Arbeitgeber erfährt, was du einträgst.",
  sections: [
    {
      title: "Auf diesem Gerät",
      facts: [
        [
          "Was hier bleibt",
          "Logbuch, eigene Getränke, Tagesziele, Startdatum, Trainingsfortschritt, Notizen, Challenges, Quizantworten und dein Plan: Aufsteh- und Schlafenszeit, Angaben zu Schwangerschaft und ärztlicher Trinkmenge, Gläser, Momente und Tausch. Sie werden nie gesendet, und die Handy-App hält sie aus Cloud-Sicherungen heraus.",
        ],
        [
          KEPT,
          "Bis du sie löschst oder die App entfernst. Eine exportierte Datei liegt allein in deiner Hand.",
        ],
      ],
    },
    {
      title: "Erinnerungen und Kalender",
      facts: [
        [
          SENT,
          "Nichts. Dein Gerät plant Erinnerungen selbst. Sie zeigen Moment, Getränk und Menge aus deinem Plan, je nach Gerät auch auf dem Sperrbildschirm, aber nichts aus deinem Logbuch.",
        ],
        [
          KEPT,
          "Bis du sie ausschaltest. Die Kalenderdatei enthält nur Wochentage und Uhrzeiten. Termine in deinem Kalender kann die App weder ändern noch löschen.",
        ],
      ],
    },
    {
      title: "Teilnahmebescheinigung",
      facts: [
        [
          SENT,
          "Nichts. Sie entsteht auf diesem Gerät. Wer sie von dir bekommt, erfährt, dass du teilgenommen hast.",
        ],
        [KEPT, "Die App behält weder den Namen, den du eintippst, noch das PDF."],
      ],
    },
    {
      title: "Inhalte und Videos",
      facts: [
        [
          SENT,
          "Dein Programmcode und die Sprache, um Texte und Getränkeliste zu laden, und der Name eines Videos, das du abspielst. Nichts in diesen Anfragen verrät, wer du bist.",
        ],
        [KEPT, "Es wird nicht gespeichert."],
      ],
    },
    {
      title: "Dein Pseudonym",
      facts: [
        [
          SENT,
          "Ein Zufallsschlüssel und ein Pseudonym, das die App erzeugt, sobald du Mitteilungen oder den Chat nutzt oder einen Workshop buchst. Der Server speichert das Pseudonym, einen Fingerabdruck des Schlüssels und die letzte Nutzung, aber nie deinen Programmcode.",
        ],
        [KEPT, "Bis 180 Tage nach der letzten Nutzung oder bis du alle Daten löschst."],
      ],
    },
    {
      title: "Tägliche Mitteilung",
      facts: [
        [
          SENT,
          "Deine Einwilligung, die Sprache und das heutige Datum, unter deinem Pseudonym. Der Server antwortet mit den nächsten Tipps, und dein Gerät zeigt sie selbst an. Kein Push-Dienst ist beteiligt.",
        ],
        [KEPT, "Gespeichert wird nur der Zeitpunkt deiner Einwilligung, bis du die Mitteilung ausschaltest."],
      ],
    },
    {
      title: "Chat",
      facts: [
        [
          SENT,
          "Deine Einwilligung und deine Nachrichten mit Uhrzeit, unter deinem Pseudonym. Die Fachkräfte lesen sie. Lass deinen Namen weg, wenn du unerkannt bleiben möchtest. Bis 30 Tage nach der letzten Nachricht bleibt die geöffnete App verbunden, um Antworten zu empfangen.",
        ],
        [
          KEPT,
          "Auf dem Server bis 30 Tage nach der letzten Nachricht oder bis du deine Einwilligung widerrufst. Dieses Gerät behält eine eigene Kopie.",
        ],
      ],
    },
    {
      title: "Workshops",
      facts: [
        [
          SENT,
          "Die Sprache, um die Liste zu laden, und dein Pseudonym, falls der Server es schon kennt, um deine Plätze zu zeigen. Solange du einen Platz hast, fragt die geöffnete App von selbst nach Änderungen. Beim Buchen der Workshop und dein selbst gewählter Spitzname, unter deinem Pseudonym. Der Link eines Workshops öffnet sich außerhalb der App; dort gelten die Regeln seines Anbieters.",
        ],
        [KEPT, "Bis 30 Tage nach Beginn des Workshops oder bis du dich abmeldest."],
      ],
    },
    {
      title: "Feedback",
      facts: [
        [
          SENT,
          "Deine Bewertung, dein Text und eine Zufallszahl, damit nichts doppelt zählt. Kein Pseudonym und kein Programmcode.",
        ],
        [
          KEPT,
          "Mit Datum und ohne Frist. Weil es niemandem zugeordnet ist, lässt es sich später nicht für dich finden und löschen.",
        ],
      ],
    },
    {
      title: "Jede Verbindung",
      facts: [
        [SENT, "Deine IP-Adresse, wie bei allem im Internet."],
        [
          KEPT,
          "Höchstens zwei Stunden im Arbeitsspeicher des Servers, um Missbrauch zu begrenzen. Seine Protokolle enthalten weder Adressen noch Schlüssel, Spitznamen oder Texte.",
        ],
      ],
    },
    {
      title: "Du entscheidest",
      facts: [
        [
          "Widerrufen und exportieren",
          "In den Einstellungen kannst du jederzeit jede Einwilligung widerrufen und dein Logbuch exportieren.",
        ],
        [
          "Alle Daten löschen",
          "Das leert das Gerät sofort und löscht Pseudonym, Chat, Workshop-Plätze und Einwilligungen auf dem Server. Ohne Verbindung behält die App einen Zufallsschlüssel, holt damit nur diese Löschung nach und verwirft ihn dann.",
        ],
      ],
    },
  ],
};
