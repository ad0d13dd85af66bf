import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { size, space } from "../../constants/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import { useLocale } from "../../state/locale";
import AppText from "../text/AppText";
import IconButton from "../controls/IconButton";
import Row from "./Row";

// Only this part needs a navigator: the fault pages have a header, but no navigator around them.
const BackButton = ({ onPress }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={t.common.back}
      onPress={onPress ?? navigation.goBack}
      testID="back"
    />
  );
};

/** A screen's title, with a back button unless `isRoot`, and an optional `action` at the end. */
const Header = ({ title, isRoot, onBack, action }) => {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="xs" style={[styles.header, isRoot && styles.root]}>
      {!isRoot && <BackButton onPress={onBack} />}
      <AppText
        variant={isLargeText ? "label" : isRoot ? "title" : "heading"}
        role="heading"
        aria-level={1}
        numberOfLines={3}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: size.touch + space.lg, paddingHorizontal: space.xs, paddingVertical: space.sm },
  root: { paddingLeft: space.lg },
  title: { flex: 1, minWidth: 0 },
});

export default Header;
