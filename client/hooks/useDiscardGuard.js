import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useAsk } from "../components";
import { useLocale } from "../state/locale";

/** Asks before typed text is lost by leaving the screen. Call the returned function before leaving after a save. */
const useDiscardGuard = (hasChanges) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const ask = useAsk();
  const isReleased = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const leaves =
      isReleased.current ||
      (await ask({
        title: t.common.discardTitle,
        actions: [{ label: t.common.discard, value: true, kind: "danger", testID: "discard" }],
        cancelLabel: t.common.keepEditing,
      }));
    if (leaves) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
};

export default useDiscardGuard;
