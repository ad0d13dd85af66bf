import { readFile } from "node:fs/promises";
import { byId, tap } from "./steps.js";

/** In Settings: exports the log, and resolves with { name, text }. */
export const exportCsv = async (page) => {
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "export-csv")]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), "utf8") };
};

/** In Settings: picks a file with this text or these bytes for a restore. */
export const pickCsv = async (page, content) => {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "restore-csv")]);
  await chooser.setFiles({ name: "log.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
};

export const restoreCsv = async (page, content) => {
  await pickCsv(page, content);
  await tap(page, "restore-confirm");
  await byId(page, "restore-result").and(page.locator(":not([role=alert])")).waitFor();
};
