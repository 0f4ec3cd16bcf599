export const account = {
  title: 'Account',
  signIn: 'Sign in',
  signedIn: 'You are signed in',
  signOut: 'Sign out',
  signedOut: 'You are signed out',
  bounced: 'Our email to this address came back',
  notSynced: 'Your changes will sync once the server can be reached.',

  invitation: {
    title: 'Your weather on every device',
    message: 'Sync your places, settings and summaries, and get summaries by email. No password needed.',
  },
  confirmIdentity: { title: 'Confirm that it is you', message: 'Sign in once more to make this change.' },
  /** For "passkey", use the word that Apple and Google use in your language. */
  continueWithPasskey: 'Continue with passkey',
  email: 'Email address',
  sendCode: 'Email me a code',
  checkMail: 'Check your email',
  codeSentTo: (email: string) => `We sent a code to ${email}. It works for 10 minutes.`,
  code: '6-digit code',
  resend: 'Send a new code',
  /** `countdown` is like 0:42. */
  resendIn: (countdown: string) => `Send a new code in ${countdown}`,
  otherWay: 'Use another address or a passkey',
  unavailable: 'Sign-in unavailable, try again',
  /** `time` is a time of day. */
  tryAgainAt: (time: string) => `Too many tries. Try again at ${time}.`,

  passkeys: 'Passkeys',
  /** Names a passkey whose provider is unknown. */
  passkey: 'Passkey',
  passkeyOffer: {
    title: 'Skip the code next time',
    message: 'A passkey signs you in with your face, fingerprint or screen lock.',
  },
  addPasskey: 'Add passkey',
  notNow: 'Not now',
  passkeyAdded: 'Passkey added',
  /** `date` is a day and month, such as 7 January. */
  addedOn: (date: string, year: string, time: string) => `Added ${date} ${year}, ${time}`,
  remove: 'Remove',
  removeNamed: (provider: string) => `Remove ${provider}`,
  removeQuestion: 'This passkey will no longer sign you in.',
  passkeyRemoved: 'Passkey removed. Devices that used it are still signed in.',
  signOutOthers: 'Sign out other devices',
  othersSignedOut: 'Your other devices are signed out',

  deleteAccount: 'Delete account',
  cannotBeUndone: 'This cannot be undone',
  whatIsDeleted: (email: string) =>
    `The account ${email} will be erased at once, with its passkeys, saved places, settings and summaries.`,
  /** `word` is DELETE in every language. */
  typeToConfirm: (word: string) => `Type ${word} to confirm`,
  deleted: 'Your account has been deleted',

  problems: {
    badAddress: 'Enter an address like name@example.com.',
    addressRefused: 'Email cannot be delivered to this address. Check its spelling.',
    wrongCode: 'That code is not right. Try again.',
    codeLocked: 'This code is locked after five wrong tries. Ask for a new one.',
    codeExpired: 'This code has expired. Ask for a new one.',
    noPasskey: 'No working passkey was found. Sign in with an email code.',
    otherAccount: 'That passkey belongs to another account.',
    passkeyFailed: 'Passkeys are not working on this device. You can sign in with an email code.',
    passkeyExists: 'This device already has a passkey for your account.',
    tooManyPasskeys: 'Remove a passkey before you add another.',
    lastMethod: 'This is your only way to sign in, so it cannot be removed.',
  },

  privacy: 'Privacy',
  privacyTopics: {
    tracking: {
      title: 'No tracking',
      text: 'There are no adverts, analytics or diagnostics, and you need no account.',
    },
    location: {
      title: 'Your location',
      text: 'It is rounded to about a kilometre before it leaves this device, and is never linked to you.',
    },
    questions: {
      title: 'Your questions',
      text: 'We answer them and keep no text or recording. Your device’s speech service may hear the ones you say aloud.',
    },
    summaries: {
      title: 'Daily summaries',
      text: 'To send one, we keep its town, time, language and units, and this device’s notification address.',
    },
    account: {
      title: 'Your account',
      text: 'It holds your email address, passkeys, settings, saved towns and summaries. Deleting it erases them at once.',
    },
  },
};
export type AccountPhrases = typeof account;
