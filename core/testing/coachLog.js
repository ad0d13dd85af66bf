import { NO_CONDITIONS, referencesFor } from "../coach/myDay.js";
import { daysFrom } from "../days.js";
import { drinkWith, entryOf } from "./drinks.js";

export const water = drinkWith({ id: "water" });
export const cola = drinkWith({ id: "cola", sugarG100: 10, caffeineMg100: 10 });
export const coffee = drinkWith({ id: "coffee", caffeineMg100: 45 });
export const beer = drinkWith({ id: "beer", alcoholPct: 5 });

const REFERENCES = {
  freeSugarDayG: { value: 50 },
  freeSugarBetterDayG: { value: 25 },
  caffeineDayMg: { value: 400 },
  caffeineNearBedtimeMg: { value: 100 },
  alcoholLowRiskWeekG: { value: 27 },
  alcoholRiskyWeekG: { value: 81 },
};

/** The same drinks, each [drink, ml, time?], on `count` days in a row. */
export const daily = (firstDay, count, ...drinks) =>
  daysFrom(firstDay, count).flatMap((day) =>
    drinks.map(([drink, amountMl, time = "10:00"]) => entryOf(drink, amountMl, `${day} ${time}`)),
  );

/** What the rules for challenges and recaps take, with a target of 1,500 ml. */
export const logOf = (today, entries, { conditions = NO_CONDITIONS, ...changes } = {}) => ({
  today,
  entries: entries.flat(),
  targets: [{ fromDay: "2027-01-01", targetMl: 1500 }],
  myDays: [],
  conditions,
  references: referencesFor(REFERENCES, conditions),
  ...changes,
});
