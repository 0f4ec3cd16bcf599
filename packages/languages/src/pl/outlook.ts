import type { OutlookPhrases, Wetness } from '../en/outlook';

const LIKELY = { rain: 'deszcz', snow: 'śnieg', thunder: 'burze' };
const POSSIBLE = { rain: 'możliwy deszcz', snow: 'możliwy śnieg', thunder: 'możliwe burze' };
const name = ({ what, isLikely }: Wetness) => (isLikely ? LIKELY : POSSIBLE)[what];

export const outlook: OutlookPhrases = {
  dry: { day: 'Do końca dnia bez opadów.', night: 'W nocy bez opadów.' },
  dryUntil: (time, wetness) => `Do ${time} bez opadów, potem ${name(wetness)}.`,
  wetUntil: (time, wetness) => `Do ${time} ${name(wetness)}, potem bez opadów.`,
  wet: (wetness, period) => `${period === 'day' ? 'Do końca dnia' : 'Przez całą noc'} ${name(wetness)}.`,
};
