/** Calls `compute` once per distinct key: a log repeats a few days, drinks and amounts thousands of times. */
export const remembering = (compute) => {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key);
  };
};
