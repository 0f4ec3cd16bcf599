import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

/** Text that outlives a restart. A write fails when the device is full. */
export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
  /** Reports each key that another browser tab writes. */
  watch?(listener: (key: string | null) => void): void;
}

const watchOtherTabs: Storage['watch'] = (listener) => addEventListener('storage', ({ key }) => listener(key));

export const deviceStorage: Storage = { ...AsyncStorage, watch: Platform.select({ web: watchOtherTabs }) };
