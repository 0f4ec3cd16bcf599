import type { SummariesPhrases } from '../../en/interface/summaries';

export const summaries: SummariesPhrases = {
  title: 'الإشعارات',
  off: 'متوقفة',
  kinds: { today: 'ملخص اليوم', tomorrow: 'ملخص الغد' },
  kindHints: { today: 'طقس اليوم نفسه', tomorrow: 'طقس اليوم التالي' },
  time: 'الوقت',
  days: 'الأيام',
  preview: 'معاينة',
  noPreview: 'المعاينة غير متاحة الآن.',
  next: (weekday, time, zone) => `الموعد التالي: ${weekday}، ${time} بتوقيت ${zone}`,
  sendNow: 'إرسال ملخص الآن',
  sent: 'الملخص في طريقه إليك',
  sentTooOften: 'بلغت الحد المسموح به لهذه الساعة. حاول لاحقًا.',

  sendBy: 'طريقة الإرسال',
  channels: { push: 'إشعار', email: 'بريد', both: 'كلاهما' },
  signInForEmail: 'سجّل الدخول لاستخدام البريد',
  emailNotServed: 'هذا الخادم لا يرسل بريدًا إلكترونيًا.',
  bounced: 'البريد متوقف',
  bouncedReason: 'تعذّر تسليم رسالة إلى عنوانك.',
  resumeEmail: 'إعادة تفعيله',

  pushHere: 'يصل الإشعار إلى هذا الجهاز',
  noPushHere: 'لن يصل الإشعار إلى هذا الجهاز',
  pushObstacles: {
    unasked: 'يحتاج إلى إذنك أولًا.',
    denied: 'الإشعارات محظورة في إعداداته.',
    unsupported: 'هذا المتصفح لا يدعم الإشعارات. على iPhone، أضف التطبيق إلى الشاشة الرئيسية أولًا.',
    notServed: 'هذا الخادم لا يرسل إشعارات إلى هذا النوع من الأجهزة.',
    noToken: 'تعذّر اتصاله بخدمة الإشعارات.',
    noGoogle: 'تعذّر اتصاله بخدمات Google Play اللازمة للإشعارات.',
  },
  offerPush: 'هل تريد ملخصك اليومي على هذا الجهاز أيضًا؟',
  allow: 'السماح بالإشعارات',
  useEmail: 'استخدام البريد',

  place: 'المكان',
  placeClock: 'المواعيد بالتوقيت المحلي لهذا المكان.',
  language: 'لغة الملخص',

  save: 'حفظ',
  saved: 'تم الحفظ',
  savedHere: 'تم الحفظ، وسيُطبَّق عند عودة الاتصال.',
  leftOff: 'يبقى الملخص متوقفًا لأن الإشعارات غير متاحة على هذا الجهاز.',
  unsaved: 'لم تُحفظ تغييراتك.',
  discard: 'تجاهل',

  travel: {
    title: 'هل أنت على سفر؟',
    question: (town, here) => `ملخصك اليومي عن طقس ${town}. هل تريد نقله إلى ${here}؟`,
    move: 'نقل',
    pause: 'إيقاف مؤقت',
    keep: 'إبقاء',
    paused: 'تم الإيقاف. يمكنك تفعيله من الإعدادات.',
  },
};
