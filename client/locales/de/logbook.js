export default {
  period: "Zeitraum",
  view: { day: "Tag", week: "Woche", fourWeeks: "4 Wochen" },
  earlier: "Früher",
  later: "Später",
  amount: "Menge",
  dailyMean: "Ø pro Tag",
  aDay: "pro Tag",
  aWeek: "pro Woche",
  perDay: "Menge pro Tag",
  metDays: (met, days) => `Tagesziel an ${met} von ${days} ${days === 1 ? "Tag" : "Tagen"} erreicht.`,
  empty: "Dein Logbuch ist noch leer",
  emptyHint: "Nach dem ersten Getränk siehst du hier Menge, Qualität, Zucker und Koffein.",
  emptyPeriod: "Keine Einträge in diesem Zeitraum",
  previousEntry: "Zum letzten Eintrag davor",
  showFuture: "Einträge mit künftigem Datum ansehen",
  inFuture:
    "Dieses Datum liegt in der Zukunft, vielleicht ging die Uhr falsch. Tippe auf einen Eintrag, um ihn zu ändern oder zu löschen.",
  intakeToday: "Heute in deinen Getränken",
  intakeShort: { freeSugarG: "Zucker", caffeineMg: "Koffein", alcoholG: "Alkohol" },
  intake: { freeSugarG: "Freier Zucker", caffeineMg: "Koffein", alcoholG: "Alkohol" },
  overReference: "Über dem Richtwert",
  sugarReference: (limit, better, source) =>
    `Für Essen und Trinken zusammen: höchstens ${limit} am Tag, besser unter ${better} (${source}).`,
  milkSugar: (amount) => `Nicht mitgezählt: ${amount} Milchzucker.`,
  caffeineReference: (limit, source) => `Für gesunde Erwachsene: höchstens ${limit} am Tag (${source}).`,
  caffeineInPregnancy: (limit, source) =>
    `In Schwangerschaft und Stillzeit: höchstens ${limit} am Tag (${source}).`,
  alcohol: {
    advice: (source) => `Am besten keinen Alkohol: Keine Menge ist ohne Risiko (${source}).`,
    none: (source) => `In Schwangerschaft und Stillzeit gilt: gar kein Alkohol (${source}).`,
    covers: (days) => `Schnitt der Wochen mit Einträgen:\n${days}`,
    band: {
      low: (low) => `Unter ${low} pro Woche ist das Risiko gering, aber nicht null.`,
      moderate: (low, risky) =>
        `Von ${low} bis ${risky} pro Woche ist das Risiko schon moderat. Meide große Mengen und jeden Rausch.`,
      risky: (_, risky) =>
        `Mehr als ${risky} pro Woche ist riskant. Alkohol erhöht das Risiko für mehrere Krebsarten.`,
    },
    harm: "Alkohol erhöht das Risiko für mehrere Krebsarten. Wer trotzdem trinkt, sollte große Mengen und Rausch meiden. Gar kein Alkohol gilt für Kinder und Jugendliche, in Schwangerschaft und Stillzeit, mit Medikamenten und bei Krankheiten, die er verschlimmert.",
  },
  sources: "Aus diesen Getränken",
  noSources: "Heute steckt davon nichts in deinen Einträgen.",
  sourcesInTotal: "Im ganzen Zeitraum aus",
  lever: "Dein größter Hebel",
  perWeek: (saving) => `Pro Woche ${saving}`,
  leverBasis: (amount) => `Gerechnet mit deinen ${amount} pro Woche.`,
  soFar: (saving) => `Bisher wären das ${saving}`,
  leverBasisSoFar: (amount) => `Gerechnet mit deinen ${amount}.`,
  loggedDays: (days) =>
    `Der Schnitt gilt für ${days === 1 ? "den einen Tag" : `die ${days} Tage`} mit Einträgen.`,
  moreSwaps: "Weitere Alternativen",
  timing: "Wann du trinkst",
  dayParts: {
    morning: "Morgens",
    midday: "Mittags",
    afternoon: "Nachmittags",
    evening: "Abends",
    night: "Nachts",
  },
  timingOfDay: "Milliliter nach Uhrzeit",
  timingOfDays: "Milliliter nach Uhrzeit, Ø pro Tag",
  lateNight: (amount, day, from, to) => `${day}: ${amount} Koffein zwischen ${from} und ${to} Uhr.`,
  lateNights: (nights, disturbing, amount) =>
    `In ${nights} Nächten Koffein rund um deine Schlafenszeit, ${disturbing ? `${disturbing}-mal` : "nie"} ${amount} oder mehr.`,
  lateReference: (amount, source) => `${amount} kurz vor dem Schlafen können den Schlaf stören (${source}).`,
  comparison: "Woche 1 und jetzt",
  comparisonIntro: (days) =>
    `Deine erste Woche gegen ${days === 1 ? "heute" : `die letzten ${days} Tage`}, Ø\u00a0pro Tag mit Einträgen.`,
  nothingToCompare: (days) =>
    `Für den Vergleich braucht es Einträge aus Woche 1 und ${days === 1 ? "von heute" : `aus den letzten ${days} Tagen`}.`,
  fromTo: (first, latest) => `von ${first} auf ${latest}`,
};
