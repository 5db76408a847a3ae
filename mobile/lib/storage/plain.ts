import AsyncStorage from '@react-native-async-storage/async-storage';
import { watchOtherTabs } from './other-tabs';

export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Removes everything stored here, including what code that is not loaded has written. */
  clear(): Promise<void>;
  /** Tells of changes made by another browser tab. The keychain has no other writer. */
  watch?(key: string, onChange: () => void): void;
}

export function storageUnder(prefix: string): DeviceStorage {
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    watch: (key, onChange) => watchOtherTabs(prefix + key, onChange),
    async clear() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}

export const plainStorage = storageUnder('chicken-mutton.');
/** Signing out leaves this alone. */
export const lastingStorage = storageUnder('chicken-mutton-lasting.');
