import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: '로그인 코드 안내',
  intro: (site) => `${site}에 로그인하려면 다음 코드를 입력하세요.`,
  validity: '10분 동안 한 번만 쓸 수 있습니다. 다른 사람에게 알려 주지 마세요.',
  notYou: '코드를 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.',
};
