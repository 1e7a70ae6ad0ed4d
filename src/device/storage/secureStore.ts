import * as NativeStore from 'expo-secure-store';

import type { SecureStore } from '../../services/platform';

// A background upload needs the token while the phone is locked, and no other phone may get it.
const OPTIONS = { keychainAccessible: NativeStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  getItem: (key) => NativeStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => NativeStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => NativeStore.deleteItemAsync(key, OPTIONS),
};
