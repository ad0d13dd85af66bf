export default `
CREATE TABLE profile (
  id TEXT PRIMARY KEY,
  programmeCode TEXT NOT NULL,
  startDate TEXT NOT NULL,
  pushConsent INTEGER NOT NULL,
  pushTime TEXT NOT NULL,
  chatConsent INTEGER NOT NULL,
  pseudonym TEXT NOT NULL
);
CREATE TABLE targets (fromDay TEXT PRIMARY KEY, targetMl INTEGER NOT NULL);
CREATE TABLE content (section TEXT PRIMARY KEY, json TEXT NOT NULL);
CREATE TABLE customDrinks (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  sugarG100 REAL NOT NULL,
  milkSugarG100 REAL NOT NULL,
  caffeineMg100 REAL NOT NULL,
  alcoholPct REAL NOT NULL,
  sweetener INTEGER NOT NULL,
  archived INTEGER NOT NULL
);
CREATE TABLE entries (
  id TEXT PRIMARY KEY,
  drinkId TEXT NOT NULL,
  name TEXT NOT NULL,
  sugarG100 REAL NOT NULL,
  milkSugarG100 REAL NOT NULL,
  caffeineMg100 REAL NOT NULL,
  alcoholPct REAL NOT NULL,
  sweetener INTEGER NOT NULL,
  amountMl INTEGER NOT NULL,
  takenAt INTEGER NOT NULL,
  utcOffsetMin INTEGER NOT NULL,
  day TEXT NOT NULL,
  createdAt INTEGER NOT NULL
);
CREATE INDEX entriesByDay ON entries (day, takenAt, amountMl);
CREATE INDEX entriesByDrink ON entries (drinkId, createdAt);
`;
