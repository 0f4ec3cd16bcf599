import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: 'Indice UV',
  peakToday: (index) => `Jusqu’à ${index} aujourd’hui`,
  peakTomorrow: (index) => `Jusqu’à ${index} demain`,
  missing: 'Absent de ces prévisions.',
  title: 'Soleil',
  sunrise: 'Lever',
  sunset: 'Coucher',
  polar: { day: 'Le soleil ne se couche pas aujourd’hui.', night: 'Le soleil ne se lève pas aujourd’hui.' },
};
