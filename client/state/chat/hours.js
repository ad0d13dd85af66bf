import { chatStatus } from "@drinking-habit/core/services/chatHours";
import { useMemo } from "react";
import { useNow } from "../clock";
import { useContent } from "../content";

// Without the programme's hours the server's answer decides.
const UNKNOWN = { isOpen: true, closesAt: null, nextSlot: null };

export const useChatStatus = () => {
  const { programme } = useContent();
  const now = useNow();
  return useMemo(() => (programme ? chatStatus(programme, now) : UNKNOWN), [programme, now]);
};

/** [{ first, last, times }]: neighbouring weekdays with the same hours share a line. */
export const weeklyHours = (chatHours) => {
  const lines = [];
  for (let weekday = 1; weekday <= 7; weekday++) {
    const times = chatHours
      .filter((slot) => slot.weekday === weekday)
      .map(({ from, to }) => `${from}–${to}`)
      .sort()
      .join(", ");
    const line = lines.at(-1);
    if (line?.times === times) line.last = weekday;
    else lines.push({ first: weekday, last: weekday, times });
  }
  return lines.filter(({ times }) => times !== "");
};
