import { readFile } from "node:fs/promises";
import { byId, tap } from "./steps.js";

const download = async (page, id) => {
  const [file] = await Promise.all([page.waitForEvent("download"), tap(page, id)]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), "utf8") };
};

/** In Settings: exports the log, and resolves with { name, text }. */
export const exportCsv = (page) => download(page, "export-csv");

export const exportBackup = (page) => download(page, "export-backup");

/** Picks a file with this text or these bytes for a restore, in Settings unless `id` names another button. */
export const pickFile = async (page, content, id = "restore-csv") => {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, id)]);
  await chooser.setFiles({ name: "picked.txt", mimeType: "text/plain", buffer: Buffer.from(content) });
};

export const restoreCsv = async (page, content) => {
  await pickFile(page, content);
  await tap(page, "restore-confirm");
  await byId(page, "restore-result").and(page.locator(":not([role=alert])")).waitFor();
};

/** On the first screen: restores a backup, and waits for Home. */
export const joinWithBackup = async (page, text) => {
  await pickFile(page, text, "restore-backup");
  await tap(page, "restore-confirm");
  await tap(page, "consent-continue");
  await byId(page, "today-amount").waitFor();
};
