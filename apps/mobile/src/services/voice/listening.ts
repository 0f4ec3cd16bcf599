export interface Clip {
  bytes: ArrayBuffer;
  type: string;
}

export type ListeningProblem = 'denied' | 'deniedInBrowser' | 'noMicrophone' | 'noRecogniser' | 'notRecognised';

/** The recorder gives a clip for our server to transcribe. The device's recogniser gives the words. */
export type Heard = { clip: Clip } | { text: string } | { problem: ListeningProblem };

/** One use of the microphone. Both `finish` and `cancel` give it back. */
export interface Take {
  /** In dB below the loudest possible, where that can be told. */
  level(): number | undefined;
  /** It has stopped by itself. */
  hasEnded(): boolean;
  finish(): Promise<Heard>;
  cancel(): Promise<void>;
}

export interface Listener {
  /** Audio may go to the platform's vendor. */
  usesVendor?: boolean;
  /** Asks for permission where that is needed. */
  start(): Promise<Take | { problem: ListeningProblem }>;
}

/** The device's own recogniser for the first of these locales that it knows. */
export type FindRecogniser = (locales: readonly [string, ...string[]]) => Promise<Listener | undefined>;
