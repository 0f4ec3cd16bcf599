import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: 'ログインコードのお知らせ',
  intro: (site) => `${site} にログインするには、次のコードを入力してください。`,
  validity: 'コードは10分間、1回だけ使えます。ほかの人には教えないでください。',
  notYou: 'お心当たりがない場合は、このメールを破棄してください。',
};
