import { hashOf } from "../secrets.js";
import { germanDayOf } from "../today.js";

export const feedbackModel = ({ db }, now) => ({
  /** Stores feedback once per key, with its day but no time, which could be matched against a proxy's log. */
  add: ({ key, rating, text }) =>
    db("feedback")
      .insert({ key_hash: hashOf(key), day: germanDayOf(now()), rating, text })
      .onConflict("key_hash")
      .ignore(),

  // Sorting by the hash hides the order of arrival within a day.
  list: () => db("feedback").select("day", "rating", "text").orderBy(["day", "key_hash"]),
});
