import { memo } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "../../../components";
import { space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";

const CategoryChips = ({ categories, value, onChange }) => {
  const { t } = useLocale();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t.log.categories}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipBar}
      contentContainerStyle={styles.chips}
    >
      {categories.map((name) => (
        <Chip
          key={name}
          label={t.log.category[name]}
          selected={name === value}
          onPress={() => onChange(name)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  chipBar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});

export default memo(CategoryChips);
