import 'tsx/cjs';
import { DEFAULT_LANG, LANGS, type Lang } from '@weather/core';
import type { SystemPhrases } from '@weather/languages/en/interface/system';
import type { ExpoConfig } from 'expo/config';

const {
  PUBLIC_URL = 'http://localhost:3000',
  IOS_BUNDLE_ID = 'org.example.weather',
  ANDROID_PACKAGE = 'org.example.weather',
  GOOGLE_SERVICES_JSON,
  EAS_PROJECT_ID,
  EAS_BUILD,
} = process.env;

const site = new URL(PUBLIC_URL);
if (EAS_BUILD && site.protocol !== 'https:') throw new Error('Set PUBLIC_URL to the https address of your server.');

const SKY = '#1767CE';
const NIGHT_SKY = '#0B1226';

const phrasesIn = (lang: Lang): SystemPhrases => require(`@weather/languages/${lang}/interface/system`).system;
const prompts = phrasesIn(DEFAULT_LANG);

/** Both systems know Simplified Chinese by its script. */
const systemTag = (lang: Lang) => (lang === 'zh' ? 'zh-Hans' : lang);

const localeOf = ({ appName, location, microphone, speechRecognition }: SystemPhrases) => ({
  android: { app_name: appName },
  ios: {
    CFBundleDisplayName: appName,
    NSLocationWhenInUseUsageDescription: location,
    NSMicrophoneUsageDescription: microphone,
    NSSpeechRecognitionUsageDescription: speechRecognition,
  },
});

const config: ExpoConfig = {
  name: prompts.appName,
  slug: 'weather',
  version: '1.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(LANGS.map((lang) => [systemTag(lang), localeOf(phrasesIn(lang))])),
  extra: { publicUrl: site.origin, eas: { projectId: EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: IOS_BUNDLE_ID,
    supportsTablet: true,
    associatedDomains: [`applinks:${site.hostname}`, `webcredentials:${site.hostname}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: ANDROID_PACKAGE,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: SKY,
    },
    // A backup would put the last position in the user's Google account.
    allowBackup: false,
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: site.hostname }],
      },
    ],
    // The template and the libraries ask for these, for abilities that we do not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  web: { favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-audio', { microphonePermission: prompts.microphone, enableBackgroundPlayback: false }],
    [
      'expo-speech-recognition',
      { microphonePermission: prompts.microphone, speechRecognitionPermission: prompts.speechRecognition },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: SKY }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    // The app sets the direction itself, by its own language, so that a change needs no restart.
    ['expo-localization', { supportsRTL: false, supportedLocales: LANGS.map(systemTag) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: SKY,
        dark: { backgroundColor: NIGHT_SKY },
      },
    ],
  ],
};

export default config;
