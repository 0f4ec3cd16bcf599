import type { OutlookPhrases, Wetness } from '../en/outlook';

const NAMES = { rain: '雨', snow: '雪', thunder: '雷雨' };
const name = ({ what, isLikely }: Wetness) => `${isLikely ? '' : '可能'}有${NAMES[what]}`;

export const outlook: OutlookPhrases = {
  dry: { day: '今天接下来没有降水。', night: '今夜没有降水。' },
  dryUntil: (time, wetness) => `${time}前没有降水，之后${name(wetness)}。`,
  wetUntil: (time, wetness) => `${time}前${name(wetness)}，之后就停了。`,
  wet: (wetness, period) => `${period === 'day' ? '今天接下来' : '今夜'}${name(wetness)}。`,
};
