import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../constants/theme";

// React Navigation's routers under plain views. Its own views bring gestures, headers and animations that the
// web app does not use, and they give covered screens no height, at which a list mounts every row.

export const SHEET_OPTIONS = { presentation: "transparentModal" };

const isSheet = ({ options }) => options.presentation === SHEET_OPTIONS.presentation;

const Layer = ({ descriptor, isInFront, isVisible }) => (
  <View
    inert={!isInFront}
    style={[styles.layer, isSheet(descriptor) && styles.scrim, !isVisible && styles.hidden]}
  >
    {descriptor.render()}
  </View>
);

const StackView = (props) => {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  const layers = state.routes.map(({ key }) => descriptors[key]);
  const lowestVisible = layers.findLastIndex((layer) => !isSheet(layer));
  return (
    <NavigationContent>
      <View style={styles.stage}>
        {layers.map((layer, index) => (
          <Layer
            key={layer.route.key}
            descriptor={layer}
            isInFront={index === state.index}
            isVisible={index >= lowestVisible}
          />
        ))}
      </View>
    </NavigationContent>
  );
};

const TabView = ({ tabBar, ...props }) => {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, props);
  const current = state.routes[state.index].key;
  const [opened, setOpened] = useState([current]);
  if (!opened.includes(current)) setOpened([...opened, current]);
  return (
    <NavigationContent>
      <View style={styles.stage}>
        {opened.map((key) => (
          <Layer
            key={key}
            descriptor={descriptors[key]}
            isInFront={key === current}
            isVisible={key === current}
          />
        ))}
      </View>
      {tabBar({ state, navigation })}
    </NavigationContent>
  );
};

export const Stack = createNavigatorFactory(StackView)();
export const Tabs = createNavigatorFactory(TabView)();

const styles = StyleSheet.create({
  stage: { flex: 1, zIndex: 0 },
  layer: { ...StyleSheet.absoluteFillObject, contain: "strict", backgroundColor: colors.night },
  scrim: { backgroundColor: colors.scrim },
  // Unlike visibility, this spares the browser restyling everything on the covered screen.
  hidden: { contentVisibility: "hidden", zIndex: -1 },
});
