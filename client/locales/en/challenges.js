const ofDays = (count) => `of ${count} ${count === 1 ? "day" : "days"}`;
const wonOf = (won, needed) => (won > needed ? "days won" : `${ofDays(needed)} won`);
const ofLogged = (count) => `of ${count} logged ${count === 1 ? "day" : "days"}`;

export default {
  // The bound is null where it is zero.
  rule: {
    targetPct: (bound, isWhole) => (isWhole ? "Meet your target" : `${bound} of your target`),
    amountMl: (bound) => `Drink ${bound}`,
    greenMl: (bound) => `${bound} of green drinks`,
    score: (bound) => `A quality score of ${bound} or more`,
    freeSugarG: (bound) => (bound ? `At most ${bound} of free sugar` : "No free sugar"),
    caffeineMg: (bound) => (bound ? `At most ${bound} of caffeine` : "No caffeine"),
    lateCaffeineMg: (bound) => (bound ? `At most ${bound} of late caffeine` : "No late caffeine"),
    alcoholG: (bound) => (bound ? `At most ${bound} of alcohol` : "No alcohol"),
  },
  from: (time) => ` from ${time}`,
  before: (time) => ` before ${time}`,
  onDays: (count) => (count === 7 ? "on all 7 days" : `on ${count} of 7 days`),
  ofDays,
  progress: (won, needed) => `${won} ${wonOf(won, needed)}`,
  wonOf,
  seeResult: "See the result",
  status: {
    won: "won",
    missed: "not reached",
    unlogged: "too little logged",
    open: "open",
    ahead: "to come",
  },
  counting: {
    limit: "A day counts once it is over and at least half your target is logged.",
    amount: "Drinks with alcohol do not count.",
    late: (time) => `For you, late means from ${time}, six hours before bed.`,
  },

  proposed: "A good fit for you",
  reason: {
    start: () => "A good one to begin with. Once a whole day is logged, the proposal follows your log.",
    gap: (won, days, mean) =>
      won === 0
        ? `You have most to gain here. Your average lately: ${mean}.`
        : `You have most to gain here: lately this worked on ${won} ${ofLogged(days)}. Your average: ${mean}.`,
    keep: (won, days) => `Lately this already worked on ${won} ${ofLogged(days)}. Make it a habit.`,
  },
  lastDays: "Your last 7 days",
  all: "All challenges",
  none: "Your programme has no challenges at the moment",
  noneHint: "New ones appear here once the app has loaded them.",
  one: "Challenge",
  start: "Start today",
  startTomorrow: "Start tomorrow",
  lostToday: "Today can no longer be won.",
  replaceTitle: (title) => `End “${title}” for it?`,
  replaceHint: "One challenge runs at a time.",
  replace: "End and switch",

  dayOf: (day) => `Challenge · day ${day} of 7`,
  fromTomorrow: "Challenge · from tomorrow",
  today: {
    open: (value) => `So far today: ${value}`,
    won: () => "Today is won.",
    missed: (value) => `Today: ${value}. Tomorrow is a new day.`,
  },
  rests: (title) => `“${title}” is paused: it does not suit your health settings.`,
  restsInShort: "Challenge paused",
  alreadyWon: "The badge is already yours.",
  outOfReach: "The badge is out of reach this time. Each further day still does you good.",
  unloggedHint: "? means too little logged. What you fill in later counts too.",
  giveUp: "End challenge",
  giveUpTitle: "End the challenge now?",
  giveUpHint: "You can start it again at any time.",
  carryOn: "Carry on",

  outcome: { running: "Still running", won: "Won", ended: "Not this time", stopped: "Ended early" },
  mean: "On an average day",
  weekBefore: (won) => `Week before (${won} of 7)`,
  during: (won) => `Challenge (${won} of 7)`,
  noComparison: "Too few days are logged for a comparison with the week before.",
  repeat: "Repeat",
  history: "Your challenges",
  earlier: "Show earlier ones",

  alcohol: {
    always: "If you drink a lot of alcohol every day, please stop only with a doctor’s support.",
    heavy: (grams) =>
      `You logged ${grams} of alcohol within one week, which counts as risky. Please see a doctor before you stop: people who drink heavily every day need support with that.`,
    call: (number) => `Anonymous advice: ${number}`,
    askFirst: "Please see a doctor first",
    start: "My doctor agrees: start",
  },
};
