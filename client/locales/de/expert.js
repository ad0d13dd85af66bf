export default {
  title: "Ansicht für Fachkräfte",
  intro:
    "Hier beantwortest du die Fragen der Teilnehmenden. Du siehst nur Pseudonyme, und dieses Gerät speichert kein Gespräch.",
  code: "Code für Fachkräfte",
  codeHint: "Du bekommst ihn von der Stelle, die den Server betreibt.",
  blankCode: "Bitte gib deinen Code ein.",
  wrongCode: "Dieser Code ist nicht gültig. Bitte prüfe die Schreibweise.",
  signIn: "Anmelden",
  signOut: "Abmelden",
  unsentTitle: "Abmelden und ungesendete Antworten verwerfen?",
  failure: {
    revoked: "Dein Code wurde gesperrt. Bitte lass dir einen neuen geben.",
    flooded: "Zu viele Versuche aus diesem Netz. Bitte versuche es in zehn Minuten wieder.",
    other: "Keine Verbindung. Prüfe dein Netz und versuche es noch einmal.",
  },
  queue: (count) => (count === 1 ? "1 offenes Gespräch" : `${count} offene Gespräche`),
  empty: "Niemand wartet",
  emptyHint: "Neue Fragen erscheinen hier von selbst.",
  pick: "Wähle ein Gespräch, um zu antworten.",
  waiting: (minutes) => {
    if (minutes === 0) return "Gerade eben";
    return minutes < 120 ? `Wartet seit ${minutes} Min.` : `Wartet seit ${Math.floor(minutes / 60)} Stunden`;
  },
  noConnection: "Keine Verbindung. Neue Nachrichten erscheinen, sobald sie wieder da ist.",
  answered: "Beantwortet",
  close: "Ohne Antwort schließen",
  closed: "Geschlossen",
  stillOpen: "Gerade kam eine neue Nachricht. Das Gespräch bleibt offen.",
  unsent: "Ungesendete Antwort",
  erased: "Das Gespräch wurde gelöscht: Die Einwilligung wurde widerrufen oder die Frist ist abgelaufen.",
  replyTo: (pseudonym) => `Antwort an ${pseudonym}`,
};
