import { dayOf } from "@drinking-habit/core/days";
import { withTarget } from "@drinking-habit/core/log/targets";
import { pseudonymFrom } from "@drinking-habit/core/services/pseudonym";
import { getRandomValues, randomUUID } from "expo-crypto";
import { retireSession } from "../api/erasure";
import { readProfile, saveProfile } from "../storage/profile";
import { readTargets, replaceTargets } from "../storage/targets";
import { commit, storedQuery, useSharedQueries } from "./queries";

const DEFAULT_PUSH_TIME = "10:00";

// One query, so that no screen ever sees a profile without a target.
export const profileQuery = storedQuery(["profile"], async (db) => {
  const [profile, targets] = await Promise.all([readProfile(db), readTargets(db)]);
  return { profile, targets };
});

/** @returns {import("@drinking-habit/core/shapes").Profile | null} null before joining */
export const useProfile = () => useSharedQueries().profile;

/** [{ fromDay, targetMl }], oldest first. */
export const useTargets = () => useSharedQueries().targets;

const saveTargetFromToday = async (db, targetMl) =>
  replaceTargets(db, withTarget(await readTargets(db), dayOf(new Date()), targetMl));

export const newProfile = async (choices) => {
  // The iOS keychain outlives an uninstall, and a new profile must not inherit the old identity.
  await retireSession();
  const pseudonym = pseudonymFrom(getRandomValues(new Uint8Array(4)));
  return { id: randomUUID(), pseudonym, pushTime: DEFAULT_PUSH_TIME, ...choices };
};

export const joinProgramme = async ({ dailyTargetMl, ...choices }) => {
  const profile = await newProfile(choices);
  await commit(["profile"], async (db) => {
    await saveProfile(db, profile);
    await saveTargetFromToday(db, dailyTargetMl);
  });
};

export const updateProfile = (changes) =>
  commit(["profile"], async (db) => saveProfile(db, { ...(await readProfile(db)), ...changes }));

export const changeTarget = (targetMl) => commit(["profile"], (db) => saveTargetFromToday(db, targetMl));
