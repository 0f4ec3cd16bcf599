import { deviceLocator } from './device-locator';
import { deviceSecrets } from './device-secrets';
import { shareOnDevice } from './device-share';
import { readDeviceLocale } from './locale';
import { devicePresence } from './presence';
import type { Services } from './services';
import { deviceStorage } from './storage';

/** The real services that run everywhere, Expo Go included. */
export const createCommonServices = (serverUrl: string) =>
  ({
    serverUrl,
    storage: deviceStorage,
    locator: deviceLocator,
    presence: devicePresence,
    readLocale: readDeviceLocale,
    secrets: deviceSecrets,
    share: shareOnDevice,
    loadRecorder: async () => (await import('./voice/device-recorder')).deviceRecorder,
    loadSpeaker: async () => (await import('./voice/device-speaker')).deviceSpeaker,
  }) satisfies Partial<Services>;
