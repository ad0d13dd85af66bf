import { freeName, pastChangesOf } from "@drinking-habit/core/drinks/customDrink";
import { showToast, useAsk } from "../../components";
import useLogFeedback from "../../hooks/useLogFeedback";
import { countEntries, saveCustomDrink, useDrinks } from "../../state/drinks";
import { useLocale } from "../../state/locale";

/** Saving, archiving and bringing back own drinks, with the questions and messages that they need. */
const useCustomDrinkActions = () => {
  const { t } = useLocale();
  const ask = useAsk();
  const { customDrinks } = useDrinks();
  const { reportFailure } = useLogFeedback();

  const askAboutPast = async (original, changes) => {
    const fields = Object.keys(changes);
    const count = fields.length > 0 ? await countEntries(original.id) : 0;
    if (count === 0) return false;
    return ask({
      title: t.custom.correctTitle,
      message: `${t.custom.timesLogged(count)} ${fields.join() === "name" ? t.custom.onlyName : t.custom.mayChangeScore}`,
      actions: [
        { label: t.custom.fromNowOn, value: false, testID: "keep-past" },
        { label: t.custom.correctPast, value: true, kind: "secondary", testID: "correct-past" },
      ],
    });
  };

  return {
    /** Resolves with the drink, or null if the user cancels. `original` is undefined for a new drink. */
    save: async (fields, original) => {
      if (!original) return saveCustomDrink(fields);
      const pastChanges = pastChangesOf(original, fields);
      const correctsPast = await askAboutPast(original, pastChanges);
      if (correctsPast === undefined) return null;
      return saveCustomDrink({ ...original, ...fields }, correctsPast ? { pastChanges } : {});
    },
    archive: async (drink) => {
      await saveCustomDrink({ ...drink, archived: true });
      const onPress = () => saveCustomDrink(drink).catch(reportFailure);
      showToast(t.custom.archived(drink.name), { action: { label: t.common.undo, onPress, testID: "undo" } });
    },
    bringBack: (drink) =>
      saveCustomDrink({ ...drink, name: freeName(drink.name, customDrinks), archived: false }).then(
        ({ name }) => showToast(t.custom.broughtBack(name)),
        reportFailure,
      ),
  };
};

export default useCustomDrinkActions;
