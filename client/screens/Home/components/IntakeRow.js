import { dailyReference, intakeOf, roundIntake, SUBSTANCES } from "@drinking-habit/core/drinks/intake";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, ProgressBar, Row, Touchable } from "../../../components";
import { space } from "../../../constants/theme";
import useIsLargeText from "../../../hooks/useIsLargeText";
import { useLocale } from "../../../state/locale";
import { useUrgentEntries } from "../../../state/log";
import { useReferences } from "../../../state/plan";

const SHOWN_AS = {
  freeSugarG: { unit: "g", testID: "today-sugar" },
  caffeineMg: { unit: "mg", testID: "today-caffeine" },
  alcoholG: { unit: "g", testID: "today-alcohol" },
};

const Gauge = memo(function Gauge({ substance, amount, references }) {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { unit, testID } = SHOWN_AS[substance];
  const limit = references && dailyReference(substance, references)?.value;
  const isOver = Boolean(limit) && amount > limit;
  const name = t.home.substance[substance];
  const shown = format.number(roundIntake(substance, amount, references), 2);
  const rest = limit ? ` / ${format.number(limit)}\u00a0${unit}` : `\u00a0${unit}`;

  return (
    <Touchable
      label={`${name} ${shown}${rest}${isOver ? `, ${t.home.overLimit}` : ""}`}
      onPress={() => navigation.navigate("Intake", { substance })}
      style={[styles.gauge, Boolean(limit) && styles.withBar, isLargeText && styles.ownLine]}
    >
      <Row gap="xs">
        <AppText variant="caption" tone={isOver ? "danger" : "muted"}>
          {name}
        </AppText>
        {isOver && <Icon name="alert-circle" size={14} tone="danger" />}
      </Row>
      <AppText variant="button" tone={isOver ? "danger" : "text"} numberOfLines={1} testID={testID}>
        {shown}
        <AppText variant="caption" tone="muted">
          {rest}
        </AppText>
      </AppText>
      {Boolean(limit) && <ProgressBar share={amount / limit} tone={isOver ? "red" : "muted"} />}
    </Touchable>
  );
});

/** Today's sugar and caffeine against their upper limits. Alcohol joins the same line, so that nothing below moves. */
const IntakeRow = () => {
  const { t } = useLocale();
  const references = useReferences();
  const intake = intakeOf(useUrgentEntries());
  return (
    <View style={styles.intake}>
      <Row wrap gap="md" style={styles.gauges}>
        {SUBSTANCES.filter((substance) => substance !== "alcoholG" || intake.alcoholG > 0).map(
          (substance) => (
            <Gauge key={substance} substance={substance} amount={intake[substance]} references={references} />
          ),
        )}
      </Row>
      <AppText variant="caption" tone="muted">
        {t.home.limitsNote}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  intake: { gap: space.xs },
  gauges: { alignItems: "flex-start" },
  gauge: { gap: 1 },
  withBar: { flexGrow: 1, flexBasis: 0 },
  ownLine: { flexBasis: "100%" },
});

export default IntakeRow;
