import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";

// Without this the iOS keychain carries the keys to a new phone.
const options = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const readSecret = (key) => getItemAsync(key, options);
export const saveSecret = (key, value) => setItemAsync(key, value, options);
export const removeSecret = (key) => deleteItemAsync(key, options);
