import { addEntry } from "../state/log";
import useLogFeedback from "./useLogFeedback";

/** `quickLog({ drink, amountMl })` logs a drink for now, and reports the outcome in a toast with Undo. */
const useQuickLog = () => {
  const { confirmAdded, reportFailure } = useLogFeedback();
  return (fields) => addEntry(fields).then(confirmAdded, reportFailure);
};

export default useQuickLog;
