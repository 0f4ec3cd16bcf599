import type { OutlookPhrases, Wetness } from '../en/outlook';
import { theHour } from './grammar';

const NAMES = { rain: 'Lluvia', snow: 'Nieve', thunder: 'Tormentas' };
const name = ({ what, isLikely }: Wetness) => (isLikely ? NAMES[what] : `Posibilidad de ${NAMES[what].toLowerCase()}`);

export const outlook: OutlookPhrases = {
  dry: { day: 'Sin lluvia el resto del día.', night: 'Noche sin lluvia.' },
  dryUntil: (time, wetness) => `Tiempo seco hasta ${theHour(time)}; después, ${name(wetness).toLowerCase()}.`,
  wetUntil: (time, wetness) => `${name(wetness)} hasta ${theHour(time)}; después, tiempo seco.`,
  wet: (wetness, period) => `${name(wetness)} ${period === 'day' ? 'el resto del día' : 'durante la noche'}.`,
};
