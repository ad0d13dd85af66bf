import { copyOfDrink, drinkOfEntry } from "@drinking-habit/core/log/entries";
import { AMOUNT_ML } from "@drinking-habit/core/limits";
import { useCallback, useEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { Button, Row, Sheet } from "../../components";
import { space } from "../../constants/theme";
import useLogFeedback from "../../hooks/useLogFeedback";
import { useDrinks } from "../../state/drinks";
import { useLocale } from "../../state/locale";
import { useLogActions } from "../../state/log";
import DrinkPicker from "../../components/drinks/DrinkPicker";
import EntryForm from "./components/EntryForm";

/** Params: `entry` to edit one; `day` to log for that day; `drink` to start with that drink, or null to go back to the list. */
const LogDrinkScreen = ({ navigation, route }) => {
  const { params } = route;
  const entry = params?.entry;
  const { t } = useLocale();
  const { findDrink } = useDrinks();
  const { addEntry, saveEntry, removeEntry, lastAmountOf } = useLogActions();
  const { confirmAdded, confirmChanged, confirmRemoved, reportFailure } = useLogFeedback();
  const [choice, setChoice] = useState(
    entry ? { drink: drinkOfEntry(entry), offeredMl: entry.amountMl } : null,
  );
  const [query, setQuery] = useState("");
  const [draft, setDraft] = useState({ day: params?.day });
  const isFinished = useRef(false);

  const pick = useCallback(
    async (drink) => {
      Keyboard.dismiss();
      const lastMl = entry?.amountMl ?? (await lastAmountOf(drink.id).catch(() => null));
      setChoice({ drink, offeredMl: lastMl ?? drink.servingMl ?? AMOUNT_ML.default });
    },
    [entry, lastAmountOf],
  );

  useEffect(() => {
    if (params?.drink) pick(params.drink);
    else if (params?.drink === null) setChoice(null);
  }, [params, pick]);

  // The sheet stays tappable while it slides away, so the first write has to be its last.
  const finishWith = async (write) => {
    if (isFinished.current) return;
    isFinished.current = true;
    try {
      await write();
    } catch (error) {
      isFinished.current = false;
      throw error;
    }
    if (navigation.isFocused()) navigation.goBack();
  };

  const save = ({ amountMl, stamp }) =>
    finishWith(async () => {
      if (!entry) return confirmAdded(await addEntry({ drink: choice.drink, amountMl, stamp }));
      confirmChanged(
        await saveEntry({ ...entry, ...copyOfDrink(choice.drink), amountMl, ...stamp }, entry),
        entry,
      );
    });

  const remove = () =>
    finishWith(async () => {
      await removeEntry(entry);
      confirmRemoved(entry);
    }).catch(reportFailure);

  if (!choice) {
    return (
      <Sheet title={t.log.addDrink}>
        <DrinkPicker query={query} onQueryChange={setQuery} onPick={pick} />
        <Button
          kind="quiet"
          icon="plus"
          label={t.log.newCustomDrink}
          onPress={() => navigation.navigate("CustomDrink", { name: query.trim() })}
          style={styles.create}
          testID="new-custom-drink"
        />
      </Sheet>
    );
  }

  const { drink } = choice;
  const customDrink = findDrink(drink.id)?.isCustom ? findDrink(drink.id) : null;
  return (
    <Sheet fitsContent title={drink.name} onBack={entry ? undefined : () => setChoice(null)}>
      <EntryForm
        {...choice}
        entry={entry}
        draft={draft}
        onDraftChange={setDraft}
        onSave={save}
        onDetails={(amountMl) => navigation.navigate("DrinkDetail", { drink, amountMl, isFromSheet: true })}
      >
        {(entry || customDrink) && (
          <Row wrap style={styles.actions}>
            {entry && (
              <Button
                kind="quiet"
                icon="repeat"
                label={t.log.changeDrink}
                onPress={() => setChoice(null)}
                testID="change-drink"
              />
            )}
            {customDrink && (
              <Button
                kind="quiet"
                icon="edit-2"
                label={t.log.editCustomDrink}
                onPress={() =>
                  navigation.navigate("CustomDrink", { drink: customDrink, isForOldEntry: Boolean(entry) })
                }
                testID="edit-custom-drink"
              />
            )}
            {entry && (
              <Button
                kind="quiet"
                icon="trash-2"
                label={t.log.delete}
                onPress={remove}
                testID="delete-entry"
              />
            )}
          </Row>
        )}
      </EntryForm>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  create: { marginVertical: space.xs },
  actions: { justifyContent: "center", rowGap: 0 },
});

export default LogDrinkScreen;
