import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: 'Luchtkwaliteit',
  scales: { european: 'Europese index', us: 'Amerikaanse index' },
  pollen: 'Pollen in de komende 24 uur',
  missing: 'Er zijn nu geen gegevens over de luchtkwaliteit.',
};
