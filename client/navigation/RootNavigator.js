import {
  DarkTheme,
  NavigationContainer,
  useFocusEffect,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { Deferred, hideToast } from "../components";
import { colors } from "../constants/theme";
import { followBackButton } from "../device/backButton";
import { followTimeZone } from "../device/timeZone";
import useDrawnValue from "../hooks/useDrawnValue";
import useReducedMotion from "../hooks/useReducedMotion";
import { useLocale } from "../state/locale";
import { useProfile } from "../state/profile";
import Background from "./Background";
import { PAGE_OPTIONS, SHEET_OPTIONS, Stack, Tabs } from "./navigators";
import TabBar from "./TabBar";
import useRoutes from "./useRoutes";

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.night, primary: colors.accent },
};

const screensOf = (routes = {}, { Screen } = Stack) =>
  Object.entries(routes).map(([name, load]) => (
    <Screen key={name} name={name} getComponent={() => load().default} />
  ));

const TabNavigator = ({ tabs }) => {
  useFocusEffect(followTimeZone);
  // The Logbook's empty list is half of its first opening, so it mounts after Home's top and lower cards.
  const isHomeDrawn = useDrawnValue(useDrawnValue(tabs, null)) === tabs;
  const isLazy = ({ name }) => !(isHomeDrawn && name === "Logbook");
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      detachInactiveScreens={false}
      screenOptions={({ route }) => ({ headerShown: false, lazy: isLazy(route) })}
    >
      {screensOf(tabs, Tabs)}
    </Tabs.Navigator>
  );
};

const RootNavigator = () => {
  const { t } = useLocale();
  const hasJoined = useProfile() !== null;
  const navigationRef = useNavigationContainerRef();
  const { routes, onUnhandledAction } = useRoutes(navigationRef);
  const isStill = useReducedMotion();

  // A toast belongs to the screen that it appeared on. Only going back keeps it, as a closing sheet brings one.
  const place = useRef({ depth: 1, tab: 0 });
  const hideToastOnLeaving = (state) => {
    const next = { depth: state.routes.length, tab: state.routes[0].state?.index ?? 0 };
    if (next.depth > place.current.depth || next.tab !== place.current.tab) hideToast();
    place.current = next;
  };

  useEffect(() => followBackButton(navigationRef), [navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      onStateChange={hideToastOnLeaving}
      onUnhandledAction={onUnhandledAction}
      documentTitle={{ formatter: () => t.common.appName }}
    >
      <Stack.Navigator screenOptions={{ ...PAGE_OPTIONS, ...(isStill && { animation: "none" }) }}>
        {hasJoined ? (
          <>
            <Stack.Screen name="Tabs">{() => <TabNavigator tabs={routes.TABS} />}</Stack.Screen>
            {screensOf(routes.AFTER_JOINING)}
            <Stack.Group screenOptions={SHEET_OPTIONS}>{screensOf(routes.SHEETS)}</Stack.Group>
          </>
        ) : (
          screensOf(routes.BEFORE_JOINING)
        )}
        {screensOf(routes.ALWAYS)}
      </Stack.Navigator>
      <Deferred>{() => <Background />}</Deferred>
    </NavigationContainer>
  );
};

export default RootNavigator;
