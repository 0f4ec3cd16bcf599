import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: 'Качество воздуха',
  scales: { european: 'Европейский индекс', us: 'Индекс США' },
  pollen: 'Пыльца в ближайшие сутки',
  missing: 'Данные о качестве воздуха сейчас недоступны.',
};
