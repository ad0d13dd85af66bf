import { hasSameIngredients } from "@drinking-habit/core/log/entries";
import { showToast, useAsk } from "../../components";
import useLogFeedback from "../../hooks/useLogFeedback";
import { countEntries, saveCustomDrink } from "../../state/drinks";
import { useLocale } from "../../state/locale";

/** Saving and archiving `original` (undefined for a new drink), with the questions that they need. */
const useCustomDrinkActions = (original) => {
  const { t } = useLocale();
  const ask = useAsk();
  const { reportFailure } = useLogFeedback();

  const askAboutPast = async (fields) => {
    if (!original || (fields.name === original.name && hasSameIngredients(fields, original))) return false;
    const count = await countEntries(original.id);
    if (count === 0) return false;
    return ask({
      title: t.custom.correctTitle,
      message: t.custom.correctMessage(count),
      actions: [
        { label: t.custom.fromNowOn, value: false, testID: "keep-past" },
        { label: t.custom.correctPast, value: true, kind: "secondary", testID: "correct-past" },
      ],
    });
  };

  return {
    /** Resolves with the drink, or null if the user cancels. */
    save: async (fields) => {
      const correctPast = await askAboutPast(fields);
      if (correctPast === undefined) return null;
      return saveCustomDrink({ ...fields, id: original?.id }, { correctPast });
    },
    archive: async () => {
      await saveCustomDrink({ ...original, archived: true });
      const onPress = () => saveCustomDrink(original).catch(reportFailure);
      showToast(t.custom.archived(original.name), {
        action: { label: t.common.undo, onPress, testID: "undo" },
      });
    },
  };
};

export default useCustomDrinkActions;
