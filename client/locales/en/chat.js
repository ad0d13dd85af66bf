export default {
  hours: "Chat hours",
  allDay: "around the clock",
  timeZone: (zone) => `Time zone: ${zone}`,
  pseudonym: "Your pseudonym",
  privacy: "The expert sees only your pseudonym and what you write here, never your logbook.",
  emergency:
    "This is not an emergency service. Call 112 in an emergency, or 116117 for an out-of-hours doctor.",
  consentTitle: "The chat needs your consent",
  withdrawal: "You can withdraw it in Settings at any time. That erases your messages on our server.",
  agree: "Agree and open the chat",
  closed: "The chat is closed.",
  closedShort: "Chat closed",
  closedUntil: (day, from, to) => `The chat is closed. Next slot: ${day}, ${from}–${to}.`,
  empty: "What would you like to know about drinking? The answer will wait for you here.",
  saveFailed: "This device could not save the latest messages. Free up some space and restart the app.",
  unread: (count) => (count === 1 ? "1 new reply" : `${count} new replies`),
  withdrawTitle: "Withdraw your consent to the chat?",
  withdrawMessage:
    "Your chat will be erased on our server, and open questions will not be answered. This device keeps its copy.",
  withdraw: "Withdraw",
  erasurePending:
    "Your chat is not yet erased on our server. The app does that as soon as it has a connection.",
  messages: "Messages",
  earlier: "Show earlier messages",
  you: "You",
  expert: "Health expert",
  input: "Your question",
  send: "Send",
  resend: "Retry",
  status: { sending: "Sending …", sent: "Sent", failed: "Failed", withdrawn: "Withdrawn" },
  refusal: {
    chatClosed: "The chat was already closed.",
    tooManyRequests: "Too many messages at once. Please wait a minute.",
    unknownThread: "This conversation has been erased.",
  },
  discardTitle: "Discard this message?",
  mayHaveArrived: "It may have arrived all the same. If so, it can be read and will show here again.",
  textError: {
    tooLong: (max) => `Please shorten the text to ${max} characters.`,
    badCharacters: () =>
      "The text holds invisible control characters. Please retype the part that you pasted.",
  },
};
