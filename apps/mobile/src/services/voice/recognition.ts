import { within } from '../within';
import type { Heard, ListeningProblem } from './listening';

const LAST_WORDS_WAIT_MS = 5000;

/** Phones and browsers both use the error codes of the Web Speech API. */
function problemOf(code: string, denied: ListeningProblem): ListeningProblem | undefined {
  if (['no-speech', 'speech-timeout', 'aborted'].includes(code)) return undefined;
  if (['language-not-supported', 'service-not-allowed'].includes(code)) return 'noRecogniser';
  if (code === 'not-allowed') return denied;
  return code === 'audio-capture' ? 'noMicrophone' : 'notRecognised';
}

/** Gathers a recogniser's events into what was heard. */
export function followRecognition(denied: ListeningProblem) {
  let text = '';
  let problem: ListeningProblem | undefined;
  let hasEnded = false;
  let stopWaiting = () => {};
  const ended = new Promise<void>((resolve) => {
    stopWaiting = resolve;
  });

  return {
    onWords(words: string) {
      text = words || text;
    },
    onError({ error }: { error: string }) {
      problem = problemOf(error, denied);
    },
    onEnd() {
      hasEnded = true;
      stopWaiting();
    },
    hasEnded: () => hasEnded,
    /** A recogniser that never ends gives the words that it has so far. */
    async heard(): Promise<Heard> {
      await within(LAST_WORDS_WAIT_MS, ended);
      return problem ? { problem } : { text };
    },
  };
}
