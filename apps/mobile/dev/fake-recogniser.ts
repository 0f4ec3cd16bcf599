import type { FindRecogniser } from '../src/services/voice/listening';

/** Hears the same question whatever is said. Expo Go has no recogniser. */
export const findFakeRecogniser: FindRecogniser = async () => ({
  start: async () => ({
    level: () => undefined,
    hasEnded: () => false,
    finish: async () => ({ text: 'Will it rain tomorrow?' }),
    cancel: async () => {},
  }),
});
