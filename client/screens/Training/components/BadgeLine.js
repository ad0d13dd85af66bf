import { StyleSheet, View } from "react-native";
import { AppText, Note, Row } from "../../../components";
import Badge from "./Badge";

/** A title and a quiet line beside a badge, which takes the other props. */
const BadgeLine = ({ title, subtitle, variant = "strong", testID, ...badge }) => (
  <Row gap="md" testID={testID}>
    <Badge {...badge} />
    <View style={styles.text}>
      <AppText variant={variant}>{title}</AppText>
      <Note>{subtitle}</Note>
    </View>
  </Row>
);

const styles = StyleSheet.create({ text: { flex: 1 } });

export default BadgeLine;
