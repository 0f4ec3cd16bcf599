import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: 'جودة الهواء',
  scales: { european: 'المؤشر الأوروبي', us: 'المؤشر الأمريكي' },
  pollen: 'حبوب اللقاح خلال 24 ساعة',
  missing: 'بيانات جودة الهواء غير متاحة الآن.',
};
