import { SUGAR_CUBE_G } from "@drinking-habit/core/drinks/intake";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/theme";
import { useLocale } from "../../state/locale";
import Row from "../layout/Row";
import Note from "../text/Note";

const MOST_DRAWN = 60;

/** Sugar as cubes, with their number in words. Less than half a cube shows nothing. */
const SugarCubes = ({ grams }) => {
  const { t } = useLocale();
  const count = Math.round(grams / SUGAR_CUBE_G);
  if (count === 0) return null;
  return (
    <View style={styles.cubes}>
      <Row wrap gap="xs">
        {Array.from({ length: Math.min(MOST_DRAWN, count) }, (_, index) => (
          <View key={index} style={styles.cube} />
        ))}
      </Row>
      <Note>{t.detail.cubes(count, SUGAR_CUBE_G)}</Note>
    </View>
  );
};

const styles = StyleSheet.create({
  cubes: { gap: space.sm },
  cube: {
    width: 18,
    height: 18,
    borderRadius: 4,
    borderBottomWidth: 3,
    borderColor: colors.muted,
    backgroundColor: colors.text,
  },
});

export default SugarCubes;
