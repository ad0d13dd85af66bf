import { trainingOf } from "@drinking-habit/core/learning/training";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { readNotes, saveNote } from "../storage/unitNotes";
import { deleteUnitProgress, readDoneKeys, saveUnitProgress } from "../storage/unitProgress";
import { useToday } from "./clock";
import { useContent } from "./content";
import { useProfile } from "./profile";
import { commit, storedQuery } from "./queries";

const doneKeysQuery = storedQuery(["unitProgress"], readDoneKeys);
const notesQuery = storedQuery(["unitNotes"], readNotes);

/** { unitKey: text }. Undefined until they are read. */
export const useNotes = () => useQuery(notesQuery).data;

export const writeNote = (unitKey, text) => commit(["unitNotes"], (db) => saveNote(db, { unitKey, text }));

export const setUnitDone = (unitKey, isDone) =>
  commit(["unitProgress"], (db) =>
    isDone ? saveUnitProgress(db, { unitKey, doneAt: Date.now() }) : deleteUnitProgress(db, unitKey),
  );

/** See trainingOf. Undefined until the progress is read. */
export const useTraining = () => {
  const doneKeys = useQuery(doneKeysQuery).data;
  const { trainingUnits } = useContent();
  const { startDate } = useProfile();
  const today = useToday();
  return useMemo(
    () => doneKeys && trainingOf(trainingUnits, { startDate, today, doneKeys }),
    [trainingUnits, startDate, today, doneKeys],
  );
};
