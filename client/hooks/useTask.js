import { useRef, useState } from "react";

/** Wraps an async task so that a second tap cannot start it twice, and keeps its failure for the screen to show. */
const useTask = (task) => {
  const isRunning = useRef(false);
  const [state, setState] = useState({ isBusy: false, error: null });

  const run = async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    let error = null;
    try {
      await task(...args);
    } catch (failure) {
      error = failure;
    }
    isRunning.current = false;
    setState({ isBusy: false, error });
  };

  return { run, ...state };
};

export default useTask;
