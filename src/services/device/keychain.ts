import * as SecureStore from "expo-secure-store";
import type { KeyValueStore } from "../storage";

// The default cannot be read while an iPhone is locked, which is when background work runs.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Keys are letters, digits and `._-`. Values stay under 2 KB. */
export const keychain: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
