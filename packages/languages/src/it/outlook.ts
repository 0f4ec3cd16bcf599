import type { OutlookPhrases, Wetness } from '../en/outlook';
import { atHour } from './grammar';

const LIKELY = { rain: 'Pioggia', snow: 'Neve', thunder: 'Temporali' };
const POSSIBLE = { rain: 'Possibili piogge', snow: 'Possibili nevicate', thunder: 'Possibili temporali' };
const name = ({ what, isLikely }: Wetness) => (isLikely ? LIKELY : POSSIBLE)[what];

export const outlook: OutlookPhrases = {
  dry: { day: 'Niente pioggia per il resto della giornata.', night: 'Niente pioggia stanotte.' },
  dryUntil: (time, wetness) => `Asciutto fino ${atHour(time)}, poi ${name(wetness).toLowerCase()}.`,
  wetUntil: (time, wetness) => `${name(wetness)} fino ${atHour(time)}, poi asciutto.`,
  wet: (wetness, period) => `${name(wetness)} per ${period === 'day' ? 'il resto della giornata' : 'tutta la notte'}.`,
};
