import { expertModel } from "./expert.js";
import { feedbackModel } from "./feedback.js";
import { messageModel } from "./message.js";
import { seatModel } from "./seat.js";
import { sessionModel } from "./session.js";
import { threadModel } from "./thread.js";

// Two habits keep transactions safe on both engines. Each starts with a write, since SQLite only waits for
// its lock then. Each locks in the order session, thread or seat, workshop, against deadlocks.
export const createModels = (database, now) => {
  const threads = threadModel(database);
  const seats = seatModel(database, now);
  return {
    threads,
    seats,
    sessions: sessionModel(database, now, { threads, seats }),
    messages: messageModel(database, now),
    experts: expertModel(database, now),
    feedback: feedbackModel(database, now),
  };
};
