import { hasPostgres, NO_POSTGRES } from "../server/testing/postgres.js";
import { ensureDebianPackage } from "./systemPackages.js";

/** Installs PostgreSQL where it can. Without it: throws when CI is set, and otherwise warns and returns false. */
export const ensurePostgres = () => {
  if (ensureDebianPackage("postgresql", hasPostgres)) return true;
  if (process.env.CI) throw new Error(NO_POSTGRES);
  console.warn(`\n${"!".repeat(80)}\n${NO_POSTGRES}\n${"!".repeat(80)}\n`);
  return false;
};
