import { isolateLeftToRight } from '@weather/core';
import type { AccountPhrases } from '../../en/interface/account';

export const account: AccountPhrases = {
  title: 'الحساب',
  signIn: 'تسجيل الدخول',
  signedIn: 'تم تسجيل دخولك',
  signOut: 'تسجيل الخروج',
  signedOut: 'تم تسجيل خروجك',
  bounced: 'تعذّر تسليم رسالتنا إلى هذا العنوان',
  notSynced: 'ستُزامَن تغييراتك عند الاتصال بالخادم.',

  invitation: {
    title: 'طقسك على كل أجهزتك',
    message: 'زامِن أماكنك وإعداداتك وملخصاتك، واستلم الملخصات بالبريد. دون كلمة مرور.',
  },
  confirmIdentity: { title: 'أكّد هويتك', message: 'سجّل الدخول مرة أخرى لإجراء هذا التغيير.' },
  continueWithPasskey: 'المتابعة بمفتاح المرور',
  email: 'البريد الإلكتروني',
  sendCode: 'إرسال رمز إلى بريدي',
  checkMail: 'تفقّد بريدك',
  codeSentTo: (email) => `أرسلنا رمزًا إلى ${isolateLeftToRight(email)}. الرمز صالح لمدة 10 دقائق.`,
  code: 'رمز من 6 أرقام',
  resend: 'إرسال رمز جديد',
  resendIn: (countdown) => `إرسال رمز جديد بعد ${countdown}`,
  otherWay: 'استخدام بريد آخر أو مفتاح مرور',
  unavailable: 'تسجيل الدخول غير متاح، حاول مجددًا',
  tryAgainAt: (time) => `محاولات كثيرة. حاول مجددًا عند الساعة ${time}.`,

  passkeys: 'مفاتيح المرور',
  passkey: 'مفتاح مرور',
  passkeyOffer: {
    title: 'ادخل دون رمز في المرة القادمة',
    message: 'يتيح لك مفتاح المرور الدخول بوجهك أو بصمتك أو قفل الشاشة.',
  },
  addPasskey: 'إضافة مفتاح مرور',
  notNow: 'ليس الآن',
  passkeyAdded: 'أُضيف مفتاح المرور',
  addedOn: (date, year, time) => `أُضيف في ${date} ${year}، ${time}`,
  remove: 'إزالة',
  removeNamed: (provider) => `إزالة ${provider}`,
  removeQuestion: 'لن تتمكن من الدخول بهذا المفتاح بعد الآن.',
  passkeyRemoved: 'أُزيل المفتاح. الأجهزة التي استخدمته ما زالت مسجّلة الدخول.',
  signOutOthers: 'تسجيل الخروج من الأجهزة الأخرى',
  othersSignedOut: 'تم تسجيل الخروج من أجهزتك الأخرى',

  deleteAccount: 'حذف الحساب',
  cannotBeUndone: 'لا يمكن التراجع عن الحذف',
  whatIsDeleted: (email) =>
    `سيُحذف الحساب ${isolateLeftToRight(email)} فورًا، ومعه مفاتيح المرور والأماكن المحفوظة والإعدادات والملخصات.`,
  typeToConfirm: (word) => `اكتب ${word} للتأكيد`,
  deleted: 'تم حذف حسابك',

  problems: {
    badAddress: 'أدخل عنوانًا مثل name@example.com',
    addressRefused: 'لا يمكن تسليم البريد إلى هذا العنوان. تحقق من كتابته.',
    wrongCode: 'الرمز غير صحيح. حاول مجددًا.',
    codeLocked: 'قُفل هذا الرمز بعد خمس محاولات خاطئة. اطلب رمزًا جديدًا.',
    codeExpired: 'انتهت صلاحية هذا الرمز. اطلب رمزًا جديدًا.',
    noPasskey: 'لم نجد مفتاح مرور صالحًا. سجّل الدخول برمز عبر البريد.',
    otherAccount: 'مفتاح المرور هذا يخص حسابًا آخر.',
    passkeyFailed: 'مفاتيح المرور لا تعمل على هذا الجهاز. يمكنك الدخول برمز عبر البريد.',
    passkeyExists: 'على هذا الجهاز مفتاح مرور لحسابك بالفعل.',
    tooManyPasskeys: 'أزِل أحد مفاتيح المرور قبل إضافة مفتاح آخر.',
    lastMethod: 'هذه وسيلتك الوحيدة لتسجيل الدخول، فلا يمكن إزالتها.',
  },

  privacy: 'الخصوصية',
  privacyTopics: {
    tracking: { title: 'بلا تتبّع', text: 'لا إعلانات ولا تحليلات ولا بيانات تشخيص، ولا تحتاج إلى حساب.' },
    location: { title: 'موقعك', text: 'يُقرَّب إلى نحو كيلومتر قبل أن يغادر جهازك، ولا يُربط بهويتك أبدًا.' },
    questions: {
      title: 'أسئلتك',
      text: 'نجيب عنها ولا نحتفظ بنص أو تسجيل. قد تعالج خدمة الكلام في جهازك ما تسأله بصوتك.',
    },
    summaries: {
      title: 'الملخصات اليومية',
      text: 'لإرسال الملخص نحتفظ بمدينته ووقته ولغته ووحداته، وبعنوان الإشعارات لهذا الجهاز.',
    },
    account: {
      title: 'حسابك',
      text: 'يضم بريدك ومفاتيح المرور والإعدادات والمدن المحفوظة والملخصات. حذفه يمحوها كلها فورًا.',
    },
  },
};
