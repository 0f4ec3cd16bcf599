import { LANGS, type Lang, matchLang } from '@weather/core';
import * as v from 'valibot';
import { type Log, LoggableError } from '../../platform/log';
import type { Clip } from './clip';
import type { VoiceSettings } from './settings';
import type { Transcriber } from './transcriber';

/** Whisper writes what is not speech as "[BLANK_AUDIO]", "(wind blowing)", "*music*" or "♪". */
const SOUND_NOTES = /\[[^[\]]*\]|[(（][^()（）]*[)）]|\*[^*]*\*|[♪♫]/g;

const ReplySchema = v.object({ text: v.string(), language: v.nullish(v.string()) });

const englishNames = new Intl.DisplayNames('en', { type: 'language' });
const codeOf = (lang: Lang) => new Intl.Locale(lang).language;

/** Some servers say "es" and others "spanish". Neither tells the two ways of writing Chinese apart. */
function langNamed(name: string, favourite: Lang): Lang | undefined {
  const isNamed = (lang: Lang) =>
    [codeOf(lang), englishNames.of(codeOf(lang))?.toLowerCase()].includes(name.toLowerCase());
  return [favourite, ...LANGS].find(isNamed) ?? matchLang(name);
}

function wordsIn(text: string): string {
  const words = text.replace(SOUND_NOTES, ' ').replace(/\s+/g, ' ').trim();
  return /[\p{L}\p{N}]/u.test(words) ? words : '';
}

function createWhisper(origin: string, model: string): Transcriber {
  // whisper.cpp keeps a failed request's language for the next one unless told "auto", which other servers refuse.
  let detection: 'auto' | undefined;

  async function post({ bytes, type, extension }: Clip, language: string | undefined, signal: AbortSignal) {
    const body = new FormData();
    body.set('file', new Blob([bytes], { type }), `clip.${extension}`);
    body.set('model', model);
    body.set('response_format', 'verbose_json');
    if (language) body.set('language', language);

    const response = await fetch(`${origin}/v1/audio/transcriptions`, {
      method: 'POST',
      body,
      signal,
      redirect: 'error',
    });
    if (response.headers.get('server') === 'whisper.cpp') detection = 'auto';
    const reply: unknown = await response.json().catch(() => undefined);
    if (!response.ok || !v.is(ReplySchema, reply))
      throw new LoggableError(`The transcriber answered ${response.status} with no transcript`);
    return { text: wordsIn(reply.text), language: reply.language };
  }

  return {
    async transcribe(clip, { fallbackLang, signal }) {
      const { text, language } = await post(clip, detection, signal);
      const lang = text && language ? langNamed(language, fallbackLang) : fallbackLang;
      if (lang) return { text, lang };
      return { text: (await post(clip, codeOf(fallbackLang), signal)).text, lang: fallbackLang };
    },
  };
}

export function realTranscriber(settings: VoiceSettings, log: Log): Transcriber | undefined {
  if (settings.TRANSCRIBER_URL) return createWhisper(settings.TRANSCRIBER_URL, settings.TRANSCRIBER_MODEL);
  log.info('Transcription is off, so devices use their own recognisers: TRANSCRIBER_URL is not set');
  return undefined;
}
