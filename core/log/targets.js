import { addDays } from "../days.js";

/**
 * The target that a day is judged by. `targets` is [{ fromDay, targetMl }], oldest first and never empty;
 * days before the first take the first.
 */
export const targetOn = (targets, day) =>
  (targets.findLast((target) => target.fromDay <= day) ?? targets[0]).targetMl;

export const isMet = (targets, day, totalMl) => totalMl >= targetOn(targets, day);

/** The targets after a change: the new one counts from `fromDay`, and earlier days keep theirs. */
export const withTarget = (targets, fromDay, targetMl) => {
  const earlier = targets.filter((target) => target.fromDay < fromDay);
  // The first target also holds for the days before it, which must keep it when it is replaced.
  if (earlier.length === 0 && targets.length > 0)
    earlier.push({ ...targets[0], fromDay: addDays(fromDay, -1) });
  return [...earlier, { fromDay, targetMl }];
};
