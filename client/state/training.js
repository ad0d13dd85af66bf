import { trainingOf } from "@drinking-habit/core/learning/training";
import { useMemo } from "react";
import { deleteUnitProgress, readDoneKeys, saveUnitProgress } from "../storage/unitProgress";
import { useToday } from "./clock";
import { useContent } from "./content";
import { useProfile } from "./profile";
import { createStoredTopic } from "./storedTopic";

const { useStored, reload, change } = createStoredTopic(readDoneKeys);

export const setUnitDone = (unitKey, isDone) =>
  change((db) =>
    isDone ? saveUnitProgress(db, { unitKey, doneAt: Date.now() }) : deleteUnitProgress(db, unitKey),
  );

/** { training (see trainingOf; null until the progress is read), hasFailed, reload } */
export const useTraining = () => {
  const { stored: doneKeys, hasFailed } = useStored();
  const { trainingUnits } = useContent().content;
  const { startDate } = useProfile().profile;
  const today = useToday();
  const training = useMemo(
    () => doneKeys && trainingOf(trainingUnits, { startDate, today, doneKeys }),
    [trainingUnits, startDate, today, doneKeys],
  );
  return { training, hasFailed, reload };
};
