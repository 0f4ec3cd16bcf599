import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';
import { enterPlaybackMode } from './audio-mode';
import { bestVoice } from './best-voice';
import { pause } from './pause';
import type { Speaker, Spoken } from './speaker';

const LIST_ATTEMPTS = 6;
const LIST_WAIT_MS = 400;
const START_WAIT_MS = 5000;

/** Android's first list may be empty, and a browser without voices never answers. */
async function installedVoices(): Promise<Voice[]> {
  for (let attempt = 0; attempt < LIST_ATTEMPTS; attempt++) {
    const waited = pause(LIST_WAIT_MS);
    const voices = await Promise.race([getAvailableVoicesAsync().catch(() => []), waited]);
    if (voices?.length) return voices;
    await waited;
  }
  return [];
}

/** Some engines take a text and then say nothing, with no error. */
const say = (text: string, voice: Voice) =>
  new Promise<Spoken>((resolve) => {
    const startDeadline = setTimeout(() => resolve('notSpoken'), START_WAIT_MS);
    speak(text, {
      language: voice.language,
      voice: voice.identifier,
      // iOS then speaks in a session of its own, whatever recording has left of ours.
      useApplicationAudioSession: false,
      onStart: () => clearTimeout(startDeadline),
      onDone: () => resolve('spoken'),
      onStopped: () => resolve('spoken'),
      onError: () => resolve('notSpoken'),
    });
  });

let stops = 0;

export const deviceSpeaker: Speaker = {
  async stop() {
    stops++;
    // A browser without speech has nothing to stop.
    await stop().catch(() => {});
  },

  async speak(text, locales) {
    const silenced = deviceSpeaker.stop();
    const stopsBefore = stops;
    const wasStopped = () => stops !== stopsBefore;
    const [voices] = await Promise.all([installedVoices(), silenced, enterPlaybackMode()]);
    if (wasStopped()) return 'spoken';
    const voice = bestVoice(voices, locales);
    const outcome = voice ? await say(text, voice) : 'noVoice';
    // Browsers report a stop as an error.
    if (wasStopped()) return 'spoken';
    if (outcome === 'notSpoken') await deviceSpeaker.stop();
    return outcome;
  },
};
