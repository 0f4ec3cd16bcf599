import type { Passkeys } from '../src/services/passkeys';

/** For Expo Go, which lacks the native module. */
export const noPasskeys: Passkeys = { isSupported: () => false, create: async () => null, get: async () => null };
