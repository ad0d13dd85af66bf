import { StyleSheet, View } from "react-native";
import { AppText, IconButton, Note, Row } from "../../../components";
import { useLocale } from "../../../state/locale";

const MOST = 20;

const Stepper = ({ label, description, value, onChange, testID }) => {
  const { t } = useLocale();
  return (
    <Row wrap gap="xs">
      <View style={styles.text}>
        <AppText variant="strong">{label}</AppText>
        <Note>{description}</Note>
      </View>
      <Row gap="xs">
        <IconButton
          icon="minus-circle"
          tone="accentLight"
          label={t.custom.fewer(label)}
          disabled={value === 0}
          onPress={() => onChange(value - 1)}
        />
        <AppText variant="strong" centred aria-live="polite" style={styles.value}>
          {value}
        </AppText>
        <IconButton
          icon="plus-circle"
          tone="accentLight"
          label={t.custom.more(label)}
          disabled={value === MOST}
          onPress={() => onChange(value + 1)}
          testID={testID}
        />
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  value: { minWidth: 22 },
});

export default Stepper;
