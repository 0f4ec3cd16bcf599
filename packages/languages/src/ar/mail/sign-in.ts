import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: 'رمز تسجيل الدخول',
  intro: (site) => `أدخل هذا الرمز لتسجيل الدخول إلى ${site}:`,
  validity: 'الرمز صالح لمرة واحدة ولمدة 10 دقائق. لا تشاركه مع أحد.',
  notYou: 'إن لم تطلب رمزًا، فيمكنك تجاهل هذه الرسالة.',
};
