import type { OutlookPhrases, Wetness } from '../en/outlook';
import { oClock } from './grammar';

const NAMES = { rain: 'बारिश', snow: 'बर्फ़बारी', thunder: 'गरज के साथ बारिश' };
const name = ({ what, isLikely }: Wetness) => `${NAMES[what]} ${isLikely ? 'के आसार हैं' : 'हो सकती है'}`;

export const outlook: OutlookPhrases = {
  dry: { day: 'बाकी दिन बारिश के आसार नहीं हैं।', night: 'आज रात बारिश के आसार नहीं हैं।' },
  dryUntil: (time, wetness) => `${oClock(time)} तक मौसम शुष्क रहेगा, फिर ${name(wetness)}।`,
  wetUntil: (time, wetness) => `${oClock(time)} तक ${name(wetness)}, फिर मौसम शुष्क रहेगा।`,
  wet: (wetness, period) => `${period === 'day' ? 'बाकी पूरे दिन' : 'रात भर'} ${name(wetness)}।`,
};
