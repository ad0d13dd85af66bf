export default `
CREATE TABLE unitProgress (unitKey TEXT PRIMARY KEY, doneAt INTEGER NOT NULL);
CREATE TABLE quizAnswers (
  id TEXT PRIMARY KEY,
  questionId TEXT NOT NULL,
  chosenIndex INTEGER NOT NULL,
  correct INTEGER NOT NULL,
  answeredAt INTEGER NOT NULL
);
CREATE TABLE unlockedLevels (level INTEGER PRIMARY KEY);
CREATE TABLE dailyQuestions (day TEXT PRIMARY KEY, questionId TEXT NOT NULL, chosenIndex INTEGER);
`;
