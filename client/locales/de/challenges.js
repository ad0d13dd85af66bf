const ofDays = (count) => `von ${count} ${count === 1 ? "Tag" : "Tagen"}`;
const wonOf = (won, needed) => (won > needed ? "Tage geschafft" : `${ofDays(needed)} geschafft`);
const ofLogged = (count) => `von ${count} eingetragenen ${count === 1 ? "Tag" : "Tagen"}`;

export default {
  // The bound is null where it is zero.
  rule: {
    targetPct: (bound, isWhole) => (isWhole ? "Tagesziel erreichen" : `${bound} des Tagesziels`),
    amountMl: (bound) => `${bound} trinken`,
    greenMl: (bound) => `${bound} grüne Getränke`,
    score: (bound) => `Qualitätswert ab ${bound}`,
    freeSugarG: (bound) => (bound ? `Höchstens ${bound} freier Zucker` : "Kein freier Zucker"),
    caffeineMg: (bound) => (bound ? `Höchstens ${bound} Koffein` : "Kein Koffein"),
    lateCaffeineMg: (bound) => (bound ? `Höchstens ${bound} spätes Koffein` : "Kein spätes Koffein"),
    alcoholG: (bound) => (bound ? `Höchstens ${bound} Alkohol` : "Kein Alkohol"),
  },
  from: (time) => ` ab\u00a0${time}\u00a0Uhr`,
  before: (time) => ` vor\u00a0${time}\u00a0Uhr`,
  onDays: (count) => (count === 7 ? "an allen 7 Tagen" : `an ${count} von 7 Tagen`),
  ofDays,
  progress: (won, needed) => `${won} ${wonOf(won, needed)}`,
  wonOf,
  seeResult: "Ergebnis ansehen",
  status: {
    won: "geschafft",
    missed: "nicht erreicht",
    unlogged: "zu wenig eingetragen",
    open: "offen",
    ahead: "steht aus",
  },
  counting: {
    limit: "Ein Tag zählt, wenn er vorbei ist und mindestens dein halbes Tagesziel eingetragen ist.",
    amount: "Getränke mit Alkohol zählen nicht mit.",
    late: (time) => `Spät heißt bei dir: ab ${time} Uhr, sechs Stunden vor dem Schlafen.`,
  },

  proposed: "Passt zu dir",
  reason: {
    start: () =>
      "Ein guter Einstieg. Sobald ein ganzer Tag eingetragen ist, richtet sich der Vorschlag nach dir.",
    gap: (won, days, mean) =>
      won === 0
        ? `Hier ist für dich am meisten drin. Dein Schnitt zuletzt: ${mean}.`
        : `Hier ist für dich am meisten drin: Zuletzt hat das an ${won} ${ofLogged(days)} geklappt. Dein Schnitt: ${mean}.`,
    keep: (won, days) =>
      `Das hat zuletzt schon an ${won} ${ofLogged(days)} geklappt. Mach eine Gewohnheit daraus.`,
  },
  lastDays: "Deine letzten 7 Tage",
  all: "Alle Challenges",
  none: "Dein Programm hat zurzeit keine Challenges",
  noneHint: "Neue erscheinen hier, sobald die App sie geladen hat.",
  one: "Challenge",
  start: "Heute starten",
  startTomorrow: "Ab morgen starten",
  lostToday: "Der heutige Tag ist nicht mehr zu schaffen.",
  replaceTitle: (title) => `„${title}“ dafür beenden?`,
  replaceHint: "Es läuft immer nur eine Challenge.",
  replace: "Beenden und wechseln",

  dayOf: (day) => `Challenge · Tag ${day} von 7`,
  fromTomorrow: "Challenge · ab morgen",
  today: {
    open: (value) => `Heute bisher: ${value}`,
    won: () => "Heute geschafft.",
    missed: (value) => `Heute: ${value}. Morgen ist ein neuer Tag.`,
  },
  rests: (title) => `„${title}“ pausiert: Die Challenge passt nicht zu deinen Angaben zur Gesundheit.`,
  restsInShort: "Challenge pausiert",
  alreadyWon: "Das Abzeichen gehört schon dir.",
  outOfReach: "Fürs Abzeichen reicht es diesmal nicht. Jeder weitere Tag tut dir trotzdem gut.",
  unloggedHint: "? heißt: zu wenig eingetragen. Nachgetragenes zählt mit.",
  giveUp: "Challenge beenden",
  giveUpTitle: "Challenge jetzt beenden?",
  giveUpHint: "Du kannst sie jederzeit neu starten.",
  carryOn: "Weitermachen",

  outcome: {
    running: "Läuft noch",
    won: "Geschafft",
    ended: "Diesmal nicht",
    stopped: "Vorzeitig beendet",
  },
  mean: "Im Schnitt pro Tag",
  weekBefore: (won) => `Woche davor (${won} von 7)`,
  during: (won) => `Challenge (${won} von 7)`,
  noComparison: "Für einen Vergleich mit der Woche davor sind zu wenige Tage eingetragen.",
  repeat: "Noch einmal",
  history: "Deine Challenges",
  earlier: "Frühere anzeigen",

  alcohol: {
    always: "Wenn du täglich viel Alkohol trinkst, hör bitte nur mit ärztlicher Begleitung auf.",
    heavy: (grams) =>
      `Du hast innerhalb einer Woche ${grams} Alkohol eingetragen, das gilt als riskant. Sprich bitte mit deiner Ärztin oder deinem Arzt, bevor du aufhörst: Wer täglich viel trinkt, braucht dabei Begleitung.`,
    call: (number) => `Anonyme Beratung: ${number}`,
    askFirst: "Bitte erst ärztlich besprechen",
    start: "Ärztlich besprochen, starten",
  },
};
