import type { OutlookPhrases, Wetness } from '../en/outlook';

const FALLS = { rain: '下雨', snow: '下雪', thunder: '有雷雨' };
const expected = ({ what, isLikely }: Wetness) => `${isLikely ? '會' : '可能'}${FALLS[what]}`;

export const outlook: OutlookPhrases = {
  dry: { day: '今天接下來不會下雨。', night: '今晚不會下雨。' },
  dryUntil: (time, wetness) => `${time}前沒有降水，之後${expected(wetness)}。`,
  wetUntil: (time, wetness) => `${time}前${expected(wetness)}，之後就會停。`,
  wet: (wetness, period) => `${period === 'day' ? '今天接下來' : '今晚整夜'}都${expected(wetness)}。`,
};
