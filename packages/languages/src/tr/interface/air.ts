import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: 'Hava kalitesi',
  scales: { european: 'Avrupa indeksi', us: 'ABD indeksi' },
  pollen: 'Önümüzdeki 24 saatte polen',
  missing: 'Hava kalitesi verileri şu anda alınamıyor.',
};
