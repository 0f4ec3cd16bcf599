import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: 'Luftqualität',
  scales: { european: 'Europäischer Index', us: 'US-Index' },
  pollen: 'Pollenflug in den nächsten 24 Stunden',
  missing: 'Zur Luftqualität gibt es gerade keine Daten.',
};
