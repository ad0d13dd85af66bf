import { homedir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import dotenv from "dotenv";
import { z } from "zod";
import { OperatorError } from "./errors.js";

const PACKAGE_DIR = fileURLToPath(new URL("..", import.meta.url));
const LOG_LEVELS = ["info", "warn", "error", "silent"];

const userDataDir = (env) => {
  if (process.platform === "win32") return env.LOCALAPPDATA ?? path.join(homedir(), "AppData", "Local");
  if (process.platform === "darwin") return path.join(homedir(), "Library", "Application Support");
  return env.XDG_DATA_HOME || path.join(homedir(), ".local", "share");
};

// An update replaces an installed package's folder, so data must not live there.
const defaultDataDir = (env, packageDir) =>
  packageDir.split(path.sep).includes("node_modules")
    ? path.join(userDataDir(env), "drinking-habit-training")
    : path.join(packageDir, "data");

const wholeNumber = (max, error) =>
  z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));

// The app is served at the root, so an address with anything after its host would not open it.
const isOrigin = (text) =>
  /^https?:\/\//i.test(text) && URL.canParse(text) && new URL(text).href === `${new URL(text).origin}/`;

const schema = z.object({
  PORT: wholeNumber(65535, "must be a number from 0 to 65535").default(4000),
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: z
    .string()
    .refine(isOrigin, "must look like https://drinks.example.org, without a path")
    .transform((text) => new URL(text).origin)
    .optional(),
  DATA_DIR: z.string().optional(),
  CONTENT_DIR: z.string().optional(),
  WEB_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host:5432/database")
    .optional(),
  TRUST_PROXY: wholeNumber(10, "must be the number of proxies in front of the server, 0 to 10").default(0),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info"),
});

/** Turns environment variables into the settings that startServer takes. A blank one counts as unset. */
export const readSettings = (env, packageDir = PACKAGE_DIR) => {
  const given = Object.keys(schema.shape).map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new OperatorError(error.issues.map((issue) => `${issue.path[0]} ${issue.message}.`).join("\n"));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL,
    dataDir: path.resolve(data.DATA_DIR ?? defaultDataDir(env, packageDir)),
    contentDir: path.resolve(data.CONTENT_DIR ?? path.join(packageDir, "content")),
    webDir: path.resolve(data.WEB_DIR ?? path.join(packageDir, "dist", "web")),
    databaseUrl: data.DATABASE_URL,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  };
};

/** The process's settings: its environment, then a .env file in the working directory. */
export const loadSettings = () => {
  dotenv.config({ quiet: true });
  return readSettings(process.env);
};
