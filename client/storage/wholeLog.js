import { countEntries, readEntriesAfter, saveEntries } from "./entries";

const PAGE_SIZE = 4000;

/** Awaits visit(entries, shareDone) for each page of the log, oldest first. Resolves with the number of entries. */
export const forEachEntryPage = async (db, visit) => {
  const count = await countEntries(db);
  let page = [];
  for (let done = 0; done < count; done += PAGE_SIZE) {
    page = await readEntriesAfter(db, page.at(-1), PAGE_SIZE);
    await visit(page, (done + page.length) / count);
  }
  return count;
};

/** Needs a transaction. */
export const saveEntriesInPages = async (db, entries, onProgress) => {
  for (let done = 0; done < entries.length; done += PAGE_SIZE) {
    await saveEntries(db, entries.slice(done, done + PAGE_SIZE));
    onProgress(Math.min(1, (done + PAGE_SIZE) / entries.length));
  }
};
