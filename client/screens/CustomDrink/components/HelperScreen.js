import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button, Note, Notice, Screen } from "../../../components";
import useDiscardGuard from "../../../hooks/useDiscardGuard";
import { useLocale } from "../../../state/locale";

/** The frame of a screen that works out the form's fields. While something is `missing`, its button says what. */
const HelperScreen = ({ title, intro, missing, getFields, hasInput, children }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [wasTried, setWasTried] = useState(false);
  const release = useDiscardGuard(hasInput);

  const apply = () => {
    if (missing) return setWasTried(true);
    release();
    navigation.popTo("CustomDrink", { filled: getFields() }, { merge: true });
  };

  const footer = (
    <>
      {wasTried && missing && <Notice isError>{missing}</Notice>}
      <Button label={t.custom.apply} onPress={apply} testID="apply-figures" />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <Note>{intro}</Note>
      {children}
    </Screen>
  );
};

export default HelperScreen;
