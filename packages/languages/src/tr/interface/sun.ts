import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: 'UV indeksi',
  peakToday: (index) => `Bugün en çok ${index}`,
  peakTomorrow: (index) => `Yarın en çok ${index}`,
  missing: 'Bu tahminde yok.',
  title: 'Güneş',
  sunrise: 'Gün doğumu',
  sunset: 'Gün batımı',
  polar: { day: 'Bugün güneş batmıyor.', night: 'Bugün güneş doğmuyor.' },
};
