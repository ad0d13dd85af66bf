import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size, space } from "../../constants/theme";
import AboveKeyboard from "./AboveKeyboard";
import Header from "./Header";

/**
 * A page clear of the safe areas and the keyboard. Its children scroll, 16 apart, unless `scrolls` is false
 * (for lists that scroll themselves). `footer` stays in view. `isTab` leaves the bottom to the tab bar.
 */
const Screen = ({
  title,
  isTab,
  isRoot = isTab,
  isWide,
  onBack,
  action,
  scrolls = true,
  footer,
  children,
  testID,
}) => {
  const insets = useSafeAreaInsets();
  const clearance = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <AboveKeyboard style={styles.fill} testID={testID}>
      <View style={[styles.column, isWide && styles.wide, clearance]}>
        {title !== undefined && <Header title={title} isRoot={isRoot} onBack={onBack} action={action} />}
        {scrolls ? (
          // The tab stop lets a keyboard scroll a page that holds only text.
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </AboveKeyboard>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: size.column, alignSelf: "center" },
  wide: { maxWidth: size.column * 2 },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: 40,
  },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});

export default Screen;
