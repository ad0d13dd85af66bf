export default {
  title: "Dein Sponsor",
  fundedBy: "Finanziert von",
  tagline: "finanziert dein Training, ohne deine Daten zu sehen.",
  logoOf: (name) => `Logo von ${name}`,
  shortcut: { tel: "Anrufen", mailto: "E-Mail", https: "Webseite" },
  offers: "Angebote",
  validUntil: (date) => `Gültig bis ${date}`,
  toOffer: "Zum Angebot",
  questions: "Fragen und Antworten",
  contact: "Kontakt",
  legalOf: (name) => `Rechtliche Angaben von ${name}`,
  privacy: {
    title: "Was deine Kasse sieht",
    answer: "Nichts.",
    device: {
      title: "Dein Logbuch bleibt bei dir",
      text: "Getränke, Fortschritt und Quizantworten sind nur auf diesem Gerät gespeichert.",
    },
    anonymous: {
      title: "Es gibt keine Teilnahmeliste",
      text: "Du hast kein Konto, und unser Server verknüpft den Programmcode nie mit deinem Gerät.",
    },
    services: {
      title: "Nichts wird weitergegeben",
      text: "Chat, Workshops und Mitteilungen nutzen ein Pseudonym oder einen Spitznamen. Feedback hat keinen Absender. Nichts davon geht an Kasse oder Arbeitgeber.",
    },
    uncounted: {
      title: "Diese Seite erfasst nichts",
      text: "Sie ist für alle in deinem Programm gleich, egal was du trinkst oder antippst.",
    },
    outside:
      "Deine Kasse erfährt erst von dir, wenn du anrufst, schreibst, eine Bescheinigung einreichst oder einen ihrer Links öffnest. Vor jedem Link fragt dich die App.",
    notice: "Datenschutz in der App",
  },
  changeCode: {
    title: "Programmcode",
    current: (code) => `Dein Code: ${code}`,
    field: "Neuer Programmcode",
    action: "Code wechseln",
    kept: "Logbuch, Plan und Fortschritt bleiben erhalten. Sponsor, Chatzeiten und Bescheinigung richten sich nach dem neuen Programm.",
    done: (name) => `Gewechselt. Dein Sponsor: ${name}`,
  },
};
