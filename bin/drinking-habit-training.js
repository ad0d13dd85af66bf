#!/usr/bin/env node
import { Command } from "commander";
import { adminCommand } from "../server/cli/adminCommand.js";
import { checkContentCommand } from "../server/cli/checkContent.js";
import { reportFailure } from "../server/errors.js";

const NAME = "drinking-habit-training";

await new Command(NAME)
  .description(
    "Serves the app and its API. Settings such as PORT and DATA_DIR come from the environment or .env.",
  )
  .showHelpAfterError()
  .action(async () => {
    // The other commands start sooner without it.
    const { serve } = await import("../server/serve.js");
    await serve({ adminCommand: `${NAME} admin` });
  })
  .addCommand(adminCommand())
  .addCommand(checkContentCommand())
  .parseAsync()
  .catch(reportFailure);
