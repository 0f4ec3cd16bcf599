import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import { SESSION_KEY, type SecretStore } from './secrets';

// A token stands for one device, so it must not move to a new phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecrets: SecretStore = {
  read: () => getItemAsync(SESSION_KEY, OPTIONS),
  write: (text) => setItemAsync(SESSION_KEY, text, OPTIONS),
};
