import { useNavigation } from "@react-navigation/native";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, size, space } from "../../constants/theme";
import { useLocale } from "../../state/locale";
import { isStrayTap } from "../controls/lastTap";
import AboveKeyboard from "./AboveKeyboard";
import Header from "./Header";
import IconButton from "../controls/IconButton";

/** The body of a screen that slides up over the previous one. It fills the height unless `fitsContent`. */
const Sheet = ({ title, onBack, fitsContent, children }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <AboveKeyboard style={[styles.stage, { paddingTop: insets.top + space.lg }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={(event) => isStrayTap(event, "backdrop") || navigation.goBack()}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, !fitsContent && styles.tall, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.handle} />
        <Header
          title={title}
          isRoot={!onBack}
          onBack={onBack}
          action={
            <IconButton icon="x" label={t.common.close} onPress={navigation.goBack} testID="close-sheet" />
          }
        />
        {children}
      </View>
    </AboveKeyboard>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: size.column,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  handle: {
    alignSelf: "center",
    width: 42,
    height: 4,
    marginTop: space.sm,
    marginBottom: -space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
});

export default Sheet;
