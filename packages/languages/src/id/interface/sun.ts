import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: 'Indeks UV',
  peakToday: (index) => `Hari ini hingga ${index}`,
  peakTomorrow: (index) => `Besok hingga ${index}`,
  missing: 'Tidak ada dalam prakiraan ini.',
  title: 'Matahari',
  sunrise: 'Terbit',
  sunset: 'Terbenam',
  polar: { day: 'Hari ini matahari tidak terbenam.', night: 'Hari ini matahari tidak terbit.' },
};
