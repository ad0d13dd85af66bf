import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { colors, radius, size, space } from "../../constants/theme";
import AppText from "../text/AppText";
import Button from "../controls/Button";

/** `actions` is [{ label, value, kind?, testID? }]. Back and Escape answer with undefined. */
const Dialog = ({ title, message, details, actions, onAnswer }) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={title}
    onRequestClose={() => onAnswer()}
  >
    <View style={styles.scrim}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <AppText variant="heading" style={!message && !details && styles.message}>
          {title}
        </AppText>
        {message && <AppText style={styles.message}>{message}</AppText>}
        {details}
        {actions.map(({ value, ...button }) => (
          <Button key={button.label} {...button} onPress={() => onAnswer(value)} />
        ))}
      </ScrollView>
    </View>
  </Modal>
);

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: size.dialog,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  content: { gap: space.sm, padding: space.xl },
  message: { marginBottom: space.sm },
});

export default Dialog;
