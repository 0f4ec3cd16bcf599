import type { Lang } from '@weather/core';

/** Each language in its own words, so that a reader finds theirs whatever the app is set to. */
export const LANGUAGE_NAMES: Record<Lang, string> = {
  en: 'English',
  zh: '简体中文',
  'zh-Hant': '繁體中文',
  es: 'Español',
  ar: 'العربية',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  it: 'Italiano',
  ru: 'Русский',
  ja: '日本語',
  ko: '한국어',
  hi: 'हिन्दी',
  tr: 'Türkçe',
  id: 'Bahasa Indonesia',
  nl: 'Nederlands',
  pl: 'Polski',
};
