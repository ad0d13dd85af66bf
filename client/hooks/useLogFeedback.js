import { dayOf } from "@drinking-habit/core/days";
import { showToast } from "../components";
import { hapticSuccess } from "../device/haptics";
import { useLocale } from "../state/locale";
import { changeEntry, removeEntry, saveEntry } from "../state/log";

/** Confirms committed changes to the log, each with its Undo. */
const useLogFeedback = () => {
  const { t, format } = useLocale();

  const reportFailure = () => showToast(t.common.saveFailed, { isError: true });
  const confirm = (text, entry, undo) => {
    hapticSuccess();
    const day = entry.day === dayOf(new Date()) ? "" : ` (${format.shortDay(entry.day)})`;
    const message = text(entry.name, format.ml(entry.amountMl)) + day;
    const action = { label: t.common.undo, onPress: () => undo().catch(reportFailure), testID: "undo" };
    showToast(message, { action });
  };

  return {
    reportFailure,
    confirmAdded: (entry) => confirm(t.log.added, entry, () => removeEntry(entry.id)),
    confirmChanged: ({ entry, previous }) =>
      confirm(t.log.changed, entry, () => changeEntry(entry.id, previous)),
    confirmRemoved: (entry, name) => confirm(t.log.removed, { ...entry, name }, () => saveEntry(entry)),
  };
};

export default useLogFeedback;
