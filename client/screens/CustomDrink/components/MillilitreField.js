import { Field } from "../../../components";
import { useLocale } from "../../../state/locale";

/** `error` is a code from readMillilitres with this `range`. */
const MillilitreField = ({ error, range, ...field }) => {
  const { t, format } = useLocale();
  return <Field numeric error={error && t.common.millilitreError[error](format.range(range))} {...field} />;
};

export default MillilitreField;
