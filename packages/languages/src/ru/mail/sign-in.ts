import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: 'Ваш код для входа',
  intro: (site) => `Введите этот код, чтобы войти на ${site}:`,
  validity: 'Код одноразовый и действует 10 минут. Никому его не сообщайте.',
  notYou: 'Если вы не запрашивали код, просто не обращайте внимания на это письмо.',
};
