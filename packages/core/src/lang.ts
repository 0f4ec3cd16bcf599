/** BCP-47 tags of the languages that the product speaks. `zh` is in Simplified characters. */
export const LANGS = [
  'en',
  'zh',
  'zh-Hant',
  'es',
  'ar',
  'fr',
  'de',
  'pt',
  'it',
  'ru',
  'ja',
  'ko',
  'hi',
  'tr',
  'id',
  'nl',
  'pl',
] as const;
export type Lang = (typeof LANGS)[number];

export const DEFAULT_LANG = 'en' satisfies Lang;

const RIGHT_TO_LEFT = new Set(['ar', 'fa', 'he', 'ur']);
const TRADITIONAL_CHINESE = /^zh-(hant|tw|hk|mo)\b/;

export const directionOf = (lang: string) => (RIGHT_TO_LEFT.has(lang) ? 'rtl' : 'ltr');

/** Our language for a tag as devices write it: `pt_BR`, `zh-TW`, `ES`. */
export function matchLang(tag: string): Lang | undefined {
  const lowered = tag.trim().toLowerCase().replaceAll('_', '-');
  // Android before version 15 reports Indonesian by its withdrawn code.
  const [language] = lowered.replace(/^in\b/, 'id').split('-');
  const wanted = TRADITIONAL_CHINESE.test(lowered) ? 'zh-Hant' : language;
  return LANGS.find((lang) => lang === wanted);
}
