export const common = {
  appName: 'Weather',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  retry: 'Try again',
  undo: 'Undo',
  loading: 'Loading',
  /** The device's settings, not the app's. */
  openSettings: 'Open settings',
  /** In place of a card or a screen that failed. */
  cannotShow: 'This could not be shown',
  failures: {
    offline: 'No connection. Check your network.',
    timeout: 'The service took too long to answer.',
    unavailable: 'The service is unavailable right now.',
    busy: 'The service is busy. Try again shortly.',
    refused: 'That did not work. Please try again.',
  },
};
export type CommonPhrases = typeof common;
