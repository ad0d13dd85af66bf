import { join } from "node:path";
import { reclaimDestination, refillDestination } from "./globalGitInstall.js";
import { ROOT, runNode } from "./run.js";

// npm runs this before it packs or links the project, which needs the web build, and also after every install in a
// checkout, which does not. It sets this variable in the first case only.
const isForPackage = process.env.npm_package_resolved !== undefined;

if (!reclaimDestination() && isForPackage) {
  // Standard output is left to `npm pack`, for the tarball's name.
  runNode([join(ROOT, "scripts/build.js")], { stdio: ["ignore", process.stderr, process.stderr] });
  refillDestination();
}
