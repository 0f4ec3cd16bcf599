/** Shown by the phone itself. The app's configuration reads this file, so it imports no values. */
export const system = {
  /** Under the icon. */
  appName: 'Weather',
  location: 'Your location finds the forecast and the nearest webcam. It is never linked to you.',
  microphone: 'The microphone lets you ask about the weather by voice.',
  speechRecognition: 'Speech recognition turns your spoken question into text.',
};
export type SystemPhrases = typeof system;
