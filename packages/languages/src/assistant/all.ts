import { LANGS, type Lang } from '@weather/core';
import { allTerms } from '../all-terms';
import { words as ar } from '../ar/assistant';
import { words as de } from '../de/assistant';
import { words as en } from '../en/assistant';
import { words as es } from '../es/assistant';
import { words as fr } from '../fr/assistant';
import { words as hi } from '../hi/assistant';
import { words as id } from '../id/assistant';
import { words as it } from '../it/assistant';
import { words as ja } from '../ja/assistant';
import { words as ko } from '../ko/assistant';
import { words as nl } from '../nl/assistant';
import { words as pl } from '../pl/assistant';
import { words as pt } from '../pt/assistant';
import { words as ru } from '../ru/assistant';
import { words as tr } from '../tr/assistant';
import { words as zh } from '../zh/assistant';
import { words as zhHant } from '../zh-Hant/assistant';
import type { AssistantLanguage, AssistantWords } from './language';

const allWords: Record<Lang, AssistantWords> = {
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

/** For the server. */
export const assistantLanguages = Object.fromEntries(
  LANGS.map((lang) => [lang, { ...allWords[lang], terms: allTerms[lang] }]),
) as Record<Lang, AssistantLanguage>;
