import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: 'Dein Anmeldecode',
  intro: (site) => `Gib diesen Code ein, um dich bei ${site} anzumelden:`,
  validity: 'Er gilt einmalig und 10 Minuten lang. Gib ihn niemals weiter.',
  notYou: 'Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.',
};
