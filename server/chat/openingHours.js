import { chatStatus } from "../../core/services/chatHours.js";

/** Returns a function that tells whether any programme's chat is open. The server does not know whose it is. */
export const openingHours = ({ content, now }) => {
  // Working out a week of slots takes milliseconds, so each answer is kept until its next change.
  let known = new WeakMap();
  let lastAskedAt = -Infinity;

  const isOpen = (programme, date) => {
    if (!(known.get(programme.chatHours)?.until > date.getTime())) {
      const status = chatStatus(programme, date);
      const change = status.isOpen ? status.closesAt : status.nextSlot?.from;
      known.set(programme.chatHours, { isOpen: status.isOpen, until: change?.getTime() ?? Infinity });
    }
    return known.get(programme.chatHours).isOpen;
  };

  return () => {
    const date = now();
    const wasClockSetBack = date.getTime() < lastAskedAt;
    if (wasClockSetBack) known = new WeakMap();
    lastAskedAt = date.getTime();
    return content.programmes().some((programme) => isOpen(programme, date));
  };
};
