export default {
  title: "Settings",
  training: "Your training",
  target: "Daily target",
  targetFromDoctor: "With heart, kidney or liver disease, take your target from your doctor.",
  saveTarget: "Use from today",
  targetSaved: (amount) => `From today your target is ${amount}.`,
  startDate: {
    field: "Day 1 of your training",
    upcoming: ({ daysToGo }) => (daysToGo === 1 ? "You start tomorrow." : `You start in ${daysToGo} days.`),
    running: ({ dayNumber }) => `Today is day ${dayNumber} of 28.`,
    completed: () => "Your four weeks are over.",
    kept: "Your log, finished units and notes stay as they are.",
    saved: (day) => `Your start date is ${day}.`,
  },
  language: "Language",
  deviceLanguage: "Device",
  consents: "Consents",
  chatInShort: "Messages, also about health, are stored under a pseudonym until 30 days after the last.",
  wording: "What you agree to",
  withdrawal:
    "Both are voluntary, and you can switch them off at any time. Switching the chat off erases it on our server.",
  data: "Your data",
  app: "This app",
  deletion: {
    button: "Delete all data",
    question: "Delete all data?",
    warning:
      "Everything on this device will be gone for good, and so will your chat and workshop seats on our server. Make a backup first if you want to keep your log.\n\nIf you are offline, the server’s part is erased when you next open the app with a connection.",
    confirm: "Delete for good",
  },
};
