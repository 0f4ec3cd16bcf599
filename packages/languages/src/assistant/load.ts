import type { Lang, Terms } from '@weather/core';
import type { AssistantLanguage, AssistantWords } from './language';

const loadChinese = () => import('../zh-Hant/assistant/both-scripts');

const LOADERS: Record<Lang, () => Promise<{ words: AssistantWords }>> = {
  en: () => import('../en/assistant'),
  zh: async () => ({ words: (await loadChinese()).simplified }),
  es: () => import('../es/assistant'),
  ar: () => import('../ar/assistant'),
  pt: () => import('../pt/assistant'),
  it: () => import('../it/assistant'),
  fr: () => import('../fr/assistant'),
  hi: () => import('../hi/assistant'),
  'zh-Hant': async () => ({ words: (await loadChinese()).traditional }),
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
