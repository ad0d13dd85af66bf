import { availableParallelism } from "node:os";
import { join } from "node:path";
import { ensureChromium } from "./chromium.js";
import { filesIn } from "./files.js";
import { ensureDependencies } from "./install.js";
import { exportPhoneBundles } from "./phoneBundles.js";
import { CLIENT, ROOT, runNode, runTool } from "./run.js";

// Ends a test that hangs. The longest file takes a fraction of this on a busy machine.
const TIMEOUT_MS = 15 * 60_000;

const runTestsIn = (folders, concurrency) => {
  const files = folders
    .flatMap((folder) => filesIn(join(ROOT, folder), /node_modules$/))
    .filter((file) => file.endsWith(".test.js"));
  const limits = [`--test-concurrency=${concurrency}`, `--test-timeout=${TIMEOUT_MS}`];
  runNode(["--test", "--test-reporter=spec", ...limits, ...files]);
};

const STAGES = {
  lint: () => {
    runTool("eslint", [".", "--max-warnings", "0"]);
    runTool("prettier", ["--check", "."]);
  },
  node: async () => {
    const { ensurePostgres } = await import("./postgres.js");
    ensurePostgres();
    runTestsIn(["core", "server", "scripts", "bin"], availableParallelism());
  },
  phone: () =>
    runTool("jest", ["--maxWorkers", String(Math.min(4, availableParallelism()))], { cwd: CLIENT }),
  bundles: exportPhoneBundles,
  browser: async () => {
    ensureChromium();
    await import("./build.js");
    runTestsIn(["e2e"], Math.ceil(availableParallelism() / 2));
  },
};

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
if (!wanted.every((stage) => Object.hasOwn(STAGES, stage))) {
  console.error(`Usage: npm test -- [${Object.keys(STAGES).join("] [")}]`);
  process.exit(2);
}

await ensureDependencies();
for (const stage of wanted) {
  console.log(`\n== ${stage} ==`);
  await STAGES[stage]();
}
