import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: 'UV-Index',
  peakToday: (index) => `Heute bis zu ${index}`,
  peakTomorrow: (index) => `Morgen bis zu ${index}`,
  missing: 'Fehlt in dieser Vorhersage.',
  title: 'Sonne',
  sunrise: 'Aufgang',
  sunset: 'Untergang',
  polar: { day: 'Die Sonne geht heute nicht unter.', night: 'Die Sonne geht heute nicht auf.' },
};
