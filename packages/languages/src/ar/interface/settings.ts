import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: 'الإعدادات',
  units: 'الوحدات',
  measures: { units: 'الحرارة', windUnit: 'سرعة الرياح', clock: 'الوقت' },
  language: 'اللغة',
  deviceLanguage: 'لغة الجهاز',
  credits: 'مصادر البيانات',
  creditTopics: {
    forecasts: 'التوقعات',
    air: 'جودة الهواء وحبوب اللقاح',
    places: 'أسماء الأماكن',
    symbols: 'رموز الطقس',
  },
  creditsNote: 'يحوّل التطبيق هذه البيانات ويقرّبها ويلخّصها. ويُذكر مصدر كل تحذير وكاميرا في موضع عرضه.',
};
