import { recentDrinks, usualPairs } from "@drinking-habit/core/log/usualDrinks";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { withDatabase } from "../storage/database";
import { readUses } from "../storage/entries";
import { useDrinks } from "./drinks";
import { createTopic } from "./topic";

const RECENT_COUNT = 5;

/** The uses as read at start, so that Home's chips need no second query. */
const [StartupUses, useStartupUses] = createTopic();

// The earlier figures stay in use when this fails.
const loadUses = (setUses) => withDatabase(readUses).then(setUses, () => {});

/** Home's chips. They change only while Home is out of sight, never under the finger. */
export const useUsualPairs = () => {
  const [uses, setUses] = useState(useStartupUses());
  const { findDrink } = useDrinks();
  const navigation = useNavigation();

  useEffect(() => {
    let wasAway = false;
    const stopBlur = navigation.addListener("blur", () => (wasAway = true));
    const stopFocus = navigation.addListener("focus", () => wasAway && loadUses(setUses));
    const subscription = AppState.addEventListener(
      "change",
      (state) => state === "background" && loadUses(setUses),
    );
    return () => {
      stopBlur();
      stopFocus();
      subscription.remove();
    };
  }, [navigation]);

  return useMemo(() => usualPairs(uses, findDrink), [uses, findDrink]);
};

/** The drinks logged last, or null for the moment that they load. */
export const useRecentDrinks = () => {
  const [uses, setUses] = useState(null);
  const { findDrink } = useDrinks();

  useEffect(() => {
    withDatabase(readUses).then(setUses, () => setUses([]));
  }, []);

  return useMemo(() => uses && recentDrinks(uses, findDrink, RECENT_COUNT), [uses, findDrink]);
};

export { StartupUses };
