import type { FindRecogniser, Take } from './listening';
import { followRecognition } from './recognition';

/** The part of the Web Speech API that TypeScript does not declare. */
interface BrowserRecogniser {
  lang: string;
  interimResults: boolean;
  processLocally: boolean;
  onresult(event: SpeechRecognitionEvent): void;
  onerror(event: SpeechRecognitionErrorEvent): void;
  onaudiostart(): void;
  onend(): void;
  start(): void;
  stop(): void;
  abort(): void;
}

interface RecogniserClass {
  new (): BrowserRecogniser;
  available?(options: { langs: string[]; processLocally: boolean }): Promise<string>;
}

/** A browser's recogniser gives no level, so the meter rises as words arrive. */
const LEVELS = { speech: -20, silence: -70 };
const WORD_MS = 500;

/** Settles once the user has answered the browser's permission prompt. */
async function recognise(recogniser: BrowserRecogniser): Promise<Take> {
  const recognition = followRecognition('deniedInBrowser');
  let lastWordAt = Number.NEGATIVE_INFINITY;
  recogniser.onerror = recognition.onError;
  recogniser.onresult = ({ results }) => {
    lastWordAt = performance.now();
    recognition.onWords(Array.from(results, (result) => result[0]?.transcript).join(''));
  };
  await new Promise<void>((resolve) => {
    recogniser.onaudiostart = resolve;
    recogniser.onend = () => {
      recognition.onEnd();
      resolve();
    };
    recogniser.start();
  });
  return {
    level: () => (performance.now() - lastWordAt < WORD_MS ? LEVELS.speech : LEVELS.silence),
    hasEnded: recognition.hasEnded,
    cancel: async () => recogniser.abort(),
    finish() {
      recogniser.stop();
      return recognition.heard().finally(() => recogniser.abort());
    },
  };
}

export const findRecogniser: FindRecogniser = async ([lang]) => {
  const browser = window as { SpeechRecognition?: RecogniserClass; webkitSpeechRecognition?: RecogniserClass };
  const Recogniser = browser.SpeechRecognition ?? browser.webkitSpeechRecognition;
  if (!Recogniser) return undefined;
  const localPack = await Recogniser.available?.({ langs: [lang], processLocally: true }).catch(() => undefined);
  const processLocally = localPack === 'available';
  return {
    usesVendor: !processLocally,
    start: () => recognise(Object.assign(new Recogniser(), { lang, processLocally, interimResults: true })),
  };
};
