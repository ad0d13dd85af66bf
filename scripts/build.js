import { ensureWebBuild } from "./buildWeb.js";
import { ensureDependencies } from "./install.js";

await ensureDependencies();
await ensureWebBuild();
