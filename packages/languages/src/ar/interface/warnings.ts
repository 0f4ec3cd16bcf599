import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: 'التحذيرات الرسمية',
  dateAndTime: (date, time) => `${date}، ${time}`,
  until: (end) => `حتى ${end}`,
  from: (start) => `ابتداءً من ${start}`,
  untilFurtherNotice: 'حتى إشعار آخر',
  more: (count) => `تحذيرات أخرى: ${count}`,
  severities: { minor: 'طفيف', moderate: 'متوسط', severe: 'شديد', extreme: 'بالغ الشدة' },
  whatToDo: 'ما ينبغي فعله',
  issuedBy: (issuer) => `صادر عن ${issuer}`,
  original: 'فتح التحذير الأصلي',
  none: 'لا توجد تحذيرات رسمية سارية.',
  notCovered: 'التحذيرات الرسمية غير متاحة هنا. راجع هيئة الأرصاد المحلية.',
  missing: 'تعذّر التحقق من التحذيرات الرسمية.',
  checking: 'جارٍ التحقق من التحذيرات الرسمية…',
  checkAgain: 'التحقق مجددًا',
};
