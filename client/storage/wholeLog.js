import { countEntries, readEntriesAfter } from "./entries";

const PAGE_SIZE = 4000;

/** Calls visit(entries, shareDone) for each page of the log, oldest first. Resolves with the number of entries. */
export const forEachEntryPage = async (db, visit) => {
  const count = await countEntries(db);
  let page = await readEntriesAfter(db, null, PAGE_SIZE);
  for (let done = page.length; page.length > 0; done += page.length) {
    // The database reads the next page while this one is visited.
    [page] = await Promise.all([readEntriesAfter(db, page.at(-1), PAGE_SIZE), visit(page, done / count)]);
  }
  return count;
};
