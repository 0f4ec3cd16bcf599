import { createFakeLocator, createFakePresence, createFakeStorage } from './fake-device';
import { SERVER_URL } from './server';

export const createFakeServices = () => ({
  serverUrl: SERVER_URL,
  storage: createFakeStorage(),
  locator: createFakeLocator(),
  presence: createFakePresence(),
  readLocale: () => ({ languages: ['en-GB'], region: 'GB', temperatureUnit: null, uses24HourClock: true }),
  share: jest.fn(async () => 'offered'),
});
