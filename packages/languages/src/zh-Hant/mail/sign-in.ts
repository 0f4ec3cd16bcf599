import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: '你的登入驗證碼',
  intro: (site) => `請輸入以下驗證碼來登入 ${site}：`,
  validity: '驗證碼 10 分鐘內有效，且只能使用一次。請勿提供給任何人。',
  notYou: '如果你沒有索取驗證碼，請忽略這封郵件。',
};
