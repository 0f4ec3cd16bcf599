import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: '你的登录验证码',
  intro: (site) => `请输入以下验证码登录 ${site}：`,
  validity: '验证码 10 分钟内有效，仅可使用一次。请勿告诉他人。',
  notYou: '如果不是你本人操作，请忽略这封邮件。',
};
