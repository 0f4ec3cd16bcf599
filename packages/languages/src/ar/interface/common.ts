import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: 'الطقس',
  back: 'رجوع',
  close: 'إغلاق',
  cancel: 'إلغاء',
  retry: 'إعادة المحاولة',
  undo: 'تراجع',
  loading: 'جارٍ التحميل',
  openSettings: 'فتح الإعدادات',
  cannotShow: 'تعذّر عرض هذا المحتوى',
  failures: {
    offline: 'لا يوجد اتصال. تحقّق من الشبكة.',
    timeout: 'تأخرت الخدمة في الرد.',
    unavailable: 'الخدمة غير متاحة حاليًا.',
    busy: 'الخدمة مشغولة. حاول بعد قليل.',
    refused: 'لم تنجح العملية. حاول مرة أخرى.',
  },
};
