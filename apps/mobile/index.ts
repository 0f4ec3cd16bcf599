import { runApp } from './src/app/run-app';
import { createAuthClient } from './src/services/auth';
import { createCommonServices } from './src/services/common-services';
import { devicePush } from './src/services/device-push';
import { keepOfflineCopy } from './src/services/offline-copy';
import { serverUrl } from './src/services/server-url';

runApp({
  ...createCommonServices(serverUrl),
  push: devicePush,
  findRecogniser: async (locales) => (await import('./src/services/voice/device-recogniser')).findRecogniser(locales),
  auth: createAuthClient(serverUrl, () => import('react-native-passkeys')),
});
keepOfflineCopy();
