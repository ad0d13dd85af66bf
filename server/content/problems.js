const QUOTED_MAX = 60;

/** An editor's value as it appears in a message. */
export const quoted = (text) =>
  JSON.stringify(text.length > QUOTED_MAX ? `${text.slice(0, QUOTED_MAX)}…` : text);

const byPlace = (a, b) => (a.file === b.file ? (a.line ?? 0) - (b.line ?? 0) : a.file < b.file ? -1 : 1);

/** Collects problems: { severity: "error" | "warning", file, line | null, cause, remedy }. */
export const collectProblems = () => {
  const problems = new Map();
  const add = (severity, file, line) => (cause, remedy) => {
    problems.set(`${file}:${line}:${cause}`, { severity, file, line, cause, remedy });
  };
  return {
    /** A reporter for a file, or for one line of it. */
    at: (file, line = null) => ({ line, error: add("error", file, line), warn: add("warning", file, line) }),
    list: () => [...problems.values()].sort(byPlace),
  };
};

export const errorsOf = (problems) => problems.filter(({ severity }) => severity === "error");

/** Spreadsheets number rows, and text editors number lines. */
export const placeOf = ({ file, line }) =>
  line === null ? file : `${file}, ${file.endsWith(".csv") ? "row" : "line"} ${line}`;

export const describeProblems = (problems) =>
  problems
    .map(
      (problem) =>
        `${problem.severity === "error" ? "Error" : "Warning"} in ${placeOf(problem)}\n` +
        `  ${problem.cause}\n  Fix: ${problem.remedy}`,
    )
    .join("\n\n");
