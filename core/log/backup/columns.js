export const FIXED_COLUMNS = [
  "date",
  "time",
  "utc_offset",
  "drink",
  "amount_ml",
  "quality",
  "sugar_g_100ml",
  "caffeine_mg_100ml",
  "alcohol_pct",
  "sweetener",
  "target_ml",
];

/** What a lossless restore needs besides. A file may lack any of them. */
export const EXACT_COLUMNS = ["milk_sugar_g_100ml", "entry_id", "drink_id", "taken_at", "created_at"];
