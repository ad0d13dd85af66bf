import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { hideToast } from "../components";
import { colors } from "../constants/theme";
import { followBackButton } from "../device/backButton";
import useReducedMotion from "../hooks/useReducedMotion";
import { useLocale } from "../state/locale";
import { useProfile } from "../state/profile";
import { later } from "./later";
import { navigationRef } from "./navigationRef";
import { SHEET_OPTIONS, Stack } from "./navigators";
import TabNavigator from "./TabNavigator";

const screens = (...names) =>
  names.map((name) => <Stack.Screen key={name} name={name} component={later(name)} />);

const BEFORE_JOINING = screens("Onboarding", "Consent");
const AFTER_JOINING = screens(
  "CustomDrink",
  "DrinkDetail",
  "LabelReader",
  "Mix",
  "PerServing",

  "Sponsor",

  "Settings",
  "Credits",

  "Unit",
  "Keyword",
  "Video",
  "QuizLevel",
  "DailyQuiz",

  "Chat",
  "Workshops",
  "Feedback",
);
const ALWAYS = screens("Privacy", "Expert");
const SHEETS = screens("LogDrink", "PickDrink");
const Background = later("Background", { isSilent: true });

const WarmUp = later("WarmUp", { isSilent: true });

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.night, primary: colors.accent },
};

const RootNavigator = () => {
  const { t } = useLocale();
  const hasJoined = useProfile().profile !== null;
  const isStill = useReducedMotion();

  // A toast belongs to the screen that it appeared on. Only going back keeps it, as a closing sheet brings one.
  const place = useRef({ depth: 1, tab: 0 });
  const hideToastOnLeaving = ({ routes }) => {
    const next = { depth: routes.length, tab: routes[0].state?.index ?? 0 };
    if (next.depth > place.current.depth || next.tab !== place.current.tab) hideToast();
    place.current = next;
  };

  useEffect(() => followBackButton(navigationRef), []);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      onStateChange={hideToastOnLeaving}
      documentTitle={{ formatter: () => t.common.appName }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, ...(isStill && { animation: "none" }) }}>
        {hasJoined ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {AFTER_JOINING}
            <Stack.Group screenOptions={SHEET_OPTIONS}>{SHEETS}</Stack.Group>
          </>
        ) : (
          BEFORE_JOINING
        )}
        {ALWAYS}
      </Stack.Navigator>
      <Background />
      <WarmUp />
    </NavigationContainer>
  );
};

export default RootNavigator;
