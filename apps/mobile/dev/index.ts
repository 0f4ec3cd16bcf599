import { Platform } from 'react-native';
import { createFakePush } from './fake-push';
import '@expo/metro-runtime';
import { isRunningInExpoGo } from 'expo';
import { runApp } from '../src/app/run-app';
import { createAuthClient } from '../src/services/auth';
import { createCommonServices } from '../src/services/common-services';
import { noPasskeys } from './fake-passkeys';
import { findFakeRecogniser } from './fake-recogniser';
import { devServerUrl } from './server-url';

runApp({
  ...createCommonServices(devServerUrl),
  push: createFakePush(Platform.select({ ios: 'ios', android: 'android', default: 'web' })),
  findRecogniser: findFakeRecogniser,
  auth: createAuthClient(devServerUrl, async () =>
    isRunningInExpoGo() ? noPasskeys : import('react-native-passkeys'),
  ),
});
