const FIRST_MS = 1000;
const LONGEST_MS = 60_000;

/** The wait after `failures` earlier failures in a row. Its random half keeps phones from returning all at once. */
export const backoffMs = (failures) =>
  (Math.min(FIRST_MS * 2 ** failures, LONGEST_MS) * (1 + Math.random())) / 2;
