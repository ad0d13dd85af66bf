import { OperatorError } from "./errors.js";

/** Ends a command with status 1. Only a fault in the program is shown with its stack. */
export const reportFailure = (error) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
};
