import { dayOf } from "@drinking-habit/core/days";
import { focusManager } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useReducer } from "react";

const MINUTE_MS = 60_000;

const Now = createContext(null);
const Today = createContext(null);

const readClock = () => new Date();

export const ClockProvider = ({ children }) => {
  const [now, tick] = useReducer(readClock, null, readClock);

  useEffect(() => {
    const timer = setTimeout(tick, MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);

  useEffect(() => focusManager.subscribe(tick), []);

  return (
    <Today value={dayOf(now)}>
      <Now value={now}>{children}</Now>
    </Today>
  );
};

/** A Date, refreshed on each full minute and when the app returns to the foreground. */
export const useNow = () => useContext(Now);

export const useToday = () => useContext(Today);
