export const summaries = {
  title: 'Notifications',
  /** In Settings, in place of the times. */
  off: 'Off',
  kinds: { today: 'Today summary', tomorrow: 'Tomorrow summary' },
  kindHints: { today: 'The weather for the day ahead', tomorrow: 'The weather for the next day' },
  time: 'Time',
  /** The weekdays on which a summary is sent. */
  days: 'Days',
  preview: 'Preview',
  noPreview: 'No preview is available just now.',
  /** `zone` is a name such as Europe/Amsterdam. */
  next: (weekday: string, time: string, zone: string) => `Next: ${weekday}, ${time} (${zone})`,
  sendNow: 'Send one now',
  sent: 'It is on its way',
  sentTooOften: 'That is enough for this hour. Try again later.',

  sendBy: 'Send by',
  channels: { push: 'Push', email: 'Email', both: 'Both' },
  signInForEmail: 'Sign in to use email',
  emailNotServed: 'This server does not send email.',
  bounced: 'Email is turned off',
  bouncedReason: 'Mail to your address came back undelivered.',
  resumeEmail: 'Turn it on again',

  pushHere: 'This device gets the push',
  noPushHere: 'This device will not get the push',
  pushObstacles: {
    unasked: 'It needs your permission first.',
    denied: 'Notifications are blocked in its settings.',
    unsupported: 'This browser has no push. On an iPhone, add the app to the Home Screen first.',
    notServed: 'This server does not push to this kind of device.',
    noToken: 'It could not reach its push service.',
    noGoogle: 'It could not reach Google Play services, which push needs.',
  },
  offerPush: 'Get your daily summary on this device too?',
  allow: 'Allow notifications',
  useEmail: 'Use email',

  place: 'Place',
  placeClock: 'Times are local to this place.',
  language: 'Summary language',

  save: 'Save',
  saved: 'Saved',
  savedHere: 'Saved. It takes effect once the app can connect.',
  leftOff: 'The summary stays off, because push is not available on this device.',
  unsaved: 'Your changes are not saved.',
  discard: 'Discard',

  travel: {
    title: 'Travelling?',
    question: (town: string, here: string) => `Your daily summary is for ${town}. Move it to ${here}?`,
    move: 'Move',
    pause: 'Pause',
    keep: 'Keep',
    paused: 'Paused. Turn it on again in Settings.',
  },
};
export type SummariesPhrases = typeof summaries;
