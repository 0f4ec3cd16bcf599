import type { Lang } from '@weather/core';
import { signInMail as ar } from './ar/mail/sign-in';
import { signInMail as de } from './de/mail/sign-in';
import { signInMail as en, type SignInMailPhrases } from './en/mail/sign-in';
import { signInMail as es } from './es/mail/sign-in';
import { signInMail as fr } from './fr/mail/sign-in';
import { signInMail as hi } from './hi/mail/sign-in';
import { signInMail as id } from './id/mail/sign-in';
import { signInMail as it } from './it/mail/sign-in';
import { signInMail as ja } from './ja/mail/sign-in';
import { signInMail as ko } from './ko/mail/sign-in';
import { signInMail as nl } from './nl/mail/sign-in';
import { signInMail as pl } from './pl/mail/sign-in';
import { signInMail as pt } from './pt/mail/sign-in';
import { signInMail as ru } from './ru/mail/sign-in';
import { signInMail as tr } from './tr/mail/sign-in';
import { signInMail as zh } from './zh/mail/sign-in';
import { signInMail as zhHant } from './zh-Hant/mail/sign-in';

export const allSignInMail: Record<Lang, SignInMailPhrases> = {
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
