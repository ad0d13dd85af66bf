export default {
  step: (number, count) => `Step ${number} of ${count}`,
  cards: [
    {
      title: ["Drink ", "better", " in four weeks"],
      text: "Each day brings a short unit and one task that fits into everyday life.",
    },
    {
      title: ["See what is ", "inside", ""],
      text: "One tap logs a drink. Green, yellow and red show you sugar, caffeine and alcohol.",
    },
    {
      title: ["Your log stays ", "private", ""],
      text: "It lives on this device only. Neither your insurer nor your employer sees it.",
    },
  ],
  cardOf: (number, count) => `Card ${number} of ${count}`,
  invites: "invites you to take part.",
  code: "Programme code",
  codeHint: "You get it from your employer or your health insurer.",
  join: "Join the programme",
  privacy: "No account, no name, no email address. What you log stays on this device.",
  readPrivacy: "Privacy notice",
  expert: "For health experts",
  blankCode: "Please enter your programme code.",
  unknownCode: "We do not know this code. Please check the spelling.",
  failure: {
    unreachable: "No connection. The app needs the internet once, for the first start.",
    timeout: "The server is not answering right now.",
    serverError: "The server is not available right now. Please try again in a few minutes.",
    badResponse: "The answer did not come from our server. Do you need to sign in to the Wi-Fi first?",
    tooManyRequests: "Too many attempts from this network. Please try again later.",
    other: "The programme could not be loaded.",
  },
};
