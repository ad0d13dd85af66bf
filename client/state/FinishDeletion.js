import { useEffect } from "react";
import { eraseRetiredSessions } from "../api/erasure";
import { useIsOnline } from "../device/connection";
import { deleteAll, isDeletionUnfinished } from "./deleteAll";
import { useRestart } from "./restart";

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 10 * 60_000;

/** What delete-all leaves for later: a run that was cut short, and the erasure on the server. */
const FinishDeletion = () => {
  const restart = useRestart();
  const isOnline = useIsOnline();

  useEffect(() => {
    isDeletionUnfinished().then((isUnfinished) => isUnfinished && restart(deleteAll));
  }, [restart]);

  useEffect(() => {
    if (!isOnline) return;
    let timer;
    let isStopped = false;
    const attempt = async (waitMs) => {
      // A locked phone refuses to read its keychain.
      const isDone = await eraseRetiredSessions().catch(() => false);
      if (!isDone && !isStopped) timer = setTimeout(attempt, waitMs, Math.min(waitMs * 2, LONGEST_RETRY_MS));
    };
    attempt(FIRST_RETRY_MS);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [isOnline]);

  return null;
};

export default FinishDeletion;
