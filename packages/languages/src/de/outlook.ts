import type { OutlookPhrases, Wetness } from '../en/outlook';
import { withUhr } from './grammar';

const NAMES = { rain: 'Regen', snow: 'Schnee', thunder: 'Gewitter' };
const name = ({ what, isLikely }: Wetness) => (isLikely ? NAMES[what] : `${NAMES[what]} möglich`);

export const outlook: OutlookPhrases = {
  dry: { day: 'Der Rest des Tages bleibt trocken.', night: 'Die Nacht bleibt trocken.' },
  dryUntil: (time, wetness) => `Bis ${withUhr(time)} trocken, danach ${name(wetness)}.`,
  wetUntil: (time, wetness) => `Bis ${withUhr(time)} ${name(wetness)}, danach trocken.`,
  wet: (wetness, period) => `${period === 'day' ? 'Für den Rest des Tages' : 'Die Nacht über'} ${name(wetness)}.`,
};
