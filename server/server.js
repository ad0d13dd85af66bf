import { reportFailure } from "./reportFailure.js";
import { serve } from "./serve.js";

await serve().catch(reportFailure);
