import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: 'Twój kod logowania',
  intro: (site) => `Wpisz ten kod, aby zalogować się w ${site}:`,
  validity: 'Kod jest jednorazowy i ważny przez 10 minut. Nikomu go nie podawaj.',
  notYou: 'Jeśli prośba o kod nie pochodzi od Ciebie, zignoruj tę wiadomość.',
};
