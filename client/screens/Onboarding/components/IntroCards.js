import { useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText, Card, Row, Touchable } from "../../../components";
import { colors, radius, space } from "../../../constants/theme";
import useReducedMotion from "../../../hooks/useReducedMotion";
import { useLocale } from "../../../state/locale";
import AccentTitle from "./AccentTitle";
import IntroPicture from "./IntroPicture";

/** Three cards to swipe or tap through. */
const IntroCards = () => {
  const { t } = useLocale();
  const { cards } = t.onboarding;
  const pager = useRef(null);
  const [width, setWidth] = useState(0);
  const [current, setCurrent] = useState(0);
  const animated = !useReducedMotion();
  const isShort = useWindowDimensions().height < 700;

  return (
    <Card hero style={styles.card}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {width > 0 &&
          cards.map(({ title, text }, index) => (
            <View key={text} style={[styles.page, isShort && styles.shortPage, { width }]}>
              <IntroPicture index={index} height={isShort ? 56 : 104} />
              <AccentTitle parts={title} centred aria-level={2} />
              <AppText variant={isShort ? "small" : "body"} tone="muted" centred>
                {text}
              </AppText>
            </View>
          ))}
      </ScrollView>
      <Row gap="xs" style={styles.dots}>
        {cards.map(({ text }, index) => (
          <Touchable
            key={text}
            label={t.onboarding.cardOf(index + 1, cards.length)}
            aria-current={index === current}
            onPress={() => pager.current.scrollTo({ x: index * width, animated })}
            style={styles.dotTarget}
          >
            <View style={[styles.dot, index === current && styles.currentDot]} />
          </Touchable>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: radius.sheet, overflow: "hidden" },
  page: { gap: space.md, paddingHorizontal: space.xl, paddingTop: space.xl },
  shortPage: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
  dots: { justifyContent: "center" },
  dotTarget: { alignItems: "center", justifyContent: "center" },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.outline },
  currentDot: { width: 24, backgroundColor: colors.accentLight },
});

export default IntroCards;
