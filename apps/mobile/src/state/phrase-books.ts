import { LANGS, type Lang } from '@weather/core';
import type { InterfacePhrases } from '@weather/languages/en/interface/index';

/** Each is a file of its own on the web, so that only the language in use is fetched. */
const PHRASE_BOOKS: Record<Lang, () => Promise<{ phrases: InterfacePhrases }>> = {
  en: () => import('@weather/languages/en/interface/index'),
  zh: () => import('@weather/languages/zh/interface/index'),
  es: () => import('@weather/languages/es/interface/index'),
  ar: () => import('@weather/languages/ar/interface/index'),
  pt: () => import('@weather/languages/pt/interface/index'),
  it: () => import('@weather/languages/it/interface/index'),
  fr: () => import('@weather/languages/fr/interface/index'),
  hi: () => import('@weather/languages/hi/interface/index'),
  'zh-Hant': () => import('@weather/languages/zh-Hant/interface/index'),
  ko: () => import('@weather/languages/ko/interface/index'),
  ja: () => import('@weather/languages/ja/interface/index'),
  nl: () => import('@weather/languages/nl/interface/index'),
  id: () => import('@weather/languages/id/interface/index'),
  de: () => import('@weather/languages/de/interface/index'),
  tr: () => import('@weather/languages/tr/interface/index'),
  ru: () => import('@weather/languages/ru/interface/index'),
  pl: () => import('@weather/languages/pl/interface/index'),
};

export const loadPhrases = async (lang: Lang) => (await PHRASE_BOOKS[lang]()).phrases;

/** A browser that is offline may hold only the language that it last showed. */
export const loadFirstPhrases = (lang: Lang) => loadPhrases(lang).catch(() => Promise.any(LANGS.map(loadPhrases)));
