import { Command } from "commander";
import { DateTime } from "luxon";
import { DEFAULT_TIME_ZONE } from "../../core/services/chatHours.js";
import { PSEUDONYM_MAX, readPseudonym } from "../../core/services/messages.js";
import { supportedLanguage } from "../content/languages.js";
import { loadLastGood } from "../content/lastGood.js";
import { openDatabase } from "../database/openDatabase.js";
import { OperatorError } from "../errors.js";
import { createModels } from "../models/index.js";
import { loadSettings } from "../settings.js";

// A command imports the large modules that only it needs, since loading them takes longer than its work.

const withModels =
  (action) =>
  async (...args) => {
    const database = await openDatabase(loadSettings());
    try {
      await action(
        createModels(database, () => new Date()),
        ...args,
      );
    } finally {
      await database.close();
    }
  };

// Remarks go to stderr, so that stdout holds the data alone.
const printLines = (lines, remarkIfNone) =>
  lines.length > 0 ? console.log(lines.join("\n")) : console.error(remarkIfNone);

const check = async ({ experts }) => {
  const { checkReadiness } = await import("./checkReadiness.js");
  const { isReady, report } = checkReadiness({
    settings: loadSettings(),
    experts: await experts.list(),
    now: new Date(),
  });
  console.log(report);
  if (!isReady) process.exitCode = 1;
};

const addExpert = async ({ experts }, typedName) => {
  const { value: name, error } = readPseudonym(typedName);
  if (error) throw new OperatorError(`The name must be one line of 1 to ${PSEUDONYM_MAX} characters.`);
  const code = await experts.add(name);
  if (!code)
    throw new OperatorError(`"${name}" already has a code. Revoke it first, or choose another name.`);
  console.log(`The code for "${name}" is shown only this once:\n${code}`);
};

const listExperts = async ({ experts }) =>
  printLines(
    (await experts.list()).map(({ name, addedAt }) => `${name}\t${addedAt.toISOString()}`),
    "There are no expert codes yet.",
  );

const revokeExpert = async ({ experts }, name) => {
  if (!(await experts.revoke(name.trim()))) throw new OperatorError(`No expert is named "${name}".`);
  console.log(`The code for "${name}" is revoked.`);
};

const listWorkshops = async ({ seats }, { lang }) => {
  const { findSession } = await import("../content/sections/workshops.js");
  const schedule = (await loadLastGood(loadSettings().dataDir))?.workshops ?? [];
  const lineOf = ({ id, startsAt, registered }) => {
    const session = findSession(schedule, id);
    const zone = session?.timeZone ?? DEFAULT_TIME_ZONE;
    const start = DateTime.fromJSDate(new Date(session?.startsAt ?? startsAt), { zone });
    const topic = session?.topic[supportedLanguage(lang)] ?? "(no longer in the schedule)";
    return [id, start.toFormat("yyyy-MM-dd HH:mm z"), registered, topic].join("\t");
  };
  printLines((await seats.counts()).map(lineOf), "No workshop has been booked yet.");
};

const listNicknames = async ({ seats }, id) => {
  if (!(await seats.counts()).some((workshop) => workshop.id === id)) {
    throw new OperatorError(`Nobody has booked "${id}". "workshop list" shows the booked workshops.`);
  }
  const nicknames = await seats.nicknames(id);
  printLines(nicknames.sort(new Intl.Collator("de").compare), "Every seat has been cancelled.");
};

const exportFeedback = async ({ feedback }) => {
  const { literal, writeTable } = await import("../../core/csv/writeTable.js");
  const rows = (await feedback.list()).map(({ day, rating, text }) => [literal(day), rating, text]);
  process.stdout.write(writeTable(["date", "rating", "text"], rows));
};

/** The "admin" command, to run alone or to mount with addCommand. Its actions throw OperatorError. */
export const adminCommand = () => {
  const admin = new Command("admin")
    .description(
      "Manage expert codes, workshops and feedback, in the database that DATA_DIR or DATABASE_URL names.",
    )
    .showHelpAfterError();

  admin
    .command("check")
    .description("list what is not ready for going live, and fail until all is")
    .action(withModels(check));

  const expert = admin.command("expert").description("add, list and revoke expert codes");
  expert
    .command("add <name>")
    .description("make a code and print it on the last line")
    .action(withModels(addExpert));
  expert.command("list").description("print each name and when it was added").action(withModels(listExperts));
  expert
    .command("revoke <name>")
    .description("revoke a code and close its open sockets")
    .action(withModels(revokeExpert));

  const workshop = admin.command("workshop").description("list booked workshops and their nicknames");
  workshop
    .command("list")
    .description("print each booked workshop's id, local start, seats taken and topic")
    .option("--lang <de|en>", "the topics' language", "de")
    .action(withModels(listWorkshops));
  workshop
    .command("nicknames <id>")
    .description("print a workshop's nicknames, one a line")
    .action(withModels(listNicknames));

  const feedback = admin.command("feedback").description("export feedback as CSV");
  feedback.command("export").description("print all feedback as CSV").action(withModels(exportFeedback));

  return admin;
};
