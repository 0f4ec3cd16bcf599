export type Spoken = 'spoken' | 'noVoice' | 'notSpoken';

export interface Speaker {
  /** Ends whatever was being said. `locales` are of one language, the favourite first. Settles when the speech ends. */
  speak(text: string, locales: readonly [string, ...string[]]): Promise<Spoken>;
  stop(): Promise<void>;
}
