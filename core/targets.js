/**
 * The target that a day is judged by. `targets` is [{ fromDay, targetMl }], oldest first and never empty;
 * days before the first take the first.
 */
export const targetOn = (targets, day) =>
  (targets.findLast((target) => target.fromDay <= day) ?? targets[0]).targetMl;

export const isMet = (targets, day, totalMl) => totalMl >= targetOn(targets, day);

/** The targets after a change: the new one counts from `fromDay`, and earlier days keep theirs. */
export const withTarget = (targets, fromDay, targetMl) => [
  ...targets.filter((target) => target.fromDay < fromDay),
  { fromDay, targetMl },
];
