import { useNavigation } from "@react-navigation/native";
import { Button, Note, Screen } from "../../../components";
import useDiscardGuard from "../../../hooks/useDiscardGuard";
import { useLocale } from "../../../state/locale";

/** The frame of a screen that works out the form's figures. `fields` is null until they can be handed over. */
const HelperScreen = ({ title, intro, fields, hasInput, children }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const release = useDiscardGuard(hasInput);

  const apply = () => {
    release();
    navigation.popTo("CustomDrink", { filled: fields }, { merge: true });
  };

  return (
    <Screen
      title={title}
      footer={<Button label={t.custom.apply} disabled={!fields} onPress={apply} testID="apply-figures" />}
    >
      <Note>{intro}</Note>
      {children}
    </Screen>
  );
};

export default HelperScreen;
