import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator, TransitionPresets } from "@react-navigation/stack";
import { useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { colors } from "../constants/theme";
import { followBackButton } from "../device/backButton";
import useReducedMotion from "../hooks/useReducedMotion";
import { useLocale } from "../state/locale";
import { useProfile } from "../state/profile";
import { later } from "./later";
import { navigationRef } from "./navigationRef";
import { sceneLayout } from "./sceneLayout";
import TabNavigator from "./TabNavigator";

const Stack = createStackNavigator();
const IS_WEB = Platform.OS === "web";
const BACKGROUND_DELAY_MS = 150;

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

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.night, primary: colors.accent },
};

const styles = StyleSheet.create({ fill: { flex: 1 }, scrim: { flex: 1, backgroundColor: colors.scrim } });

const SHEET_OPTIONS = {
  presentation: "transparentModal",
  cardOverlayEnabled: true,
  cardOverlay: () => <View style={styles.scrim} />,
  ...TransitionPresets.ModalSlideFromBottomIOS,
  gestureEnabled: !IS_WEB,
  gestureResponseDistance: 140,
};

const RootNavigator = () => {
  const { t } = useLocale();
  const hasJoined = useProfile().profile !== null;
  const isStill = useReducedMotion() || IS_WEB;
  const [hasSettled, setHasSettled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(setHasSettled, BACKGROUND_DELAY_MS, true);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => followBackButton(navigationRef), []);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ formatter: () => t.common.appName }}
    >
      <Stack.Navigator
        screenLayout={sceneLayout}
        screenOptions={{ headerShown: false, cardStyle: styles.fill, ...(isStill && { animation: "none" }) }}
      >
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
      {hasSettled && <Background />}
    </NavigationContainer>
  );
};

export default RootNavigator;
