import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { NOW, requests, server } from './server';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

configure({ asyncUtilTimeout: 5000 });
// React takes a stack trace for every element, and Jest would make each 100 frames deep.
Error.stackTraceLimit = 6;

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
afterAll(() => server.close());

beforeEach(() => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  server.resetHandlers();
  requests.length = 0;
});
