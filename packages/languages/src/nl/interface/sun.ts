import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: 'Zonkracht (uv)',
  peakToday: (index) => `Vandaag tot ${index}`,
  peakTomorrow: (index) => `Morgen tot ${index}`,
  missing: 'Ontbreekt in deze verwachting.',
  title: 'Zon',
  sunrise: 'Zon op',
  sunset: 'Zon onder',
  polar: { day: 'De zon gaat vandaag niet onder.', night: 'De zon komt vandaag niet op.' },
};
