import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: 'الحرارة',
  rain: 'الأمطار',
  wind: 'الرياح',
  open: 'عرض التوقعات ساعة بساعة',
  credit: (source) => `بيانات الطقس: ${source}`,
  change: 'تعديل الملخصات',
  unsubscribe: 'إلغاء الاشتراك',
  confirmStop: 'هل تريد إيقاف رسائل الطقس اليومية؟',
  stopped: 'لن تصلك الملخصات بالبريد بعد الآن.',
  brokenLink: 'هذا الرابط غير مكتمل. يمكنك أيضًا إيقاف الرسائل من التطبيق.',
};
