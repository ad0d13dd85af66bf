import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createStackNavigator, TransitionPresets } from "@react-navigation/stack";

export const Stack = createStackNavigator();
export const Tabs = createBottomTabNavigator();

export const SHEET_OPTIONS = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  presentation: "transparentModal",
  cardOverlayEnabled: true,
  gestureEnabled: true,
  gestureResponseDistance: 140,
};
