import Field from "./Field";

const SearchField = ({ label, ...props }) => (
  <Field
    label={label}
    placeholder={label}
    hideLabel
    inputMode="search"
    autoCorrect={false}
    autoCapitalize="none"
    {...props}
  />
);

export default SearchField;
