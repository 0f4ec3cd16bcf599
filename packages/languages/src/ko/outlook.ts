import type { OutlookPhrases, Wetness } from '../en/outlook';

const SUBJECTS = { rain: '비가', snow: '눈이', thunder: '천둥·번개와 함께 비가' };
const expected = ({ what, isLikely }: Wetness) => `${SUBJECTS[what]} ${isLikely ? '오겠습니다' : '올 수 있습니다'}`;

export const outlook: OutlookPhrases = {
  dry: { day: '오늘 남은 시간에는 비 소식이 없습니다.', night: '오늘 밤에는 비 소식이 없습니다.' },
  dryUntil: (time, wetness) => `${time}까지는 괜찮다가 이후 ${expected(wetness)}.`,
  wetUntil: (time, { what, isLikely }) =>
    `${time}까지 ${SUBJECTS[what]} ${isLikely ? '오다가' : '올 수 있고, 이후에는'} 그치겠습니다.`,
  wet: (wetness, period) => `${period === 'day' ? '오늘 남은 시간 동안' : '밤새'} ${expected(wetness)}.`,
};
