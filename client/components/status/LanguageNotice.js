import { View } from "react-native";
import { useIsLanguageAwaited } from "../../state/content";
import { useLocale } from "../../state/locale";
import Notice from "./Notice";

/** Says why the content is still in the language from before. */
const LanguageNotice = () => {
  const { t } = useLocale();
  if (!useIsLanguageAwaited()) return null;
  return (
    <View role="status">
      <Notice icon="globe" testID="language-pending">
        {t.knowledge.languagePending}
      </Notice>
    </View>
  );
};

export default LanguageNotice;
