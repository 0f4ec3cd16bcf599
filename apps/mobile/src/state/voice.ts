import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { LANGS } from '@weather/core';
import type { VoicePhrases } from '@weather/languages/en/interface/voice';
import * as v from 'valibot';
import { deviceChanged } from './device';
import type { Failure } from './failure';
import { stored } from './stored';
import type { RootState } from './types';

export const LONGEST_RECORDING_MS = 30_000;

export interface Notice {
  kind: keyof VoicePhrases['notices'] | Failure['kind'];
  /** The recording is still at hand. */
  canResend?: boolean;
  wasVoiced?: boolean;
}

export interface Voice {
  microphone: 'off' | 'starting' | 'recording' | 'transcribing';
  /** The finger is on the button, has slid away from it, or has left it to listen by itself. */
  grip: 'held' | 'leaving' | 'free';
  /** Counts the uses of the microphone, so that one which was given up can tell. */
  turn: number;
  recordedMs: number;
  /** In dB below the loudest possible. */
  level?: number;
  notice: Notice | null;
  /** What is being read aloud. */
  reading: { id: string } | null;
}

const initialState: Voice = {
  microphone: 'off',
  grip: 'free',
  turn: 0,
  recordedMs: 0,
  notice: null,
  reading: null,
};

export const voiceSlice = createSlice({
  name: 'voice',
  initialState,
  reducers: {
    microphoneOpened: ({ turn, reading }, { payload: grip }: PayloadAction<Voice['grip']>): Voice => ({
      ...initialState,
      microphone: 'starting',
      grip,
      turn: turn + 1,
      reading,
    }),
    voiceChanged(voice, { payload }: PayloadAction<Partial<Voice>>) {
      Object.assign(voice, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(deviceChanged, (voice, { payload }) => {
      // Not while starting: Android puts the app in the background behind its permission prompt.
      if (payload.isInFront === false && voice.microphone === 'recording') voice.microphone = 'off';
    }),
});
export const { microphoneOpened, voiceChanged } = voiceSlice.actions;

export const selectIsListening = ({ voice }: RootState) => voice.microphone !== 'off';

const VoiceSettingsSchema = v.object({
  speaksReplies: v.fallback(v.boolean(), true),
  /** The device's recogniser may send audio to its maker. */
  allowsOnlineRecognition: v.fallback(v.boolean(), false),
  /** What the device's recogniser listens for. `null` follows the interface. */
  listeningLang: v.fallback(v.nullable(v.picklist(LANGS)), null),
});
type VoiceSettings = v.InferOutput<typeof VoiceSettingsSchema>;

/** These belong to the device, and are not synced. */
export const voiceSettingsSlice = createSlice({
  name: 'voiceSettings',
  initialState: v.getFallbacks(VoiceSettingsSchema) as VoiceSettings,
  reducers: {
    voiceSettingsEdited: (settings, { payload }: PayloadAction<Partial<VoiceSettings>>) => ({
      ...settings,
      ...payload,
    }),
  },
});
export const { voiceSettingsEdited } = voiceSettingsSlice.actions;
export const storedVoiceSettings = stored(voiceSettingsSlice, VoiceSettingsSchema);
