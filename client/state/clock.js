import { addDays, dateAt, dayOf } from "@drinking-habit/core/days";
import { useEffect, useReducer } from "react";
import { AppState } from "react-native";
import { createTopic } from "./topic";

// Timers pause while a computer sleeps, and the zone can change under us, so never wait longer than this.
const LONGEST_WAIT_MS = 60_000;

const [Clock, useToday] = createTopic();

const currentDay = () => dayOf(new Date());

export const ClockProvider = ({ children }) => {
  const [today, refresh] = useReducer(currentDay, null, currentDay);

  useEffect(() => {
    let timer;
    const tick = () => {
      refresh();
      clearTimeout(timer);
      const untilMidnight = dateAt(addDays(currentDay(), 1), "00:00") - new Date();
      timer = setTimeout(tick, Math.min(untilMidnight, LONGEST_WAIT_MS));
    };
    tick();
    const subscription = AppState.addEventListener("change", (state) => state === "active" && tick());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return <Clock value={today}>{children}</Clock>;
};

export { useToday };
