import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: 'Índice UV',
  peakToday: (index) => `Até ${index} hoje`,
  peakTomorrow: (index) => `Até ${index} amanhã`,
  missing: 'Não consta nesta previsão.',
  title: 'Sol',
  sunrise: 'Nascer do sol',
  sunset: 'Pôr do sol',
  polar: { day: 'Hoje o sol não se põe.', night: 'Hoje o sol não nasce.' },
};
