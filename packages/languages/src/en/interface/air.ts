export const air = {
  title: 'Air quality',
  scales: { european: 'European index', us: 'US index' },
  pollen: 'Pollen in the next 24 hours',
  missing: 'Air quality is unavailable right now.',
};

export type AirPhrases = typeof air;
