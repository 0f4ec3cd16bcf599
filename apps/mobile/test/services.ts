import { createFakeAuth } from '../dev/fake-auth';
import { createFakePush } from '../dev/fake-push';
import { findFakeRecogniser } from '../dev/fake-recogniser';
import { createFakeLocator, createFakePresence, createFakeStorage } from './fake-device';
import { createFakeSecrets } from './fake-secrets';
import { SERVER_URL } from './server';

export const createFakeServices = () => ({
  serverUrl: SERVER_URL,
  storage: createFakeStorage(),
  locator: createFakeLocator(),
  presence: createFakePresence(),
  readLocale: () => ({ languages: ['en-GB'], region: 'GB', temperatureUnit: null, uses24HourClock: true }),
  secrets: createFakeSecrets(),
  push: createFakePush('ios', 'unasked'),
  auth: createFakeAuth(),
  findRecogniser: findFakeRecogniser,
  share: jest.fn(async () => 'offered'),
});
