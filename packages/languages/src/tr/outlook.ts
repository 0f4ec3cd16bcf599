import type { OutlookPhrases, Wetness } from '../en/outlook';
import { untilTime } from './grammar';

const NAMES = { rain: 'yağmur', snow: 'kar', thunder: 'gök gürültülü sağanak' };
const expected = ({ what, isLikely }: Wetness) => `${NAMES[what]} ${isLikely ? 'bekleniyor' : 'görülebilir'}`;

export const outlook: OutlookPhrases = {
  dry: { day: 'Günün geri kalanında yağış yok.', night: 'Bu gece yağış yok.' },
  dryUntil: (time, wetness) => `${untilTime(time)} yağış yok, sonra ${expected(wetness)}.`,
  wetUntil: (time, wetness) => `${untilTime(time)} ${expected(wetness)}, sonra yağış yok.`,
  wet: (wetness, period) => `${period === 'day' ? 'Günün geri kalanında' : 'Gece boyunca'} ${expected(wetness)}.`,
};
