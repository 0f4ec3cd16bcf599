import type { Lang, Terms } from '@weather/core';
import type { AssistantLanguage, AssistantWords } from './language';

const LOADERS: Record<Lang, () => Promise<{ words: AssistantWords }>> = {
  en: () => import('../en/assistant'),
  zh: () => import('../zh/assistant'),
  es: () => import('../es/assistant'),
  ar: () => import('../ar/assistant'),
  'zh-Hant': () => import('../zh-Hant/assistant'),
  ko: () => import('../ko/assistant'),
  ja: () => import('../ja/assistant'),
  nl: () => import('../nl/assistant'),
  id: () => import('../id/assistant'),
  de: () => import('../de/assistant'),
  tr: () => import('../tr/assistant'),
  ru: () => import('../ru/assistant'),
  pl: () => import('../pl/assistant'),
};

/** For the app, which loads only the languages in use. Their terms come with the interface. */
export const loadAssistantLanguage = async (terms: Terms): Promise<AssistantLanguage> => ({
  ...(await LOADERS[terms.lang]()).words,
  terms,
});
