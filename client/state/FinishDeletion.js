import { useEffect } from "react";
import { eraseRetiredSessions } from "../api/erasure";
import { useIsOnline } from "../device/connection";
import { deleteAll, isDeletionUnfinished } from "./deleteAll";
import { createErrand } from "./errand";
import { useRestart } from "./restart";

/** What delete-all leaves for later: a run that was cut short, and the erasure on the server. */
const FinishDeletion = () => {
  const restart = useRestart();
  const isOnline = useIsOnline();

  useEffect(() => {
    isDeletionUnfinished().then((isUnfinished) => isUnfinished && restart(deleteAll));
  }, [restart]);

  useEffect(() => {
    if (!isOnline) return;
    const errand = createErrand(eraseRetiredSessions);
    errand.run();
    return errand.stop;
  }, [isOnline]);

  return null;
};

export default FinishDeletion;
