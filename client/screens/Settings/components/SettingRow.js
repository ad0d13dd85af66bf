import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText, Icon, Note, Row, Touchable } from "../../../components";
import { colors, space } from "../../../constants/theme";
import useIsLargeText from "../../../hooks/useIsLargeText";

/** Large text needs the icon's room. */
export const RowIcon = ({ name, tone = "accentLight" }) =>
  !useIsLargeText() && <Icon name={name} tone={tone} />;

/** Icon, title and current value. It takes a Button's props; `mark` is the icon at its end. */
const SettingRow = ({ icon, label, value, note, mark = "chevron-right", tone, busy, onPress, ...props }) => (
  <Touchable
    label={[label, value, note].filter(Boolean).join(", ")}
    aria-busy={busy}
    onPress={() => !busy && onPress()}
    style={styles.row}
    {...props}
  >
    <RowIcon name={icon} tone={tone} />
    <View style={styles.text}>
      <Row spread wrap style={styles.line}>
        <AppText variant="strong" tone={tone} style={styles.shrinking}>
          {label}
        </AppText>
        {value ? <Note style={styles.shrinking}>{value}</Note> : null}
      </Row>
      {note ? <Note>{note}</Note> : null}
    </View>
    {busy ? (
      <ActivityIndicator aria-hidden color={colors.accentLight} />
    ) : (
      mark && <Icon name={mark} tone="muted" />
    )}
  </Touchable>
);

/** A row that does something, and so points nowhere. */
export const ActionRow = (props) => <SettingRow mark={null} {...props} />;

/** A row that opens its children below itself. */
export const FoldingRow = ({ children, ...props }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow
        mark={isOpen ? "chevron-up" : "chevron-down"}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        {...props}
      />
      {isOpen && <View style={styles.details}>{children}</View>}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  text: { flex: 1, minWidth: 0, marginRight: -space.sm },
  line: { rowGap: 0 },
  shrinking: { flexShrink: 1, minWidth: 0 },
  details: { gap: space.md, paddingBottom: space.xs },
});

export default SettingRow;
