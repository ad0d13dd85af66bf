import { coachLine } from "@drinking-habit/core/coach/coachLine";
import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText, DrinkPicture, Icon, Row, Touchable } from "../../components";
import { colors, radius, size, space } from "../../constants/theme";
import { useTextScale } from "../../device/textScale";
import useIsLargeText from "../../hooks/useIsLargeText";
import useQuickLog from "../../hooks/useQuickLog";
import { useNow } from "../../state/clock";
import { useLocale } from "../../state/locale";
import {
  useConditions,
  useLatestEntries,
  useMoments,
  useMyDay,
  useReferences,
  useTargetMl,
  useUsualGreenDrink,
} from "../../state/plan";

const ICONS = {
  asleep: "moon",
  bedtime: "moon",
  lateCaffeine: "moon",
  caffeine: "coffee",
  sugar: "box",
  fluidLimit: "heart",
  targetMet: "check-circle",
  onPace: "check",
  next: "clock",
  noHurry: "clock",
};

const Offer = memo(function Offer({ drink, amountMl }) {
  const { t, format } = useLocale();
  const quickLog = useQuickLog();
  const hasRoom = useWindowDimensions().width >= 360;
  return (
    <Touchable
      label={t.home.logOf(drink.name, format.ml(amountMl), t.quality.name.green)}
      onPress={() => quickLog({ drink, amountMl })}
      style={[styles.offer, { maxWidth: (hasRoom ? 138 : 110) * useTextScale() }]}
      testID="coach-offer"
    >
      {hasRoom && <DrinkPicture drink={drink} size={26} />}
      <View style={styles.words}>
        <AppText variant="caption" numberOfLines={1}>
          {drink.name}
        </AppText>
        <AppText variant="label" tone="accentLight">{`+${format.ml(amountMl)}`}</AppText>
      </View>
    </Touchable>
  );
});

/** The coach's one sentence, for Home's main card. A drink that it proposes is logged with one tap. */
const CoachLineCard = () => {
  const { t, format } = useLocale();
  const isLargeText = useIsLargeText();
  const line = coachLine({
    now: useNow(),
    entries: useLatestEntries(),
    targetMl: useTargetMl(),
    myDay: useMyDay(),
    conditions: useConditions(),
    moments: useMoments(),
    references: useReferences(),
    usual: useUsualGreenDrink(),
  });

  return (
    <Row wrap={isLargeText} style={styles.line}>
      {!line.offer && !isLargeText && (
        <Icon name={ICONS[line.kind] ?? "droplet"} size={18} tone="accentLight" />
      )}
      <AppText
        variant="label"
        numberOfLines={isLargeText ? undefined : 3}
        style={[styles.text, isLargeText && styles.ownLine]}
        testID="coach-line"
      >
        {t.coach.line[line.kind](line, format)}
      </AppText>
      {line.offer && <Offer {...line.offer} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  // As high without an offer as with one, so that the chips below stay under the thumb.
  line: { minHeight: size.touch },
  text: { flex: 1, minWidth: 0 },
  ownLine: { flexBasis: "100%" },
  words: { flexShrink: 1, paddingLeft: space.xs },
  offer: {
    flexDirection: "row",
    alignItems: "center",

    paddingLeft: space.xs,
    paddingRight: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.accentHalo,
    backgroundColor: colors.accentWash,
  },
});

export default CoachLineCard;
