export const voice = {
  ask: 'Ask by voice',
  /** Only screen readers say this. */
  askHint: 'Listens until you pause, or press again.',
  /** These share one short line with a level meter. */
  status: {
    starting: 'One moment…',
    held: 'Slide away to cancel',
    leaving: 'Release to cancel',
    free: 'Listening…',
    transcribing: 'Writing it down…',
  },
  listensIn: (language: string) => `Voice language: ${language}`,
  read: 'Read aloud',
  stopReading: 'Stop reading',
  checkSound: 'No sound? Check the volume and silent mode.',
  allow: 'Allow',
  notices: {
    denied: 'To ask by voice, allow the microphone and speech recognition in your settings.',
    deniedInBrowser: 'To ask by voice, allow the microphone in your browser’s settings for this site.',
    noMicrophone: 'The microphone could not be used. Check that it is connected and free.',
    noRecogniser: 'This device cannot recognise speech in this language. Please type your question.',
    notRecognised: 'Speech recognition failed. Check your connection, or type your question.',
    needsConsent:
      'To be recognised, your voice may be sent to the maker of this device or browser, such as Apple or Google.',
    silence: 'I didn’t hear any words. Try speaking closer to the microphone.',
    noVoice: 'This device has no voice for that language, so the reply is text only.',
    notSpoken: 'The reply could not be read aloud.',
  },
  spokenReplies: 'Spoken replies',
  spokenRepliesHint: 'Read the answer aloud when I ask by voice',
  onlineRecognition: 'Online speech recognition',
};
export type VoicePhrases = typeof voice;
