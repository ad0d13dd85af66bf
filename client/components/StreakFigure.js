import { useLocale } from "../state/locale";
import Figure from "./Figure";

/** `streak` is null for the moment that it loads. */
const StreakFigure = ({ streak, ...props }) => {
  const { t, format } = useLocale();
  return (
    <Figure
      label={t.home.streak}
      value={streak === null ? "\u00a0" : format.number(streak)}
      unit={t.common.days(streak)}
      {...props}
    />
  );
};

export default StreakFigure;
