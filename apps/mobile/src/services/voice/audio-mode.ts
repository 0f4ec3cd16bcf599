import { setAudioModeAsync } from 'expo-audio';

export const enterRecordingMode = () =>
  setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'duckOthers' });

/** Left in recording mode, an iPhone plays quietly through its earpiece. By default it obeys the silent switch. */
export const enterPlaybackMode = () =>
  setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
