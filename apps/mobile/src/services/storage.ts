import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text that outlives a restart. A write fails when the device is full. */
export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export const deviceStorage: Storage = AsyncStorage;
