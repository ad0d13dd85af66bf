import { AMOUNT_ML, DRINK_NAME_MAX, RESTORE_MAX, TARGET_ML } from "@drinking-habit/core/limits";
import { INGREDIENT_MAX } from "@drinking-habit/core/drinks/quality";

const VALUE_SHOWN = 40;

const RANGES = {
  amount_ml: AMOUNT_ML,
  target_ml: TARGET_ML,
  sugar_g_100ml: { max: INGREDIENT_MAX.sugarG100 },
  milk_sugar_g_100ml: { max: INGREDIENT_MAX.sugarG100 },
  caffeine_mg_100ml: { max: INGREDIENT_MAX.caffeineMg100 },
  alcohol_pct: { max: INGREDIENT_MAX.alcoholPct },
};

const shortened = (value) => (value.length > VALUE_SHOWN ? `${value.slice(0, VALUE_SHOWN)}…` : value);

/** One of readLog's problems in words: where it is, which may be "", and what to do about it. */
export const describeProblem = ({ line, column, code, value }, { t, format }) => ({
  place: [
    line && t.backup.row(line),
    column && t.backup.column(column),
    value && t.backup.quoted(shortened(value)),
  ]
    .filter(Boolean)
    .join(", "),
  cause: t.backup.problem[code]({
    ...(column in RANGES && format.range(RANGES[column])),
    megabytes: RESTORE_MAX.bytes / 2 ** 20,
    rows: format.number(RESTORE_MAX.rows),
    nameLength: DRINK_NAME_MAX,
  }),
});
