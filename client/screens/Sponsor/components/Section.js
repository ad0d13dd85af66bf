import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components";
import { space } from "../../../constants/theme";

/** A heading above one or more cards. */
const Section = ({ title, children }) => (
  <View style={styles.section}>
    <AppText variant="heading">{title}</AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({ section: { gap: space.md, marginTop: space.sm } });

export default Section;
