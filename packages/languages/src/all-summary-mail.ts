import type { Lang } from '@weather/core';
import { summaryMail as ar } from './ar/mail/summary';
import { summaryMail as de } from './de/mail/summary';
import { summaryMail as en, type SummaryMailPhrases } from './en/mail/summary';
import { summaryMail as es } from './es/mail/summary';
import { summaryMail as fr } from './fr/mail/summary';
import { summaryMail as hi } from './hi/mail/summary';
import { summaryMail as id } from './id/mail/summary';
import { summaryMail as it } from './it/mail/summary';
import { summaryMail as ja } from './ja/mail/summary';
import { summaryMail as ko } from './ko/mail/summary';
import { summaryMail as nl } from './nl/mail/summary';
import { summaryMail as pl } from './pl/mail/summary';
import { summaryMail as pt } from './pt/mail/summary';
import { summaryMail as ru } from './ru/mail/summary';
import { summaryMail as tr } from './tr/mail/summary';
import { summaryMail as zh } from './zh/mail/summary';
import { summaryMail as zhHant } from './zh-Hant/mail/summary';

export const allSummaryMail: Record<Lang, SummaryMailPhrases> = {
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
