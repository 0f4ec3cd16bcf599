import type { OutlookPhrases, Wetness } from '../en/outlook';

const NAMES = { rain: 'Hujan', snow: 'Turun salju', thunder: 'Hujan petir' };
const name = ({ what, isLikely }: Wetness) => (isLikely ? NAMES[what] : `Berpotensi ${NAMES[what].toLowerCase()}`);

export const outlook: OutlookPhrases = {
  dry: { day: 'Tidak hujan sepanjang sisa hari ini.', night: 'Malam ini tidak hujan.' },
  dryUntil: (time, wetness) => `Tidak hujan hingga pukul ${time}, lalu ${name(wetness).toLowerCase()}.`,
  wetUntil: (time, wetness) => `${name(wetness)} hingga pukul ${time}, lalu reda.`,
  wet: (wetness, period) => `${name(wetness)} sepanjang ${period === 'day' ? 'sisa hari ini' : 'malam'}.`,
};
