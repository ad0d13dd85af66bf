import AsyncStorage from "@react-native-async-storage/async-storage";

// Small settings that are no personal data. Everything personal goes into the database.

export const readSetting = (key) => AsyncStorage.getItem(key);

export const saveSetting = (key, value) =>
  value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value);

/** On the web, secrets.web.js shares this storage, and its keys are left to it. */
export const clearSettings = async () => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => !key.startsWith("secret."));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
};
