import type { Transcriber } from '../src/features/voice';

/** Hears the same question in every clip. */
export const fakeTranscriber: Transcriber = {
  transcribe: async () => ({ text: 'Will it rain tomorrow?', lang: 'en' }),
};
