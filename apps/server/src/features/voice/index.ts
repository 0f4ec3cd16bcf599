import { CHAT_LIMITS, MINUTE, routes } from '@weather/core';
import type { FastifyRequest } from 'fastify';
import { type Call, createApi } from '../../platform/http/api';
import { HttpError } from '../../platform/http/errors';
import type { Platform } from '../../platform/platform';
import { unlessLate } from '../../platform/within';
import { MOST_CLIP_BYTES, readClip } from './clip';
import { createClipQueue } from './queue';
import type { VoiceSettings } from './settings';
import type { Transcriber } from './transcriber';

export type { Transcriber } from './transcriber';
export { realTranscriber } from './whisper';

/** Just inside the time after which the app gives up. It includes the wait in the queue. */
export const DEADLINE_MS = CHAT_LIMITS.timeoutMs - 2000;
const CLIPS_PER_NETWORK = { uses: 20, windowMs: MINUTE };

const turnedOff = () => new HttpError(503, 'transcription_off', 'This server does not transcribe speech.');
const notAudio = () => new HttpError(415, 'not_audio', 'Send a WebM, MP4, Ogg, WAV, MP3 or FLAC clip as the body.');
const noSpeech = () => new HttpError(422, 'no_speech', 'No words were heard in the clip.');
const failed = () => new HttpError(502, 'transcriber_failed', 'The clip could not be transcribed. Try again.');
const tooSlow = () => new HttpError(504, 'transcriber_timeout', 'The transcriber took too long. Try again.');

interface Needs {
  transcriber: Transcriber | undefined;
  settings: VoiceSettings;
}

export function createVoice({ api, log, limitNetworks }: Platform, { transcriber, settings }: Needs): void {
  const admitClip = limitNetworks(CLIPS_PER_NETWORK);
  const queue = createClipQueue(settings.TRANSCRIBER_CONCURRENCY);

  /** Runs before the body is read, so that a refused clip takes no memory. */
  async function admit(request: FastifyRequest) {
    admitClip(request.network);
    queue.refuseIfFull();
  }

  async function transcribe({ query, network, request, reply }: Call<typeof routes.transcribe>) {
    if (!transcriber) throw turnedOff();
    // The work ends when the caller has left, or has been told that it took too long.
    const call = new AbortController();
    const { signal } = call;
    reply.raw.once('close', () => call.abort());

    const clip = await readClip(request.body);
    if (!clip) throw notAudio();
    const work = queue.run(network, signal, () => transcriber.transcribe(clip, { fallbackLang: query.lang, signal }));
    const transcript = await unlessLate(DEADLINE_MS, work).catch((err) => {
      if (err instanceof HttpError) throw err;
      if (!signal.aborted) log.warn({ err }, 'The transcriber failed');
      throw failed();
    });
    if (!transcript) {
      log.warn('The transcriber took too long');
      throw tooSlow();
    }
    if (!transcript.text) throw noSpeech();
    return { ...transcript, text: transcript.text.slice(0, CHAT_LIMITS.characters) };
  }

  api.server.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    const anonymous = createApi(scope, async () => undefined);
    anonymous.handle(routes.transcribe, transcribe, { bodyLimit: MOST_CLIP_BYTES, onRequest: admit });
  });
}
