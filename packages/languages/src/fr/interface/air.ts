import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: 'Qualité de l’air',
  scales: { european: 'Indice européen', us: 'Indice américain' },
  pollen: 'Pollens des prochaines 24 heures',
  missing: 'La qualité de l’air est indisponible pour le moment.',
};
