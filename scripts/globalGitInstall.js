import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  realpathSync,
  unlinkSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { installLocked } from "./install.js";
import { ROOT } from "./run.js";

// For `npm install -g <git URL>`, npm clones the project and runs a second `npm install` in the clone. That one
// inherits -g, so it swaps the half-filled destination for a link to the clone, which is then deleted.

const NOTE = join(ROOT, ".global-destination");

/** In that second install, makes the destination a folder again and returns true. */
export const reclaimDestination = () => {
  const {
    _PACOTE_NO_PREPARE_: isInClone,
    npm_config_global_prefix: prefix,
    npm_package_name: name,
  } = process.env;
  if (!isInClone) return false;
  const destination = join(prefix, process.platform === "win32" ? "" : "lib", "node_modules", name);
  if (!existsSync(destination) || realpathSync(destination) !== realpathSync(ROOT)) return false;
  unlinkSync(destination);
  mkdirSync(destination);
  writeFileSync(NOTE, destination);
  return true;
};

/** Puts back the dependencies that were lost in the swap. The first install compiles them afterwards. */
export const refillDestination = () => {
  if (!existsSync(NOTE)) return;
  const destination = readFileSync(NOTE, "utf8");
  for (const file of ["package.json", "package-lock.json"])
    copyFileSync(join(ROOT, file), join(destination, file));
  installLocked(destination, ["--omit=dev", "--ignore-scripts"]);
};
