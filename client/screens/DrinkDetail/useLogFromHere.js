import { useNavigation } from "@react-navigation/native";
import { useDraft, useDraftDispatch, useOpenLogSheet } from "../../state/draft";

/**
 * `logFromHere({ drink, amountMl })` shows the log sheet for a new entry. If the sheet lies beneath with one begun,
 * that keeps its date and time; an entry that is being edited there stays as it is.
 */
const useLogFromHere = () => {
  const navigation = useNavigation();
  const { entry } = useDraft();
  const dispatch = useDraftDispatch();
  const openLogSheet = useOpenLogSheet();
  return (choice) => {
    const isBegun = !entry && navigation.getState().routes.some(({ name }) => name === "LogDrink");
    if (!isBegun) return openLogSheet(choice);
    dispatch({ type: "picked", ...choice });
    navigation.popTo("LogDrink");
  };
};

export default useLogFromHere;
