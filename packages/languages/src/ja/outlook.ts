import type { OutlookPhrases, Wetness } from '../en/outlook';

const NAMES = { rain: '雨', snow: '雪', thunder: '雷雨' };
const expected = ({ what, isLikely }: Wetness) => `${NAMES[what]}${isLikely ? 'になりそうです' : 'の可能性があります'}`;

export const outlook: OutlookPhrases = {
  dry: { day: '今日はこのあと、雨の心配はありません。', night: '今夜は雨の心配はありません。' },
  dryUntil: (time, wetness) => `${time}までは降りませんが、その後は${expected(wetness)}。`,
  wetUntil: (time, { what, isLikely }) =>
    isLikely
      ? `${NAMES[what]}は${time}ごろにやみそうです。`
      : `${time}まで${NAMES[what]}の可能性があり、その後は降らないでしょう。`,
  wet: (wetness, period) => `${period === 'day' ? '今日はこのあと、' : '今夜は朝まで'}${expected(wetness)}。`,
};
