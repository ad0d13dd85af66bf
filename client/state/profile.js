import { dayOf } from "@drinking-habit/core/days";
import { pseudonymFrom } from "@drinking-habit/core/services/pseudonym";
import { withTarget } from "@drinking-habit/core/log/targets";
import { getRandomValues, randomUUID } from "expo-crypto";
import { useMemo, useReducer } from "react";
import { forgetSession } from "../api/session";
import { withDatabase, withTransaction } from "../storage/database";
import { readProfile, saveProfile } from "../storage/profile";
import { readTargets, replaceTargets } from "../storage/targets";
import { createTopic, merge } from "./topic";

const DEFAULT_PUSH_TIME = "10:00";

/** { profile (null before joining), targets, join, updateProfile, changeTarget, reloadTargets } */
const [Profile, useProfile] = createTopic();

const saveTargetFromToday = async (db, targetMl) => {
  const targets = withTarget(await readTargets(db), dayOf(new Date()), targetMl);
  await replaceTargets(db, targets);
  return targets;
};

const actionsFor = (update) => ({
  join: async ({ dailyTargetMl, ...choices }) => {
    // The iOS keychain outlives an uninstall, and a new profile must not inherit the old identity.
    await forgetSession();
    const pseudonym = pseudonymFrom(getRandomValues(new Uint8Array(4)));
    const profile = { id: randomUUID(), pseudonym, pushTime: DEFAULT_PUSH_TIME, ...choices };
    const targets = await withTransaction(async (db) => {
      await saveProfile(db, profile);
      return saveTargetFromToday(db, dailyTargetMl);
    });
    update({ profile, targets });
  },
  updateProfile: (changes) =>
    withDatabase(async (db) => {
      const profile = { ...(await readProfile(db)), ...changes };
      await saveProfile(db, profile);
      update({ profile });
    }),
  changeTarget: async (targetMl) =>
    update({ targets: await withTransaction((db) => saveTargetFromToday(db, targetMl)) }),
  reloadTargets: async () => update({ targets: await withDatabase(readTargets) }),
});

export const ProfileProvider = ({ profile, targets, children }) => {
  const [state, update] = useReducer(merge, { profile, targets });
  const actions = useMemo(() => actionsFor(update), []);
  const value = useMemo(() => ({ ...state, ...actions }), [state, actions]);
  return <Profile value={value}>{children}</Profile>;
};

export { useProfile };
