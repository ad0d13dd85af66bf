export default {
  refused: "To keep you safe, the app does not open this address.",
  https: {
    title: "Open this website?",
    note: "You are leaving the app. The website’s own privacy rules apply there.",
    open: "Open",
    failed: "The website could not be opened. Type the address into your browser.",
  },
  mailto: {
    title: "Write an email?",
    note: "Your mail app opens. Nothing is sent until you send it there.",
    open: "Write",
    failed: "No mail app could be opened. Copy the address and write from your mailbox.",
  },
  tel: {
    title: "Call this number?",
    note: "Your phone app opens.",
    open: "Call",
    failed: "The call was not started. You can also dial the number yourself.",
  },
};
