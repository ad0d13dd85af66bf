export default `
CREATE TABLE myDays (fromDay TEXT PRIMARY KEY, wakeTime TEXT NOT NULL, bedTime TEXT NOT NULL);
CREATE TABLE planSwitches (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  isPregnant INTEGER NOT NULL,
  hasFluidLimit INTEGER NOT NULL,
  wantsReminders INTEGER NOT NULL
);
CREATE TABLE glasses (id TEXT PRIMARY KEY, name TEXT NOT NULL, amountMl INTEGER NOT NULL);
CREATE TABLE moments (
  id TEXT NOT NULL,
  fromDay TEXT NOT NULL,
  lastDay TEXT,
  cue TEXT NOT NULL,
  drinkId TEXT NOT NULL,
  name TEXT NOT NULL,
  sugarG100 REAL NOT NULL,
  milkSugarG100 REAL NOT NULL,
  caffeineMg100 REAL NOT NULL,
  alcoholPct REAL NOT NULL,
  sweetener INTEGER NOT NULL,
  amountMl INTEGER NOT NULL,
  weekdays TEXT NOT NULL,
  time TEXT,
  PRIMARY KEY (id, fromDay)
);
CREATE INDEX momentsByLastDay ON moments (lastDay);
CREATE TABLE mySwap (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  oldDrinkId TEXT NOT NULL,
  oldName TEXT NOT NULL,
  drinkId TEXT NOT NULL,
  name TEXT NOT NULL,
  sugarG100 REAL NOT NULL,
  milkSugarG100 REAL NOT NULL,
  caffeineMg100 REAL NOT NULL,
  alcoholPct REAL NOT NULL,
  sweetener INTEGER NOT NULL,
  amountMl INTEGER NOT NULL,
  fromDay TEXT NOT NULL
);
`;
