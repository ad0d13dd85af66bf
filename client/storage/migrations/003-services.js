export default `
CREATE TABLE chatThread (id TEXT PRIMARY KEY);
CREATE TABLE chatMessages (
  id TEXT PRIMARY KEY,
  threadId TEXT NOT NULL,
  sender TEXT NOT NULL,
  body TEXT NOT NULL,
  sentAt TEXT NOT NULL,
  seq INTEGER,
  status TEXT NOT NULL
);
CREATE TABLE chatConsent (id INTEGER PRIMARY KEY CHECK (id = 1), onServer TEXT NOT NULL);
CREATE TABLE seats (
  id TEXT PRIMARY KEY,
  topic TEXT NOT NULL,
  startsAt TEXT NOT NULL,
  joinInfo TEXT NOT NULL,
  nickname TEXT NOT NULL,
  link TEXT
);
CREATE TABLE feedback (
  id TEXT PRIMARY KEY,
  rating INTEGER NOT NULL,
  text TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  sentAt INTEGER,
  status TEXT NOT NULL
);
`;
