import { currentMoments } from "../../coach/moments.js";
import { dayOf } from "../../days.js";
import { targetOn } from "../targets.js";
import { isJson, keyReader, readBackup } from "./backupFile.js";
import { planRestore } from "./planRestore.js";
import { readLog } from "./readLog.js";
import { BACKED_UP, oldestFirst, targetChanges } from "./tables.js";

/**
 * Reads a backup or an exported log, and gives { problems } or a backup (see backupFile.js). A log becomes one with
 * `isLog`, two tables and no programme code, whose training starts with its first entry.
 */
export const readRestoreFile = async (bytes, { schema, now, onProgress }) => {
  if (isJson(bytes)) return readBackup(bytes, schema);
  const { problems, entries, dayTargets } = await readLog(bytes, { now, onProgress });
  if (problems) return { problems };
  const targets = oldestFirst([...dayTargets].map(([fromDay, targetMl]) => ({ fromDay, targetMl })));
  const [startDate] = [targets[0].fromDay, dayOf(new Date(now))].sort();
  return { isLog: true, profile: { programmeCode: "", startDate }, tables: { entries, targets } };
};

const mergeLog = ({ entries, targets }, phone, { today, drinks }) => {
  const own = oldestFirst(phone.targets);
  const plan = planRestore(
    { entries, dayTargets: new Map(targets.map(({ fromDay, targetMl }) => [fromDay, targetMl])) },
    {
      entries: phone.entries,
      // Before joining, the phone has no target yet.
      targets: own.length > 0 ? own : [{ fromDay: today, targetMl: targetOn(targets, today) }],
      customDrinkIds: phone.customDrinks.map(({ id }) => id),
      drinks,
      today,
    },
  );
  return {
    targets: { added: targetChanges(plan.targets, own) },
    customDrinks: { added: plan.customDrinks.map((drink) => ({ ...drink, archived: false })) },
    entries: { added: plan.entries },
  };
};

/**
 * What a file adds to the `phone`'s tables: { table: result of its merge rule }. `drinks` are the known ones, among
 * which a log's rows without a drink id find theirs.
 */
export const mergeFile = ({ isLog, tables: file }, phone, { schema, today, drinks }) => {
  if (isLog) return mergeLog(file, phone, { today, drinks });
  return Object.fromEntries(
    Object.entries(BACKED_UP).map(([name, { merge }]) => [
      name,
      merge(file[name], phone[name], { keyOf: keyReader(schema[name]), today, file, phone }),
    ]),
  );
};

/** What the user confirms. `counts` has the number of new things by table; the days span the file's entries. */
export const summaryOf = ({ tables: { entries } }, merged, today) => {
  const results = Object.entries(merged);
  const days = [...new Set(entries.map(({ day }) => day))].sort();
  return {
    counts: {
      ...Object.fromEntries(results.map(([name, { added }]) => [name, added.length])),
      moments: currentMoments(merged.moments?.added ?? []).length,
    },
    addsAnything: results.some(([, { added }]) => added.length > 0),
    existingCount: entries.length - merged.entries.added.length,
    futureCount: merged.entries.added.filter(({ day }) => day > today).length,
    leftOverCount: results.reduce((sum, [, { leftOverCount = 0 }]) => sum + leftOverCount, 0),
    firstDay: days[0],
    lastDay: days.at(-1),
  };
};
