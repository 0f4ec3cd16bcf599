import type { OutlookPhrases, Wetness } from '../en/outlook';
import { untilHour } from './grammar';

const NAMES = { rain: 'Chuva', snow: 'Neve', thunder: 'Trovoadas' };
const name = ({ what, isLikely }: Wetness) => (isLikely ? NAMES[what] : `Chance de ${NAMES[what].toLowerCase()}`);

export const outlook: OutlookPhrases = {
  dry: { day: 'Sem chuva no resto do dia.', night: 'Noite sem chuva.' },
  dryUntil: (time, wetness) => `Tempo firme ${untilHour(time)}; depois, ${name(wetness).toLowerCase()}.`,
  wetUntil: (time, wetness) => `${name(wetness)} ${untilHour(time)}; depois, tempo firme.`,
  wet: (wetness, period) => `${name(wetness)} ${period === 'day' ? 'no resto do dia' : 'durante a noite'}.`,
};
