import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";

const APT_GET = "/usr/bin/apt-get";

const aptGet = (...args) =>
  spawnSync(APT_GET, ["-qq", "-o", "DPkg::Lock::Timeout=300", ...args], {
    stdio: ["ignore", "ignore", "inherit"],
    env: { ...process.env, DEBIAN_FRONTEND: "noninteractive" },
  });

/**
 * Installs a Debian package unless the synchronous isPresent() finds it. That takes root and apt; sudo is
 * never tried. Returns whether it is there afterwards.
 */
export const ensureDebianPackage = (name, isPresent) => {
  if (isPresent()) return true;
  if (process.getuid?.() !== 0 || !existsSync(APT_GET)) return false;
  console.error(`Installing the Debian package ${name} …`);
  aptGet("update");
  aptGet("install", "--yes", "--no-install-recommends", name);
  return Boolean(isPresent());
};
