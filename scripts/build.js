import { ensureWebBuild } from "./buildWeb.js";
import { ensureDependencies } from "./install.js";

ensureDependencies();
await ensureWebBuild();
