import { reportFailure } from "./errors.js";
import { serve } from "./serve.js";

await serve().catch(reportFailure);
