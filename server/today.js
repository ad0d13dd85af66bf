import { DateTime } from "luxon";
import { DEFAULT_TIME_ZONE } from "../core/services/chatHours.js";

/** The calendar day in Germany, wherever the server stands. */
export const germanDayOf = (date) => DateTime.fromJSDate(date, { zone: DEFAULT_TIME_ZONE }).toISODate();
