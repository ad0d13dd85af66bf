import { draftReducer, newDraft } from "@drinking-habit/core/log/draft";
import { useNavigation } from "@react-navigation/native";
import { createContext, useCallback, useContext, useReducer } from "react";

const Draft = createContext(null);
const DraftDispatch = createContext(null);

export const DraftProvider = ({ children }) => {
  const [draft, dispatch] = useReducer(draftReducer, null, () => newDraft({ now: new Date() }));
  const dispatchNow = useCallback((action) => dispatch({ ...action, now: new Date() }), []);
  return (
    <DraftDispatch value={dispatchNow}>
      <Draft value={draft}>{children}</Draft>
    </DraftDispatch>
  );
};

/** What the log sheet holds. core/log/draft.js has its shape and its actions. */
export const useDraft = () => useContext(Draft);

export const useDraftDispatch = () => useContext(DraftDispatch);

/**
 * `openLogSheet(start?)` begins a new draft and shows the sheet. `start` may name a `drink`, an `amountMl`, a
 * `day` and a `time`, or an `entry` to edit with its `drink`.
 */
export const useOpenLogSheet = () => {
  const dispatch = useDraftDispatch();
  const navigation = useNavigation();
  return useCallback(
    (start) => {
      dispatch({ type: "opened", ...start });
      navigation.navigate("LogDrink", undefined, { pop: true });
    },
    [dispatch, navigation],
  );
};
