export default {
  title: "Settings",
  target: "Your target",
  targetFromToday: "A new target counts from today. Earlier days keep theirs.",
  targetSaved: (amount) => `From today your target is ${amount}.`,
  consents: "Consents",
  chatWithdrawal: "Switching this off erases the server’s copy of your chat.",
  language: "Language",
  deviceLanguage: "Device",
  deletion: {
    title: "Delete data",
    intro: "Removes everything from this device, and your chat and workshop seats from our server.",
    button: "Delete all data",
    question: "Delete all data?",
    warning:
      "Your log, drinks, progress and chat will be gone for good. Export your log first if you want to keep it.\n\nIf you are offline, the server’s part is erased when you next open the app with a connection.",
    confirm: "Delete for good",
  },
};
