export default `
CREATE TABLE challengeRuns (
  id TEXT PRIMARY KEY,
  challengeId TEXT NOT NULL,
  title TEXT NOT NULL,
  measure TEXT NOT NULL,
  bound REAL NOT NULL,
  fromTime TEXT,
  beforeTime TEXT,
  daysToWin INTEGER NOT NULL,
  startDay TEXT NOT NULL,
  stopDay TEXT,
  createdAt INTEGER NOT NULL
);
CREATE TABLE unitNotes (unitKey TEXT PRIMARY KEY, text TEXT NOT NULL);
`;
