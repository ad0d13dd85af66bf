import AsyncStorage from "@react-native-async-storage/async-storage";

// Small settings that are no personal data. Everything personal goes into the database.

export const readSetting = (key) => AsyncStorage.getItem(key);

export const saveSetting = (key, value) =>
  value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value);
