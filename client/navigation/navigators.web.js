import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../constants/theme";
import useDrawnValue from "../hooks/useDrawnValue";

// The phone's routers under plain views. The web uses none of the gestures, headers and animations of React
// Navigation's own views, and docs/performance.md says what they cost.

export const PAGE_OPTIONS = {};
export const SHEET_OPTIONS = { isSheet: true };

const Layer = ({ screen, isInFront, isVisible = isInFront }) => {
  // Shutting the keyboard's focus out restyles all that is visible, so a sheet is drawn first.
  const wasInFront = useDrawnValue(isInFront);
  return (
    <View
      inert={!isInFront && !(isVisible && wasInFront)}
      style={[styles.layer, isVisible ? screen.options.isSheet && styles.scrim : styles.covered]}
    >
      {screen.render()}
    </View>
  );
};

const StackView = (props) => {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  const screens = state.routes.map(({ key }) => descriptors[key]);
  const topPage = screens.findLastIndex(({ options }) => !options.isSheet);
  return (
    <NavigationContent>
      {screens.map((screen, index) => (
        <Layer
          key={screen.route.key}
          screen={screen}
          isInFront={index === state.index}
          isVisible={index >= topPage}
        />
      ))}
    </NavigationContent>
  );
};

const TabView = ({ tabBar, ...props }) => {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, props);
  const current = state.routes[state.index].key;
  const [opened, setOpened] = useState([current]);
  if (!opened.includes(current)) setOpened([...opened, current]);
  const mounted = state.routes.filter(({ key }) => opened.includes(key) || !descriptors[key].options.lazy);
  return (
    <NavigationContent>
      <View style={styles.stage}>
        {mounted.map(({ key }) => (
          <Layer key={key} screen={descriptors[key]} isInFront={key === current} />
        ))}
      </View>
      {tabBar({ state, navigation })}
    </NavigationContent>
  );
};

export const Stack = createNavigatorFactory(StackView)();
export const Tabs = createNavigatorFactory(TabView)();

const styles = StyleSheet.create({
  stage: { flex: 1 },
  layer: { position: "absolute", inset: 0, contain: "strict" },
  scrim: { backgroundColor: colors.scrim },
  // Unlike display, this keeps the screen's layout and scroll position.
  covered: { contentVisibility: "hidden", zIndex: -1 },
});
