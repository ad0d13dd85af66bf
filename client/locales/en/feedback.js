export default {
  intro: "Your feedback is anonymous: only the rating and the text are sent, so we cannot reply.",
  rating: "How do you like the app?",
  ratingHint: "1 is poor, 5 is very good.",
  noRating: "Please choose from 1 (poor) to 5 (very good).",
  outOfFive: (rating) => `${rating} out of 5`,
  text: "Your comment (optional)",
  length: (length, max) => `${length} of ${max} characters. Please leave out names.`,
  noConnection: "No connection. Your feedback will be sent once you are back online.",
  send: "Send feedback",
  done: "Done",
  earlier: "Your feedback so far",
  status: { queued: "Waiting to be sent", sent: "Sent", refused: "Not accepted" },
  outcome: {
    queued: { title: "Sending …" },
    stuck: {
      title: "No connection",
      message: "Your feedback is saved, and will be sent when the connection returns.",
    },
    sent: { title: "Thank you!", message: "Your feedback has been sent." },
    refused: {
      title: "The server did not accept it",
      message: "Your text is kept below. Please update the app.",
    },
  },
};
