import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: 'Votre code de connexion',
  intro: (site) => `Saisissez ce code pour vous connecter à ${site}\u00a0:`,
  validity: 'Il ne sert qu’une fois et reste valable 10 minutes. Ne le communiquez à personne.',
  notYou: 'Si vous n’avez pas demandé de code, vous pouvez ignorer ce message.',
};
