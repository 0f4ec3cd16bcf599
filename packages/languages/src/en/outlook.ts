/** What may fall, and whether it is likely or only possible. */
export interface Wetness {
  what: 'rain' | 'snow' | 'thunder';
  isLikely: boolean;
}

const NAMES = { rain: 'Rain', snow: 'Snow', thunder: 'Thunderstorms' };
const name = ({ what, isLikely }: Wetness) => (isLikely ? NAMES[what] : `A chance of ${NAMES[what].toLowerCase()}`);

/** The sentence under the temperature on Main. It covers the rest of the day, or from the evening on, the night. */
export const outlook = {
  dry: { day: 'Dry for the rest of the day.', night: 'Staying dry tonight.' },
  dryUntil: (time: string, wetness: Wetness) => `Dry until ${time}, then ${name(wetness).toLowerCase()}.`,
  wetUntil: (time: string, wetness: Wetness) => `${name(wetness)} until ${time}, then dry.`,
  wet: (wetness: Wetness, period: 'day' | 'night') =>
    `${name(wetness)} ${period === 'day' ? 'for the rest of the day' : 'through the night'}.`,
};
export type OutlookPhrases = typeof outlook;
