import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: 'Giriş kodunuz',
  intro: (site) => `${site} sitesine giriş yapmak için bu kodu girin:`,
  validity: 'Kod tek kullanımlıktır ve 10 dakika geçerlidir. Kimseyle paylaşmayın.',
  notYou: 'Kod istemediyseniz bu e-postayı yok sayabilirsiniz.',
};
