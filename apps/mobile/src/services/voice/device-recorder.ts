import {
  AudioModule,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { enterPlaybackMode, enterRecordingMode } from './audio-mode';
import type { Listener } from './listening';
import { isPermitted } from './permission';

const { ios, android, ...aac } = RecordingPresets.HIGH_QUALITY;

/** The native recorder takes its platform's options beside the common ones. */
const OPTIONS: Partial<RecordingOptions> = {
  ...aac,
  ...(Platform.OS === 'ios' ? ios : android),
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** Every way out of a recording comes through here, so that no clip stays on the phone. */
async function close(recorder: AudioRecorder | undefined): Promise<void> {
  try {
    if (recorder?.isRecording) await recorder.stop();
    const file = recorder?.uri ? new File(recorder.uri) : undefined;
    if (file?.exists) file.delete();
  } finally {
    recorder?.release();
    await enterPlaybackMode();
  }
}

async function open(): Promise<AudioRecorder> {
  let recorder: AudioRecorder | undefined;
  try {
    recorder = new AudioModule.AudioRecorder(OPTIONS);
    await enterRecordingMode();
    await recorder.prepareToRecordAsync();
    recorder.record();
    return recorder;
  } catch (error) {
    await close(recorder);
    throw error;
  }
}

export const deviceRecorder: Listener = {
  async start() {
    if (!(await isPermitted(getRecordingPermissionsAsync, requestRecordingPermissionsAsync)))
      return { problem: 'denied' };
    const recorder = await open();
    return {
      level: () => recorder.getStatus().metering,
      hasEnded: () => !recorder.isRecording,
      cancel: () => close(recorder),
      async finish() {
        try {
          await recorder.stop();
          if (!recorder.uri) return { problem: 'noMicrophone' };
          return { clip: { bytes: await new File(recorder.uri).arrayBuffer(), type: 'audio/mp4' } };
        } finally {
          await close(recorder);
        }
      },
    };
  },
};
