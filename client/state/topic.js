import { createContext, useContext } from "react";

/** A context and the hook that reads it. */
export const createTopic = () => {
  const Context = createContext(null);
  const useTopic = () => useContext(Context);
  return [Context, useTopic];
};

/** The reducer for state whose changes are plain updates of some fields. */
export const merge = (state, changes) => ({ ...state, ...changes });
