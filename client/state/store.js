import { useSyncExternalStore } from "react";

/** State that background work shares with screens, as the two have no provider in common. */
export const createStore = (initial) => {
  const listeners = new Set();
  let state = initial;

  const get = () => state;
  const replace = (next) => {
    state = next;
    for (const listener of listeners) listener();
  };
  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const useStore = () => useSyncExternalStore(subscribe, get);

  return {
    get,
    set: (changes) => replace({ ...state, ...changes }),
    reset: () => replace(initial),
    useStore,
  };
};
