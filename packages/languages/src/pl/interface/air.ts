import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: 'Jakość powietrza',
  scales: { european: 'Indeks europejski', us: 'Indeks USA' },
  pollen: 'Stężenie pyłków w ciągu doby',
  missing: 'Dane o jakości powietrza są teraz niedostępne.',
};
