import { StyleSheet, View } from "react-native";
import { AppText, Note, Row } from "../../../components";
import useIsLargeText from "../../../hooks/useIsLargeText";
import Badge from "./Badge";

/** A title and a quiet line beside a badge, which takes the other props. */
const BadgeLine = ({ title, subtitle, variant = "strong", testID, ...badge }) => (
  <Row wrap gap="md" testID={testID}>
    <Badge {...badge} />
    <View style={useIsLargeText() ? styles.ownLine : styles.text}>
      <AppText variant={variant}>{title}</AppText>
      <Note>{subtitle}</Note>
    </View>
  </Row>
);

const styles = StyleSheet.create({ text: { flex: 1 }, ownLine: { width: "100%" } });

export default BadgeLine;
