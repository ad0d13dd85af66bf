/**
 * The target that a day is judged by. `targets` is [{ fromDay, targetMl }], oldest first and never empty;
 * days before the first take the first.
 */
export const targetOn = (targets, day) =>
  (targets.findLast((target) => target.fromDay <= day) ?? targets[0]).targetMl;
