import type { OutlookPhrases, Wetness } from '../en/outlook';
import { withUur } from './grammar';

const NAMES = { rain: 'regen', snow: 'sneeuw', thunder: 'onweer' };
const name = ({ what, isLikely }: Wetness) => (isLikely ? NAMES[what] : `kans op ${NAMES[what]}`);

export const outlook: OutlookPhrases = {
  dry: { day: 'De rest van de dag blijft het droog.', night: 'Vannacht blijft het droog.' },
  dryUntil: (time, wetness) => `Tot ${withUur(time)} droog, daarna ${name(wetness)}.`,
  wetUntil: (time, wetness) => `Tot ${withUur(time)} ${name(wetness)}, daarna droog.`,
  wet: (wetness, period) => `${period === 'day' ? 'De rest van de dag' : 'De hele nacht'} ${name(wetness)}.`,
};
