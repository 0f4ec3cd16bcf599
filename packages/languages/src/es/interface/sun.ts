import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: 'Índice UV',
  peakToday: (index) => `Hasta ${index} hoy`,
  peakTomorrow: (index) => `Hasta ${index} mañana`,
  missing: 'No figura en este pronóstico.',
  title: 'Sol',
  sunrise: 'Amanecer',
  sunset: 'Atardecer',
  polar: { day: 'Hoy el sol no se pone.', night: 'Hoy no sale el sol.' },
};
