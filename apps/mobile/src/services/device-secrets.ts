import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecretStore } from './secrets';

const KEY = 'v1.session';
// A token stands for one device, so it must not move to a new phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecrets: SecretStore = {
  read: () => getItemAsync(KEY, OPTIONS),
  write: (text) => setItemAsync(KEY, text, OPTIONS),
};
