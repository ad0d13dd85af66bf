import { Field } from "../../../components";
import { useLocale } from "../../../state/locale";

/** A decimal field. `error` is a code from readDecimal, and `max` its upper limit. */
const FigureField = ({ error, max, ...field }) => {
  const { t, format } = useLocale();
  return <Field numeric error={error && t.custom.figureError[error](format.number(max, 2))} {...field} />;
};

export default FigureField;
