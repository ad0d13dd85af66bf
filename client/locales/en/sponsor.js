export default {
  title: "Your sponsor",
  fundedBy: "Funded by",
  tagline: "Funds your training.\nYour data stays private.",
  logoOf: (name) => `Logo of ${name}`,
  shortcut: { tel: "Call", mailto: "Email", https: "Website" },
  offers: "Offers",
  validUntil: (date) => `Valid until ${date}`,
  toOffer: "See the offer",
  questions: "Questions and answers",
  contact: "Contact",
  legalOf: (name) => `Legal information from ${name}`,
  privacy: {
    title: "What your insurer sees",
    answer: "Nothing.",
    device: {
      title: "Your log stays with you",
      text: "Drinks, progress and quiz answers are stored on this device only.",
    },
    anonymous: {
      title: "There is no list of who takes part",
      text: "You have no account, and our server never links the programme code to your device.",
    },
    services: {
      title: "Nothing is passed on",
      text: "Chat, workshops and notifications use a pseudonym or nickname. Feedback has no sender. None of it goes to your insurer or employer.",
    },
    uncounted: {
      title: "This page counts nothing",
      text: "It is the same for everyone in your programme, whatever you drink or tap.",
    },
    outside:
      "Your insurer hears from you only if you call, write or open one of its links. The app asks you first.",
    notice: "Read the app’s privacy notice",
  },
  missing: {
    title: "This page needs to load again",
    text: "Go online for a moment. Your log is not affected.",
    failed: "That did not work. Check your connection and try again.",
  },
};
