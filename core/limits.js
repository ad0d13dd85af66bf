export const AMOUNT_ML = { min: 10, max: 2000, default: 250 };
export const TARGET_ML = { min: 1000, max: 4000, default: 1500 };
export const BACKFILL_DAYS = 7;
export const START_DAYS = { back: 27, ahead: 60 };

export const DRINK_NAME_MAX = 60;
export const LABEL_TEXT_MAX = 5000;
export const CHAT_BODY_MAX = 2000;
export const FEEDBACK_TEXT_MAX = 1000;
export const NICKNAME_MAX = 30;
export const PLAN_MAX = { glasses: 8, moments: 12, name: 60 };
export const NOTE_MAX = 1000;

export const RESTORE_MAX = { bytes: 40 * 1024 * 1024, rows: 200_000 };
