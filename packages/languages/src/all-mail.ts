import type { Lang } from '@weather/core';
import { signInMail as arSignIn } from './ar/mail/sign-in';
import { summaryMail as arSummary } from './ar/mail/summary';
import { signInMail as deSignIn } from './de/mail/sign-in';
import { summaryMail as deSummary } from './de/mail/summary';
import { signInMail as enSignIn, type SignInMailPhrases } from './en/mail/sign-in';
import { summaryMail as enSummary, type SummaryMailPhrases } from './en/mail/summary';
import { signInMail as esSignIn } from './es/mail/sign-in';
import { summaryMail as esSummary } from './es/mail/summary';
import { signInMail as frSignIn } from './fr/mail/sign-in';
import { summaryMail as frSummary } from './fr/mail/summary';
import { signInMail as hiSignIn } from './hi/mail/sign-in';
import { summaryMail as hiSummary } from './hi/mail/summary';
import { signInMail as idSignIn } from './id/mail/sign-in';
import { summaryMail as idSummary } from './id/mail/summary';
import { signInMail as itSignIn } from './it/mail/sign-in';
import { summaryMail as itSummary } from './it/mail/summary';
import { signInMail as jaSignIn } from './ja/mail/sign-in';
import { summaryMail as jaSummary } from './ja/mail/summary';
import { signInMail as koSignIn } from './ko/mail/sign-in';
import { summaryMail as koSummary } from './ko/mail/summary';
import { signInMail as nlSignIn } from './nl/mail/sign-in';
import { summaryMail as nlSummary } from './nl/mail/summary';
import { signInMail as plSignIn } from './pl/mail/sign-in';
import { summaryMail as plSummary } from './pl/mail/summary';
import { signInMail as ptSignIn } from './pt/mail/sign-in';
import { summaryMail as ptSummary } from './pt/mail/summary';
import { signInMail as ruSignIn } from './ru/mail/sign-in';
import { summaryMail as ruSummary } from './ru/mail/summary';
import { signInMail as trSignIn } from './tr/mail/sign-in';
import { summaryMail as trSummary } from './tr/mail/summary';
import { signInMail as zhSignIn } from './zh/mail/sign-in';
import { summaryMail as zhSummary } from './zh/mail/summary';
import { signInMail as zhHantSignIn } from './zh-Hant/mail/sign-in';
import { summaryMail as zhHantSummary } from './zh-Hant/mail/summary';

export const allMail: Record<Lang, { signIn: SignInMailPhrases; summary: SummaryMailPhrases }> = {
  en: { signIn: enSignIn, summary: enSummary },
  zh: { signIn: zhSignIn, summary: zhSummary },
  'zh-Hant': { signIn: zhHantSignIn, summary: zhHantSummary },
  es: { signIn: esSignIn, summary: esSummary },
  ar: { signIn: arSignIn, summary: arSummary },
  fr: { signIn: frSignIn, summary: frSummary },
  de: { signIn: deSignIn, summary: deSummary },
  pt: { signIn: ptSignIn, summary: ptSummary },
  it: { signIn: itSignIn, summary: itSummary },
  ru: { signIn: ruSignIn, summary: ruSummary },
  ja: { signIn: jaSignIn, summary: jaSummary },
  ko: { signIn: koSignIn, summary: koSummary },
  hi: { signIn: hiSignIn, summary: hiSummary },
  tr: { signIn: trSignIn, summary: trSummary },
  id: { signIn: idSignIn, summary: idSummary },
  nl: { signIn: nlSignIn, summary: nlSummary },
  pl: { signIn: plSignIn, summary: plSummary },
};
