export default {
  title: "Your sponsor",
  fundedBy: "Funded by",
  tagline: "funds your training without seeing your data.",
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
      "Your insurer hears from you only if you call, write, hand in a certificate or open one of its links. The app asks before each link.",
    notice: "Read the app’s privacy notice",
  },
  changeCode: {
    title: "Programme code",
    current: (code) => `Your code: ${code}`,
    field: "New programme code",
    action: "Change the code",
    kept: "Your log, plan and progress stay. The sponsor, chat hours and certificate follow the new programme.",
    done: (name) => `Changed. Your sponsor: ${name}`,
  },
};
