import {
  isRunning,
  isStillAllowed,
  newRun,
  periodOfRun,
  progressOf,
} from "@drinking-habit/core/coach/challenges";
import { dayOf } from "@drinking-habit/core/days";
import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import { readRuns, saveRuns } from "../storage/challengeRuns";
import { useToday } from "./clock";
import { useCoachLog } from "./coachLog";
import { useContent } from "./content";
import { useConditions, useReferences } from "./plan";
import { commit, storedQuery } from "./queries";

const runsQuery = storedQuery(["challengeRuns"], readRuns);

const useRunsWhere = ({ rests }) => {
  const runs = useQuery(runsQuery).data;
  const { challenges } = useContent();
  const conditions = useConditions();
  const references = useReferences();
  const today = useToday();
  return useMemo(
    () =>
      runs
        ?.filter((run) =>
          isRunning(run, today)
            ? references && isStillAllowed(run, { references, conditions }) !== rests
            : !rests,
        )
        .map((run) => ({
          ...run,
          title: challenges.find(({ id }) => id === run.challengeId)?.title ?? run.title,
        })),
    [runs, challenges, conditions, references, today, rests],
  );
};

/**
 * The user's runs, newest first, titled in the current language. Only the first can be running, and one that rests
 * is left out. Undefined while they load.
 */
export const useRuns = () => useRunsWhere({ rests: false });

/** The run that rests while pregnancy or a doctor's limit rules it out, if there is one. */
export const useRestingRun = () => useRunsWhere({ rests: true })?.[0];

/** See progressOf. Undefined while it loads. */
export const useProgress = (run) => {
  const log = useCoachLog(periodOfRun(run));
  return useMemo(() => log && progressOf(run, log), [run, log]);
};

const stopRunning = async (db) => {
  const today = dayOf(new Date());
  const running = (await readRuns(db)).filter((run) => isRunning(run, today));
  await saveRuns(
    db,
    running.map((run) => ({ ...run, stopDay: today })),
  );
};

export const giveUpChallenge = () => commit(["challengeRuns"], stopRunning);

export const startChallenge = (challenge, startDay) =>
  commit(["challengeRuns"], async (db) => {
    await stopRunning(db);
    await saveRuns(db, [newRun(challenge, { id: randomUUID(), startDay, now: new Date() })]);
  });
