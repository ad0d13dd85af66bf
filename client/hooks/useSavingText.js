import { SUBSTANCES } from "@drinking-habit/core/drinks/intake";
import { useLocale } from "../state/locale";

// Smaller differences would show as zero.
const NOTICEABLE = 0.05;

/** Puts a swap's saving into words: what it holds less of, and what more. */
const useSavingText = () => {
  const { t, format } = useLocale();
  return (saving, drink, swap) => {
    const changes = SUBSTANCES.filter((name) => Math.abs(saving[name]) >= NOTICEABLE)
      .sort((a, b) => Math.sign(saving[b]) - Math.sign(saving[a]))
      .map((name) =>
        t.detail[saving[name] > 0 ? "less" : "more"](
          format.substance(name, Math.abs(saving[name])),
          t.quality.substance[name],
        ),
      );
    if (drink.sweetener !== swap.sweetener)
      changes.push(swap.sweetener ? t.detail.withSweetener : t.detail.withoutSweetener);
    return changes.join(", ") || t.detail.ratesBetter;
  };
};

export default useSavingText;
