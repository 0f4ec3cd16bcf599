import type { Voice } from 'expo-speech';

/** iOS lists its joke and robot voices among the rest. */
const NOVELTY = /^com\.apple\.(speech\.synthesis|eloquence)\./;

/** Android may name Mandarin apart from Chinese, and Indonesian by its withdrawn code. */
const localeOf = ({ language }: Voice) =>
  language
    .replaceAll('_', '-')
    .replace(/^cmn\b/, 'zh')
    .replace(/^in\b/, 'id');

const languageOf = (locale: string) => locale.split('-')[0];

const needsNetwork = (voice: Voice) =>
  ('localService' in voice && !voice.localService) || voice.identifier.endsWith('-network');

/** The library reports iOS's premium voices as ordinary ones. */
const isFine = ({ quality, identifier }: Voice) => quality === 'Enhanced' || identifier.includes('.premium.');

/** `locales` are of one language, the favourite first. */
export function bestVoice(voices: Voice[], locales: readonly [string, ...string[]]): Voice | undefined {
  const wishes: ((voice: Voice) => boolean)[] = [
    (voice) => !NOVELTY.test(voice.identifier),
    (voice) => !needsNetwork(voice),
    ...locales.map((locale) => (voice: Voice) => localeOf(voice) === locale),
    isFine,
  ];
  let candidates = voices.filter((voice) => languageOf(localeOf(voice)) === languageOf(locales[0]));
  for (const wish of wishes) if (candidates.some(wish)) candidates = candidates.filter(wish);
  return candidates[0];
}
