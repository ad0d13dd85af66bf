import { addDays } from "../days.js";
import { PROGRAMME_DAYS } from "../learning/programmeDay.js";
import { readTypedName } from "../names.js";

export const NAME_MAX = 100;

/** Null if the programme offers no certificate, else { minUnits, missingUnits, isEarned }. */
export const certificateStatus = (programme, doneCount) => {
  if (!programme?.certificate) return null;
  const { minUnits } = programme.certificate;
  return { minUnits, missingUnits: Math.max(0, minUnits - doneCount), isEarned: doneCount >= minUnits };
};

/** The programme's four weeks, as far as they have passed. */
export const certificatePeriod = (startDate, today) => {
  const lastDay = addDays(startDate, PROGRAMME_DAYS - 1);
  return { from: startDate, to: [startDate, today, lastDay].sort()[1] };
};

export const readName = (text) => readTypedName(text.normalize(), NAME_MAX);
