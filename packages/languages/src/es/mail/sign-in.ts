import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: 'Tu código de acceso',
  intro: (site) => `Escribe este código para iniciar sesión en ${site}:`,
  validity: 'Sirve una sola vez y caduca en 10 minutos. No lo compartas con nadie.',
  notYou: 'Si no has pedido ningún código, puedes ignorar este correo.',
};
