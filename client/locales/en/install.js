export default {
  offer: "On your home screen the app is one tap away, and your logbook is safer.",
  install: "Install",
  offerIos: "Safari may clear your logbook after a week away. On the Home Screen it stays.",
  showHow: "Show me how",
  firstTitle: "Install the app first",
  first: "On the Home Screen your log stays. Safari may clear it after a week away.",
  moveTitle: "Install the app",
  move: "The app on the Home Screen starts empty, so take your data along in a backup.",
  backUp: "Back up now",
  steps: {
    backUp: "Make a backup, and save it to Files.",
    share: "Tap Share, then “Add to Home Screen”.",
    enterCode: "Open the app there, and enter your code.",
    restore: "Open the app there, tap “Restore a backup” and pick the file.",
  },
  newVersion: "A new version is ready.",
  update: "Update now",
};
