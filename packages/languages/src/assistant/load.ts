import type { Lang } from '@weather/core';
import type { AssistantLanguage } from './language';

const LOADERS: Record<Lang, () => Promise<{ language: AssistantLanguage }>> = {
  en: () => import('../en/assistant'),
  zh: () => import('../zh/assistant'),
  es: () => import('../es/assistant'),
  ar: () => import('../ar/assistant'),
};

/** For the app, which loads only the languages in use. */
export const loadAssistantLanguage = async (lang: Lang) => (await LOADERS[lang]()).language;
