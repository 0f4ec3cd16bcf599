import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: 'Kode masuk Anda',
  intro: (site) => `Ketik kode ini untuk masuk ke ${site}:`,
  validity: 'Kode berlaku sekali, selama 10 menit. Jangan berikan kepada siapa pun.',
  notYou: 'Jika Anda tidak meminta kode, abaikan saja email ini.',
};
