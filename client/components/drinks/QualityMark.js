import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";

/** A class's colour and shape: circle, triangle or square. Its word always stands nearby. */
const QualityMark = ({ quality }) => <View style={styles[quality]} />;

const styles = StyleSheet.create({
  green: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.green },
  yellow: {
    width: 0,
    height: 0,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderBottomWidth: 11,
    borderLeftColor: "transparent",
    borderRightColor: "transparent",
    borderBottomColor: colors.yellow,
  },
  red: { width: 11, height: 11, marginHorizontal: 0.5, borderRadius: 2, backgroundColor: colors.red },
});

export default QualityMark;
