import type { Lang, Terms } from '@weather/core';
import { terms as ar } from './ar/terms';
import { terms as de } from './de/terms';
import { terms as en } from './en/terms';
import { terms as es } from './es/terms';
import { terms as fr } from './fr/terms';
import { terms as hi } from './hi/terms';
import { terms as id } from './id/terms';
import { terms as it } from './it/terms';
import { terms as ja } from './ja/terms';
import { terms as ko } from './ko/terms';
import { terms as nl } from './nl/terms';
import { terms as pl } from './pl/terms';
import { terms as pt } from './pt/terms';
import { terms as ru } from './ru/terms';
import { terms as tr } from './tr/terms';
import { terms as zh } from './zh/terms';
import { terms as zhHant } from './zh-Hant/terms';

/** For the server. The app imports one language's terms at a time. */
export const allTerms: Record<Lang, Terms> = {
  en,
  pt,
  it,
  fr,
  hi,
  'zh-Hant': zhHant,
  ko,
  ja,
  nl,
  id,
  de,
  tr,
  ru,
  pl,
  zh,
  es,
  ar,
};
