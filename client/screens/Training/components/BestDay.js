import { useLocale } from "../../../state/locale";
import BadgeLine from "./BadgeLine";

const BestDay = ({ day, amountMl, score, hasAlcohol }) => {
  const { t, format } = useLocale();
  const figures = t.recap.bestDayFigures(format.ml(amountMl), score, hasAlcohol);
  return <BadgeLine icon="star" title={format.longDay(day)} subtitle={figures} testID="best-day" />;
};

export default BestDay;
