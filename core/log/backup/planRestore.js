import { CUSTOM_ID_PREFIX } from "../../drinks/customDrink.js";
import { addDays } from "../../days.js";
import { drinkOfEntry } from "../entries.js";
import { targetOn } from "../targets.js";
import { drinkKeyOf, entryKeyOf, isDerivedId } from "./identity.js";

/** Takes away one of `others` for each entry with the same minute, name and amount. Returns what stays of both. */
const withoutTwins = (entries, others) => {
  if (entries.length === 0 || others.length === 0) return [entries, others];
  const othersByKey = new Map();
  for (const other of others) {
    const key = entryKeyOf(other);
    if (!othersByKey.has(key)) othersByKey.set(key, []);
    othersByKey.get(key).push(other);
  }
  const single = entries.filter((entry) => !othersByKey.get(entryKeyOf(entry))?.pop());
  return [single, [...othersByKey.values()].flat()];
};

const withoutIdsOf = (entries, others) => {
  const ids = new Set(others.map(({ id }) => id));
  return entries.filter(({ id }) => !ids.has(id));
};

const hasDerivedId = ({ id }) => isDerivedId(id);

/** Ids decide. Where one side has lost its id, in a file without that column, what the rows show decides. */
export const newEntriesOf = (fileEntries, phoneEntries) => {
  const inFile = withoutIdsOf(fileEntries, phoneEntries);
  const onPhone = withoutIdsOf(phoneEntries, fileEntries);
  const [derived, stillOnPhone] = withoutTwins(inFile.filter(hasDerivedId), onPhone);
  const [original] = withoutTwins(
    inFile.filter((entry) => !hasDerivedId(entry)),
    stillOnPhone.filter(hasDerivedId),
  );
  const isNew = new Set([...derived, ...original]);
  return inFile.filter((entry) => isNew.has(entry));
};

const isCustom = ({ drinkId }) => drinkId.startsWith(CUSTOM_ID_PREFIX);
const lacksDrink = (entry) => isCustom(entry) && isDerivedId(entry.drinkId.slice(CUSTOM_ID_PREFIX.length));

/** A row without a drink id belongs to the known drink with the same name and ingredients, if there is one. */
const linkDrinks = (entries, phoneEntries, drinks) => {
  if (!entries.some(lacksDrink)) return entries;
  const logged = [...phoneEntries, ...entries]
    .filter((entry) => !lacksDrink(entry))
    .map((entry) => drinkOfEntry(entry));
  const known = new Map([...logged, ...drinks].map((drink) => [drinkKeyOf(drink), drink]));
  return entries.map((entry) => {
    const drink = lacksDrink(entry) && known.get(drinkKeyOf(entry));
    if (!drink) return entry;
    return { ...entry, drinkId: drink.id, milkSugarG100: entry.milkSugarG100 || (drink.milkSugarG100 ?? 0) };
  });
};

/** Each missing custom drink as it was when last logged. */
const missingDrinksOf = (entries, customDrinkIds) => {
  const onPhone = new Set(customDrinkIds);
  const latest = new Map();
  for (const entry of entries) {
    if (!isCustom(entry) || onPhone.has(entry.drinkId)) continue;
    if (entry.createdAt >= (latest.get(entry.drinkId)?.createdAt ?? -Infinity))
      latest.set(entry.drinkId, entry);
  }
  return [...latest.values()].map((entry) => drinkOfEntry(entry));
};

const daysOf = (entries) => new Set(entries.map(({ day }) => day));

/** The targets after those of the `days` that have no entries on the phone have taken theirs from `dayTargets`. */
export const mergeTargets = (days, dayTargets, { entries, targets, today }) => {
  const ownDays = daysOf(entries);
  const changed = new Set(
    days.filter((day) => day <= today && !ownDays.has(day) && dayTargets.get(day) !== targetOn(targets, day)),
  );
  if (changed.size === 0) return targets;

  // The first target also holds for all days before it, so the day before a change is pinned as well as the next.
  const first = [...changed].sort()[0];
  const edges = [addDays(first, -1), ...[...changed].flatMap((day) => [day, addDays(day, 1)])];
  return [...new Set([...targets.map(({ fromDay }) => fromDay), ...edges])]
    .filter((day) => day <= today || !changed.has(today))
    .sort()
    .map((day) => ({
      fromDay: day,
      targetMl: changed.has(day) ? dayTargets.get(day) : targetOn(targets, day),
    }))
    .filter(({ targetMl }, index, all) => targetMl !== all[index - 1]?.targetMl);
};

/**
 * What restoring `file`, a result of readLog, would do. `phone` is { entries, targets, customDrinkIds, today }
 * and optionally `drinks`, its catalogue and custom drinks, by which rows without a drink id find theirs.
 * Nothing on the phone is overwritten, and only days that have no entries there take the file's target.
 *
 * Returns { entries, customDrinks, targets }: the entries and drinks to add, and the targets as they should be.
 */
export const planRestore = (file, phone) => {
  const entries = linkDrinks(newEntriesOf(file.entries, phone.entries), phone.entries, phone.drinks ?? []);
  return {
    entries,
    customDrinks: missingDrinksOf(entries, phone.customDrinkIds),
    targets: mergeTargets([...daysOf(entries)], file.dayTargets, phone),
  };
};
