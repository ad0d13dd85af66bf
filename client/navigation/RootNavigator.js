import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  DarkTheme,
  NavigationContainer,
  useFocusEffect,
  useNavigationContainerRef,
  useNavigationState,
} from "@react-navigation/native";
import { createStackNavigator, TransitionPresets } from "@react-navigation/stack";
import { useEffect, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Deferred, hideToast } from "../components";
import { colors } from "../constants/theme";
import { followBackButton } from "../device/backButton";
import { followTimeZone } from "../device/timeZone";
import useReducedMotion from "../hooks/useReducedMotion";
import { useLocale } from "../state/locale";
import { useProfile } from "../state/profile";
import Background from "./Background";
import { AFTER_JOINING, ALWAYS, BEFORE_JOINING, SHEETS, TABS } from "./routes";
import TabBar from "./TabBar";

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.night, primary: colors.accent },
};

const PAGE_OPTIONS = {
  headerShown: false,
  // Without it, a page that opens over a sheet becomes a modal on iOS.
  presentation: "card",
  // A detached screen has no height, at which a list mounts every row.
  detachPreviousScreen: false,
  cardStyle: { flex: 1 },
};

const SHEET_OPTIONS = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  presentation: "transparentModal",
  cardOverlayEnabled: true,
  cardOverlay: () => <View style={styles.scrim} />,
  gestureEnabled: Platform.OS !== "web",
  gestureResponseDistance: 140,
};

/** Keeps a keyboard's focus out of covered screens, and spares a browser their layout. */
const Layer = ({ route, children }) => {
  const place = useNavigationState(({ routes, index }) => {
    if (routes[index].key === route.key) return "front";
    return routes[index].name in SHEETS ? "behindSheet" : "covered";
  });
  return (
    <View inert={place !== "front"} style={[styles.layer, place === "covered" && styles.covered]}>
      {children}
    </View>
  );
};

const screenLayout = ({ route, children }) => <Layer route={route}>{children}</Layer>;

const screensOf = (routes, { Screen } = Stack) =>
  Object.entries(routes).map(([name, load]) => (
    <Screen key={name} name={name} getComponent={() => load().default} />
  ));

const TabNavigator = () => {
  useFocusEffect(followTimeZone);
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      detachInactiveScreens={false}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {screensOf(TABS, Tabs)}
    </Tabs.Navigator>
  );
};

const RootNavigator = () => {
  const { t } = useLocale();
  const hasJoined = useProfile() !== null;
  const navigationRef = useNavigationContainerRef();
  const isStill = useReducedMotion();

  // A toast belongs to the screen that it appeared on. Only going back keeps it, as a closing sheet brings one.
  const place = useRef({ depth: 1, tab: 0 });
  const hideToastOnLeaving = ({ routes }) => {
    const next = { depth: routes.length, tab: routes[0].state?.index ?? 0 };
    if (next.depth > place.current.depth || next.tab !== place.current.tab) hideToast();
    place.current = next;
  };

  useEffect(() => followBackButton(navigationRef), [navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      onStateChange={hideToastOnLeaving}
      documentTitle={{ formatter: () => t.common.appName }}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ ...PAGE_OPTIONS, ...(isStill && { animation: "none" }) }}
      >
        {hasJoined ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {screensOf(AFTER_JOINING)}
            <Stack.Group screenOptions={SHEET_OPTIONS}>{screensOf(SHEETS)}</Stack.Group>
          </>
        ) : (
          screensOf(BEFORE_JOINING)
        )}
        {screensOf(ALWAYS)}
      </Stack.Navigator>
      <Deferred>{() => <Background />}</Deferred>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  layer: { flex: 1, ...Platform.select({ web: { contain: "strict" } }) },
  covered: { ...Platform.select({ web: { contentVisibility: "hidden" } }) },
  scrim: { flex: 1, backgroundColor: colors.scrim },
});

export default RootNavigator;
