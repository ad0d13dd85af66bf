export default {
  title: ["Make it ", "your", " training"],
  intro: "You can change your target and consents later in Settings.",
  push: "Daily quiz notification",
  pushDescription:
    "One notification a day with a tip and a question. Our server gets only a random key and your pseudonym for it.",
  chat: "Chat with a health expert",
  chatDescription:
    "I agree that my messages, including any about my health, are stored under a pseudonym until 30 days after the last one.",
  target: "Daily target in ml",
  targetHint:
    "1,500 ml suits most adults. If you have heart, kidney or liver disease, take your target from your doctor.",
  start: "Start",
  pickDate: "Pick a date",
  startDate: "Start date",
  startDateError: (min, max) => `Please pick a day from ${min} to ${max}.`,
  continue: "Let’s go",
};
