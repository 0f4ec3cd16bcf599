import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: 'Seu código de acesso',
  intro: (site) => `Digite este código para entrar em ${site}:`,
  validity: 'Ele vale uma única vez, por 10 minutos. Não o compartilhe com ninguém.',
  notYou: 'Se você não pediu um código, pode ignorar este e-mail.',
};
