import * as v from 'valibot';
import { originSetting, wholeNumberSetting } from '../../platform/setting-types';

export const voiceSettings = {
  TRANSCRIBER_URL: v.optional(originSetting),
  TRANSCRIBER_MODEL: v.optional(v.string(), 'whisper-1'),
  TRANSCRIBER_CONCURRENCY: v.optional(wholeNumberSetting(1), '2'),
};
export type VoiceSettings = v.InferOutput<v.ObjectSchema<typeof voiceSettings, undefined>>;
