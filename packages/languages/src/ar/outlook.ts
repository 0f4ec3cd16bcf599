import type { OutlookPhrases, Wetness } from '../en/outlook';

const NAMES = { rain: 'أمطار', snow: 'ثلوج', thunder: 'عواصف رعدية' };
const name = ({ what, isLikely }: Wetness) => `${NAMES[what]}${isLikely ? '' : ' محتملة'}`;

export const outlook: OutlookPhrases = {
  dry: { day: 'لا أمطار بقية اليوم.', night: 'لا أمطار الليلة.' },
  dryUntil: (time, wetness) => `جاف حتى ${time}، ثم ${name(wetness)}.`,
  wetUntil: (time, wetness) => `${name(wetness)} حتى ${time}، ثم طقس جاف.`,
  wet: (wetness, period) => `${name(wetness)} ${period === 'day' ? 'بقية اليوم' : 'خلال الليل'}.`,
};
