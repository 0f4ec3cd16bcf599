import type { OutlookPhrases, Wetness } from '../en/outlook';

const LIKELY = { rain: 'Pluie', snow: 'Neige', thunder: 'Orages' };
const POSSIBLE = { rain: 'Risque de pluie', snow: 'Risque de neige', thunder: 'Risque d’orages' };
const name = ({ what, isLikely }: Wetness) => (isLikely ? LIKELY : POSSIBLE)[what];

export const outlook: OutlookPhrases = {
  dry: { day: 'Temps sec pour le reste de la journée.', night: 'Temps sec cette nuit.' },
  dryUntil: (time, wetness) => `Temps sec jusqu’à ${time}, puis ${name(wetness).toLowerCase()}.`,
  wetUntil: (time, wetness) => `${name(wetness)} jusqu’à ${time}, puis temps sec.`,
  wet: (wetness, period) => `${name(wetness)} ${period === 'day' ? 'pour le reste de la journée' : 'toute la nuit'}.`,
};
