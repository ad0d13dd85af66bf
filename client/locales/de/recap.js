export default {
  title: (week) => `Rückblick auf Woche ${week}`,
  screenTitle: "Wochenrückblick",
  prompt: (week) => `Dein Rückblick auf Woche ${week} ist da.`,
  open: "Rückblick ansehen",
  earlier: "Woche davor",
  later: "Woche danach",
  measure: { amountMl: "Menge", score: "Qualitätswert", freeSugarG: "Zucker", caffeineMg: "Koffein" },
  basis: (days) => `Schnitt aus ${days} eingetragenen ${days === 1 ? "Tag" : "Tagen"}`,
  basisBefore: (days) => ` (vorher:\u00a0${days})`,
  was: (value) => `vorher ${value}`,
  same: "wie vorher",
  tooFew: (days) => `Für einen Vergleich braucht es in beiden Wochen mindestens ${days} eingetragene Tage.`,
  empty: "In dieser Woche ist nichts eingetragen",
  bestDay: "Dein bester Tag",
  bestDayFigures: (amount, score, hasAlcohol) =>
    `${amount}${hasAlcohol ? " ohne Alkohol" : ""} · Qualitätswert ${score}`,
  nextStep: "Dein nächster Schritt",
  step: {
    log: () => "Trag an den meisten Tagen ein, gern auch geschätzt. Dann zeigt der Rückblick, was sich tut.",
    amount: (value) =>
      `Im Schnitt hast du ${value} deines Tagesziels getrunken. Plane ein festes Glas mehr ein.`,
    sugar: (value, source) =>
      `Von deinen ${value} Zucker am Tag kam der größte Teil aus diesem Getränk: ${source}. Tausch ein Glas davon.`,
    green: (value) =>
      `Dein Qualitätswert lag bei ${value}. Nimm einmal am Tag Wasser statt eines anderen Getränks.`,
    lateCaffeine: (value) =>
      `Im Schnitt hast du ${value} Koffein erst spät am Tag getrunken. Trink die letzte Tasse früher.`,
    caffeine: (value) =>
      `Mit ${value} Koffein am Tag lagst du über dem Richtwert. Trink eine Tasse koffeinfrei.`,
    alcohol: () => "Die DGE rät, keinen Alkohol zu trinken. Such dir für den nächsten Anlass etwas ohne aus.",
    noAlcohol: () =>
      "In Schwangerschaft und Stillzeit gilt: ganz ohne Alkohol. Such dir dafür ein anderes Getränk aus.",
    keep: () => "Du triffst eine gute Auswahl. Mach einfach so weiter.",
  },
  finish: {
    title: "Dein Abschluss",
    prompt: "Vier Wochen liegen hinter dir.",
    open: "Abschluss ansehen",
    headline: "Vier Wochen geschafft",
    notYet: (date) => `Dein Abschluss öffnet am ${date}`,
    units: "Einheiten",
    badges: () => "Abzeichen",
    loggedDays: "Tage im Logbuch",
    comparison: "Von Woche 1 zu Woche 4",
    habits: "Drei Gewohnheiten zum Behalten",
    habit: {
      amount: "Dein Tagesziel trinken",
      sugar: "Wenig Zucker im Glas",
      green: "Vor allem Wasser und Kräutertee",
      lateCaffeine: "Kein Koffein vor dem Schlafen",
      alcohol: "Tage ohne Alkohol",
      caffeine: "Koffein in Maßen",
    },
    kept: (days) =>
      days > 0 ? `In Woche 4 an ${days} von 7 Tagen` : "Ein Vorschlag für die nächsten Wochen",
    notes: "Deine Notizen",
    certificate: "Zur Bescheinigung",
    next: "So geht es weiter",
  },
};
