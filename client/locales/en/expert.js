export default {
  title: "Expert view",
  intro:
    "Answer participants’ questions here. You see pseudonyms only, and this device stores no conversation.",
  code: "Expert code",
  codeHint: "You get it from whoever runs the server.",
  blankCode: "Please enter your expert code.",
  wrongCode: "This code is not valid. Please check the spelling.",
  signIn: "Sign in",
  signOut: "Sign out",
  unsentTitle: "Sign out and discard your unsent replies?",
  failure: {
    revoked: "Your code has been revoked. Please ask for a new one.",
    flooded: "Too many attempts from this network. Please try again in ten minutes.",
    other: "No connection. Check your network and try again.",
  },
  queue: (count) => (count === 1 ? "1 open conversation" : `${count} open conversations`),
  empty: "Nobody is waiting",
  emptyHint: "New questions appear here by themselves.",
  pick: "Choose a conversation to answer it.",
  waiting: (minutes) => {
    if (minutes === 0) return "Just now";
    return minutes < 120 ? `Waiting ${minutes} min` : `Waiting ${Math.floor(minutes / 60)} hours`;
  },
  noConnection: "No connection. New messages appear as soon as it is back.",
  answered: "Answered",
  close: "Close without a reply",
  closed: "Closed",
  stillOpen: "A new message has just come in, so the conversation stays open.",
  unsent: "Unsent reply",
  erased: "That conversation has been erased: consent was withdrawn, or it expired.",
  replyTo: (pseudonym) => `Reply to ${pseudonym}`,
};
