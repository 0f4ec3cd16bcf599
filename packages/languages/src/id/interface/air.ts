import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: 'Kualitas udara',
  scales: { european: 'Indeks Eropa', us: 'Indeks AS' },
  pollen: 'Serbuk sari 24 jam ke depan',
  missing: 'Data kualitas udara belum tersedia saat ini.',
};
