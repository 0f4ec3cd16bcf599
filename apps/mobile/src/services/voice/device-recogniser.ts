import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { enterPlaybackMode } from './audio-mode';
import type { FindRecogniser, Take } from './listening';
import { isPermitted } from './permission';
import { followRecognition } from './recognition';

const NOT_LISTED = { locales: [] as string[], installedLocales: [] as string[] };

/** The library's volume runs from -2 to 10, and is inaudible under 0. */
const decibelsOf = (volume: number) => volume * 4 - 55;

function recognise(lang: string, requiresOnDeviceRecognition: boolean): Take {
  const recognition = followRecognition('denied');
  let level: number | undefined;
  const subscriptions = [
    recogniser.addListener('result', ({ results }) => recognition.onWords(results[0]?.transcript ?? '')),
    recogniser.addListener('error', recognition.onError),
    recogniser.addListener('end', recognition.onEnd),
    recogniser.addListener('volumechange', ({ value }) => {
      level = decibelsOf(value);
    }),
  ];
  recogniser.start({
    lang,
    requiresOnDeviceRecognition,
    interimResults: true,
    volumeChangeEventOptions: { enabled: true },
  });

  async function close() {
    for (const subscription of subscriptions) subscription.remove();
    if (!recognition.hasEnded()) recogniser.abort();
    await enterPlaybackMode();
  }

  return {
    level: () => level,
    hasEnded: recognition.hasEnded,
    cancel: close,
    finish() {
      if (!recognition.hasEnded()) recogniser.stop();
      return recognition.heard().finally(close);
    },
  };
}

/**
 * iOS calls every locale installed, and tells of on-device support for its own locale only.
 * For another, the library quietly falls back on Apple's servers.
 */
function onDeviceAmong(installed: string[]): string[] {
  if (!recogniser.supportsOnDeviceRecognition()) return [];
  return Platform.OS === 'ios' ? installed.filter((locale) => locale === getLocales()[0].languageTag) : installed;
}

const mayUseMicrophone = () =>
  isPermitted(
    () => recogniser.getMicrophonePermissionsAsync(),
    () => recogniser.requestMicrophonePermissionsAsync(),
  );

const mayUseVendor = () =>
  isPermitted(
    () => recogniser.getPermissionsAsync(),
    () => recogniser.requestPermissionsAsync(),
  );

export const findRecogniser: FindRecogniser = async (wanted) => {
  if (!recogniser.isRecognitionAvailable()) return undefined;
  const { locales, installedLocales } = await recogniser.getSupportedLocales({}).catch(() => NOT_LISTED);
  const firstIn = (listed: string[]) => wanted.find((locale) => listed.includes(locale));
  const onDevice = firstIn(onDeviceAmong(installedLocales));
  // Android lists only what it can do on the device, and before version 13 nothing.
  const locale = onDevice ?? firstIn(locales) ?? wanted[0];
  return {
    usesVendor: !onDevice,
    async start() {
      const isAllowed = await (onDevice ? mayUseMicrophone() : mayUseVendor());
      return isAllowed ? recognise(locale, onDevice !== undefined) : { problem: 'denied' };
    },
  };
};
