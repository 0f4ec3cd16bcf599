import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: 'Je inlogcode',
  intro: (site) => `Vul deze code in om in te loggen bij ${site}:`,
  validity: 'De code werkt één keer en is 10 minuten geldig. Deel hem met niemand.',
  notYou: 'Heb je geen code aangevraagd? Dan kun je deze e-mail negeren.',
};
