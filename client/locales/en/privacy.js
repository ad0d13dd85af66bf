const SENT = "What is sent";
const KEPT = "How long it is kept";

export default {
  title: "Privacy notice",
  summary:
    "There is no account, no advertising and no tracking. The app talks to its own server only. Neither your insurer nor your employer learns what you log.",
  sections: [
    {
      title: "On this device",
      facts: [
        [
          "What stays here",
          "Your log, custom drinks, targets, start date, training progress, notes, challenges, quiz answers and your plan: waking time and bedtime, what you say about pregnancy and a doctor’s limit, glasses, moments and swap. They are never sent, and the phone app keeps them out of cloud backups.",
        ],
        [KEPT, "Until you delete them or remove the app. A file that you export is in your hands alone."],
      ],
    },
    {
      title: "Reminders and calendar",
      facts: [
        [
          SENT,
          "Nothing. Your device schedules reminders by itself. They show a moment, drink and amount from your plan, on some devices on the lock screen too, but nothing from your log.",
        ],
        [
          KEPT,
          "Until you switch them off. The calendar file holds only weekdays and times. The app can neither change nor delete events in your calendar.",
        ],
      ],
    },
    {
      title: "Certificate of participation",
      facts: [
        [SENT, "Nothing. It is made on this device. Whoever you hand it to learns that you took part."],
        [KEPT, "The app keeps neither the name that you type nor the PDF."],
      ],
    },
    {
      title: "Content and videos",
      facts: [
        [
          SENT,
          "Your programme code and language, to load the texts and the drink list, and the name of a video that you play. Nothing in these requests tells who you are.",
        ],
        [KEPT, "It is not stored."],
      ],
    },
    {
      title: "Your pseudonym",
      facts: [
        [
          SENT,
          "A random key and a pseudonym that the app makes up, once you use notifications or chat or book a workshop. The server stores the pseudonym, a fingerprint of the key and when it was last used, but never your programme code.",
        ],
        [KEPT, "Until 180 days after the last use, or until you delete all data."],
      ],
    },
    {
      title: "Daily notification",
      facts: [
        [
          SENT,
          "Your consent, the language and today’s date, under your pseudonym. The server answers with the coming tips, and your device shows them by itself. No push service is involved.",
        ],
        [KEPT, "Only the time of your consent is stored, until you switch the notification off."],
      ],
    },
    {
      title: "Chat",
      facts: [
        [
          SENT,
          "Your consent and your messages, with their times, under your pseudonym. The health experts read them, so leave out your name if you want to stay unknown. For 30 days after the last message, the open app stays connected to receive replies.",
        ],
        [
          KEPT,
          "On the server until 30 days after the last message, or until you withdraw your consent. This device keeps its own copy.",
        ],
      ],
    },
    {
      title: "Workshops",
      facts: [
        [
          SENT,
          "The language, to load the list, and your pseudonym if the server already has it, to show your seats. While you hold a seat, the open app checks for changes by itself. When you book, the workshop and the nickname that you choose, under your pseudonym. A workshop’s link opens outside the app, where its provider’s terms apply.",
        ],
        [KEPT, "Until 30 days after the workshop starts, or until you cancel."],
      ],
    },
    {
      title: "Feedback",
      facts: [
        [
          SENT,
          "Your rating, your text and a random number that keeps it from counting twice. No pseudonym and no programme code.",
        ],
        [
          KEPT,
          "With its date, and without a time limit. As it is linked to nobody, it cannot be found and deleted for you later.",
        ],
      ],
    },
    {
      title: "Every connection",
      facts: [
        [SENT, "Your IP address, as with anything on the internet."],
        [
          KEPT,
          "In the server’s memory for at most two hours, to limit abuse. The server’s logs hold no address, key, nickname or text.",
        ],
      ],
    },
    {
      title: "Your choices",
      facts: [
        ["Withdraw and export", "In Settings you can withdraw each consent and export your log at any time."],
        [
          "Delete all data",
          "This empties the device at once, and erases your pseudonym, chat, workshop seats and consents on the server. Without a connection the app keeps one random key, uses it only to finish that erasure, and then drops it.",
        ],
      ],
    },
  ],
};
