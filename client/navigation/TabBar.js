import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Gradient, Icon, Touchable } from "../components";
import { colors, fonts, radius, size } from "../constants/theme";
import { useOpenLogSheet } from "../state/draft";
import { useLocale } from "../state/locale";

const ICONS = { Home: "home", Training: "flag", Logbook: "bar-chart-2", Knowledge: "book-open" };

const TabBar = ({ state, navigation }) => {
  const { t } = useLocale();
  const openLogSheet = useOpenLogSheet();
  const insets = useSafeAreaInsets();

  const tabs = Object.keys(ICONS).map((name) => {
    const isActive = name === state.routes[state.index].name;
    return (
      <Touchable
        key={name}
        label={t.common.tabs[name]}
        aria-current={isActive ? "page" : undefined}
        accessibilityState={{ selected: isActive }}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
        testID={`tab-${name.toLowerCase()}`}
      >
        <Icon name={ICONS[name]} size={24} tone={isActive ? "accentLight" : "muted"} />
        {/* Five labels cannot grow in one line, as on the platforms' own tab bars. */}
        <Text allowFontScaling={false} style={[styles.label, isActive && styles.activeLabel]}>
          {t.common.tabs[name]}
        </Text>
      </Touchable>
    );
  });

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.items}>
        <View style={styles.half}>{tabs.slice(0, 2)}</View>
        <Touchable
          label={t.log.addDrink}
          onPress={() => openLogSheet()}
          style={styles.halo}
          testID="add-drink"
        >
          <Gradient name="accent" style={styles.plus}>
            <Icon name="plus" size={30} tone="onAccent" />
          </Gradient>
        </Touchable>
        <View style={styles.half}>{tabs.slice(2)}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.night,
  },
  items: { width: "100%", maxWidth: size.column, height: size.tabBar, flexDirection: "row" },
  half: { flex: 1, flexDirection: "row" },
  tab: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 4 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    letterSpacing: -0.2,
    color: colors.muted,
  },
  activeLabel: { color: colors.accentLight },
  halo: {
    top: -18,
    alignSelf: "flex-start",
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accentHalo,
    backgroundColor: colors.night,
    boxShadow: `0 4px 18px ${colors.accentHalo}`,
  },
  plus: { width: 58, height: 58, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});

export default TabBar;
