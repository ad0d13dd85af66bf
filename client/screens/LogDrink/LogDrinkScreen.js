import { entryChanges, hasTypedChanges } from "@drinking-habit/core/log/draft";
import { lastAmountOf } from "@drinking-habit/core/log/usualDrinks";
import { useCallback } from "react";
import { Keyboard } from "react-native";
import { DrinkPicker, Sheet } from "../../components";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useGuardedMutation from "../../hooks/useGuardedMutation";
import useLogFeedback from "../../hooks/useLogFeedback";
import { useDraft, useDraftDispatch } from "../../state/draft";
import { useLocale } from "../../state/locale";
import { addEntry, changeEntry, removeEntry, useUses } from "../../state/log";
import EntryForm from "./components/EntryForm";

/** Shows the draft: the list of drinks, or the form for the chosen one. Open it with useOpenLogSheet. */
const LogDrinkScreen = ({ navigation }) => {
  const { t } = useLocale();
  const draft = useDraft();
  const dispatch = useDraftDispatch();
  const uses = useUses();
  const { confirmAdded, confirmChanged, confirmRemoved } = useLogFeedback();
  const release = useDiscardGuard(hasTypedChanges(draft));
  const { entry, drink, query } = draft;

  const pick = useCallback(
    (picked, match) => {
      Keyboard.dismiss();
      dispatch({ type: "picked", ...match, drink: picked, lastMl: lastAmountOf(uses, picked.id) });
    },
    [dispatch, uses],
  );

  const finishing = useGuardedMutation(async (write) => {
    await write();
    release();
    if (navigation.isFocused()) navigation.goBack();
  });
  // The sheet stays tappable while it slides away, so its first write has to be its last.
  const finishWith = (write) => finishing.isSuccess || finishing.mutate(write);

  const save = (value) =>
    finishWith(() =>
      entry
        ? changeEntry(entry.id, entryChanges(value)).then(confirmChanged)
        : addEntry(value).then(confirmAdded),
    );
  const remove = () => finishWith(async () => confirmRemoved(await removeEntry(entry.id), drink.name));

  if (draft.isPicking) {
    return (
      <Sheet
        title={entry ? t.log.chooseDrink : t.log.addDrink}
        onBack={entry && (() => dispatch({ type: "pickerClosed" }))}
      >
        <DrinkPicker
          initialQuery={query}
          onPick={pick}
          onCreate={(name) => navigation.navigate("CustomDrink", { name })}
          onManage={() => navigation.navigate("MyDrinks")}
        />
      </Sheet>
    );
  }

  return (
    <Sheet fitsContent title={drink.name} onBack={!entry && (() => dispatch({ type: "pickerShown" }))}>
      <EntryForm saving={finishing} onSave={save} onDelete={remove} />
    </Sheet>
  );
};

export default LogDrinkScreen;
