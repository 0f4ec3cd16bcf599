import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: 'الأشعة فوق البنفسجية',
  peakToday: (index) => `تصل إلى ${index} اليوم`,
  peakTomorrow: (index) => `تصل إلى ${index} غدًا`,
  missing: 'غير واردة في هذه التوقعات.',
  title: 'الشمس',
  sunrise: 'الشروق',
  sunset: 'الغروب',
  polar: { day: 'لا تغرب الشمس اليوم.', night: 'لا تشرق الشمس اليوم.' },
};
