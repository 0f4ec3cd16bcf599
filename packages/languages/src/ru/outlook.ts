import type { OutlookPhrases, Wetness } from '../en/outlook';
import { genitive } from './grammar';

const LIKELY = { rain: 'дождь', snow: 'снег', thunder: 'грозы' };
const POSSIBLE = { rain: 'возможен дождь', snow: 'возможен снег', thunder: 'возможны грозы' };
const name = ({ what, isLikely }: Wetness) => (isLikely ? LIKELY : POSSIBLE)[what];

export const outlook: OutlookPhrases = {
  dry: { day: 'До конца дня без осадков.', night: 'Ночью без осадков.' },
  dryUntil: (time, wetness) => `До ${genitive(time)} без осадков, затем ${name(wetness)}.`,
  wetUntil: (time, wetness) => `До ${genitive(time)} ${name(wetness)}, затем без осадков.`,
  wet: (wetness, period) => `${period === 'day' ? 'До конца дня' : 'Всю ночь'} ${name(wetness)}.`,
};
