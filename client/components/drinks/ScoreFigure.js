import { useLocale } from "../../state/locale";
import Figure from "../text/Figure";

const ScoreFigure = ({ score, ...props }) => {
  const { t, format } = useLocale();
  return (
    <Figure
      label={t.quality.score}
      value={format.score(score)}
      unit={score === null ? null : "/ 100"}
      {...props}
    />
  );
};

export default ScoreFigure;
