import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: 'Indice UV',
  peakToday: (index) => `Fino a ${index} oggi`,
  peakTomorrow: (index) => `Fino a ${index} domani`,
  missing: 'Non incluso in queste previsioni.',
  title: 'Sole',
  sunrise: 'Alba',
  sunset: 'Tramonto',
  polar: { day: 'Oggi il sole non tramonta.', night: 'Oggi il sole non sorge.' },
};
