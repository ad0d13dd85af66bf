import { reportFailure } from "../errors.js";
import { adminCommand } from "./adminCommand.js";

await adminCommand().name("npm run admin --").parseAsync().catch(reportFailure);
