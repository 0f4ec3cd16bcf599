import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: 'Il tuo codice di accesso',
  intro: (site) => `Inserisci questo codice per accedere a ${site}:`,
  validity: 'Vale una sola volta, per 10 minuti. Non condividerlo con nessuno.',
  notYou: 'Se non hai richiesto un codice, puoi ignorare questa email.',
};
