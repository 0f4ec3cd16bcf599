import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: 'УФ-индекс',
  peakToday: (index) => `Сегодня до ${index}`,
  peakTomorrow: (index) => `Завтра до ${index}`,
  missing: 'В этом прогнозе нет данных.',
  title: 'Солнце',
  sunrise: 'Восход',
  sunset: 'Закат',
  polar: { day: 'Сегодня солнце не заходит.', night: 'Сегодня солнце не восходит.' },
};
