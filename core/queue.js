/** Gives `inTurn(work)`, which runs async work one piece at a time, in order. A failure reaches its own caller only. */
export const createQueue = () => {
  let last = Promise.resolve();
  return (work) => {
    const outcome = last.then(work);
    last = outcome.catch(() => {});
    return outcome;
  };
};
