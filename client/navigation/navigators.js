import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createStackNavigator, TransitionPresets } from "@react-navigation/stack";
import { StyleSheet, View } from "react-native";
import { colors } from "../constants/theme";

export const Stack = createStackNavigator();
export const Tabs = createBottomTabNavigator();

export const PAGE_OPTIONS = {
  headerShown: false,
  // Without it, a page that opens over a sheet becomes a modal on iOS.
  presentation: "card",
  // A detached screen has no height, at which a list mounts every row.
  detachPreviousScreen: false,
};

export const SHEET_OPTIONS = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  presentation: "transparentModal",
  cardOverlayEnabled: true,
  cardOverlay: () => <View style={styles.scrim} />,
  gestureEnabled: true,
  gestureResponseDistance: 140,
};

const styles = StyleSheet.create({ scrim: { flex: 1, backgroundColor: colors.scrim } });
