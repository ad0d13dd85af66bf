export default {
  labels: { tip: "Your daily quiz", reminder: "Reminders of your moments", drankIt: "Drank it" },
  needsOpenPage: "In a browser, notifications show only while this page is open.",
  time: "Time of day",
  timeIncomplete: (saved) => `Please enter hours and minutes. Until then it stays at ${saved}.`,
  asleep: (time) => `You are asleep at ${time}, when the daily quiz comes.`,
  moveTo: (time) => `Move the daily quiz to ${time}`,
  denied: "Your phone does not allow notifications from this app. Allow them in the system settings.",
  openSettings: "Open system settings",
  deniedInBrowser:
    "Your browser does not allow notifications from this page. Allow them in the site settings, behind the icon next to the address.",
  checkAgain: "Check again",
  unsupported: {
    tip: "This browser cannot show notifications. The daily quiz is always on Home.",
    reminder: "This browser cannot show notifications. With the calendar file, your calendar can remind you.",
  },
  waiting: "No connection. The next tips will be fetched as soon as it is back.",
};
