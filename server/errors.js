const REFUSALS = {
  invalidJson: { status: 400, message: "The body is not valid JSON." },
  invalidRequest: { status: 400, message: "The request is not valid." },
  invalidToken: { status: 401, closeCode: 4401, message: "The session token is missing or no longer valid." },
  notFound: { status: 404, message: "There is nothing at this address." },
  unknownCode: { status: 404, message: "There is no programme with this code." },
  unknownWorkshop: { status: 404, message: "No upcoming workshop has this id." },
  notRegistered: { status: 404, message: "You hold no seat under this nickname." },
  workshopFull: { status: 409, message: "Every seat is taken." },
  workshopStarted: { status: 409, message: "The workshop has already started." },
  tooLarge: { status: 413, message: "The body is larger than 32 KB." },
  tooManyRequests: { status: 429, message: "Too many requests. Try again later." },
  serverError: { status: 500, message: "Something went wrong on the server. Try again later." },
  databaseDown: { status: 503, message: "The database does not answer." },
  databaseNotWritable: { status: 503, message: "The database cannot be written to. Its disk may be full." },
  invalidFrame: { message: "The frame is not valid." },
  chatClosed: { message: "The chat is closed at the moment." },
  notYourThread: { message: "This thread belongs to someone else." },
  unknownThread: { message: "This thread no longer exists." },
  invalidCode: { closeCode: 4401, message: "The expert code is missing, wrong or revoked." },
  noConsent: { closeCode: 4403, message: "Chat needs your consent." },
  flooded: { closeCode: 4429, message: "Too many sockets, frames or wrong codes. Try again later." },
};

/** A "no" that the caller is told about, over HTTP or the socket. */
export class Refusal extends Error {
  constructor(code, message = REFUSALS[code].message) {
    super(message);
    this.code = code;
    this.status = REFUSALS[code].status;
    this.closeCode = REFUSALS[code].closeCode;
  }

  toJSON() {
    return { error: this.code, message: this.message };
  }
}

/** A fault that the operator can mend. It is printed as its message alone. */
export class OperatorError extends Error {}

/** Ends a command with status 1. Only a fault in the program is shown with its stack. */
export const reportFailure = (error) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
};
