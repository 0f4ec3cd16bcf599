import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: 'Indeks UV',
  peakToday: (index) => `Dziś do ${index}`,
  peakTomorrow: (index) => `Jutro do ${index}`,
  missing: 'Brak w tej prognozie.',
  title: 'Słońce',
  sunrise: 'Wschód',
  sunset: 'Zachód',
  polar: { day: 'Słońce dziś nie zachodzi.', night: 'Słońce dziś nie wschodzi.' },
};
