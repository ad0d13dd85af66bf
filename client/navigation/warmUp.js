import { NavigationContainer } from "@react-navigation/native";
import { Pressable, ScrollView, Text, TextInput } from "react-native";
import { Svg } from "react-native-svg";
import {
  AppText,
  Card,
  Chip,
  ChipBar,
  DrinkPicker,
  Field,
  FieldFrame,
  Figure,
  Header,
  Icon,
  ProgressBar,
  QualityMark,
  Row,
  Screen,
  Sheet,
  Touchable,
} from "../components";
import DrinkList from "../components/drinks/DrinkList";
import { Stack } from "./navigators";
import TabBar from "./TabBar";

// A module is evaluated when it is first used. Naming it here moves that work to a moment when the app only waits.

/** One step per task, so that the database's answers and the user's taps get in between. Returns the way to stop. */
const inSteps = (steps) => {
  const next = (index) => {
    steps[index]();
    if (index + 1 < steps.length) timer = setTimeout(next, 0, index + 1);
  };
  let timer = setTimeout(next, 0, 0);
  return () => clearTimeout(timer);
};

/** While the database answers the first queries. */
export const warmUpHome = () =>
  inSteps([
    () => [NavigationContainer, Stack],
    () => [Text, AppText, Icon, Figure],
    () => [ScrollView, Screen, Card, Row],
    () => [Pressable, Touchable, TabBar],
    () => [Svg, ProgressBar, QualityMark],
  ]);

/** While the user reads Home. */
export const warmUpLogSheet = (drinks) =>
  inSteps([
    () => drinks.catalogue,
    () => [Sheet, Header, TextInput, Field, FieldFrame],
    () => [DrinkPicker, DrinkList, ChipBar, Chip],
  ]);
