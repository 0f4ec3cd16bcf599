import type { Breeze, Feel, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { lower, maybe } from '../../assistant/wording';

const FALLS = { rain: 'hujan', snow: 'salju' };

const EVENTS: Record<WeatherEvent, string> = {
  storm: 'badai',
  thunder: 'hujan petir',
  gale: 'angin ribut',
  fog: 'kabut',
  frost: 'embun beku',
  ice: 'lapisan es di jalan',
  heat: 'panas ekstrem',
};

const FEELS: Record<Feel, string> = {
  freezing: 'sangat dingin',
  cold: 'dingin',
  cool: 'agak dingin',
  mild: 'sejuk',
  warm: 'hangat',
  hot: 'panas',
};
const KINDS_OF_DAY = { sunny: 'cerah', dry: 'bebas hujan', warm: 'hangat', calm: 'minim angin' };
const HUMIDITIES = { low: 'rendah', moderate: 'sedang', high: 'tinggi' };

const BREEZES: Record<Breeze, string> = {
  calm: 'tenang',
  light: 'sepoi-sepoi',
  moderate: 'sedang',
  strong: 'kencang',
  gale: 'sangat kencang',
};
const STRENGTHS = {
  light: 'Hanya hujan ringan.',
  moderate: 'Hujannya sedang, tidak sampai deras.',
  heavy: 'Hujannya deras.',
};
const WINDINESS: Record<Breeze, string> = { ...BREEZES, light: 'tidak kencang', moderate: 'cukup terasa' };
const withWind = (breeze?: Breeze, force?: string) =>
  maybe`, dengan angin ${breeze && BREEZES[breeze]} (skala ${force})`;

export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `Saat ini ${lower(sky)}, suhu ${temperature}${maybe`, terasa seperti ${feelsLike}`}${withWind(breeze, force)}.`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    sky
      ? `${when} ${lower(sky)}${isDry ? ' tanpa hujan' : ''}, suhu ${temperature}${withWind(breeze, force)}.`
      : `Suhu ${when} sekitar ${temperature}${withWind(breeze, force)}.`,
  days: ({ when, highs, low }) => `${when} suhu tertinggi ${highs} dan terendah ${low}.`,
  temperature: ({ when, feel, temperature, feelsLike }) =>
    `${when} udara ${FEELS[feel]}, suhunya ${temperature}${maybe`, terasa seperti ${feelsLike}`}.`,
  high: ({ when, temperature }) => `Suhu tertinggi ${when} mencapai ${temperature}.`,
  highLow: ({ when, high, low }) => `${when} suhu tertinggi ${high} dan terendah ${low}.`,
  low: ({ when, temperature }) => `Suhu terendah ${when} mencapai ${temperature}.`,
  feelsLike: ({ when, isNow, feelsLike, temperature }) =>
    `${when} udara ${isNow ? '' : 'akan '}terasa seperti ${feelsLike}, dengan suhu sebenarnya ${temperature}.`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${when} ${isLikely ? 'kemungkinan besar' : 'berpotensi'} turun ${FALLS[what]}${maybe` (${chance})`}` +
    `${maybe`, terutama ${hours}`}${maybe`, sekitar ${amount}`}.`,
  noFall: ({ what, when, chance }) =>
    chance
      ? `${when} kecil kemungkinan turun ${FALLS[what]} (${chance}).`
      : `${when} diperkirakan tidak turun ${FALLS[what]}.`,
  fallDays: ({ what, when, likely, possible }) => {
    const days = [maybe`kemungkinan besar turun ${likely}`, maybe`berpotensi turun ${possible}`];
    return `${when}, ${FALLS[what]} ${days.filter(Boolean).join(', serta ')}.`;
  },
  fallNow: ({ what, isFalling }) => `Saat ini ${isFalling ? 'sedang' : 'tidak'} turun ${FALLS[what]}.`,
  amount: ({ what, when, amount }) => `Curah ${FALLS[what]} ${when} diperkirakan sekitar ${amount}.`,
  rainStrength: ({ strength }) => STRENGTHS[strength],
  starts: ({ what, isLikely, when, stops }) =>
    `${FALLS[what]} ${isLikely ? 'diperkirakan' : 'mungkin'} mulai turun ${when}${maybe` dan reda ${stops}`}.`,
  stops: ({ what, when, starts }) =>
    `${FALLS[what]} diperkirakan reda ${when}${maybe`, setelah mulai turun ${starts}`}.`,
  continues: ({ what, when }) => `${FALLS[what]} diperkirakan belum reda ${when}.`,
  event: ({ what, when, mainly }) => `${when} diperkirakan ada ${EVENTS[what]}${maybe`, terutama ${mainly}`}.`,
  noEvent: ({ what, when }) => `${when} diperkirakan tidak ada ${EVENTS[what]}.`,
  sky: ({ when, sky, cover, hours }) =>
    `${when} ${lower(sky)}${maybe`, dengan tutupan awan ${cover}`}${maybe`, paling cerah ${hours}`}.`,
  sunHours: ({ when, length }) => `${when} matahari diperkirakan bersinar sekitar ${length}.`,
  clears: ({ isClearing, when }) => `Langit diperkirakan ${isClearing ? 'mulai' : 'belum'} cerah ${when}.`,
  daysThatAre: ({ kind, isFound, when }) =>
    isFound ? `${when} diperkirakan ${KINDS_OF_DAY[kind]}.` : `Belum terlihat hari yang ${KINDS_OF_DAY[kind]} ${when}.`,
  threshold: ({ isAbove, isMet, limit, when, figure }) => {
    const [past, utmost] = isAbove ? ['melebihi', 'tinggi'] : ['turun di bawah', 'rendah'];
    return isMet
      ? `${when} angkanya diperkirakan ${past} ${limit}, hingga ${figure}.`
      : `${when} angkanya diperkirakan tidak ${past} ${limit}: paling ${utmost} ${figure}.`;
  },
  breeze: ({ breeze }) => `Anginnya ${WINDINESS[breeze]}.`,
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `${when} angin ${isPeak ? 'mencapai' : 'bertiup pada'} skala ${force} (${lower(name)}): ${speed}` +
    `${maybe` ${direction}`}${maybe`, dengan embusan hingga ${gusts}`}.`,
  windDrops: ({ when, force }) => `Angin diperkirakan mereda ke skala ${force} ${when}.`,
  gusts: ({ when, speed }) => `${when} embusan angin mencapai ${speed}.`,
  humidity: ({ when, isNow, percent, level }) =>
    `Kelembapan udara ${when} ${HUMIDITIES[level]}, ${isNow ? 'yaitu' : 'sekitar'} ${percent}.`,
  uv: ({ when, isPeak, index, band }) =>
    `Indeks UV ${when} ${isPeak ? 'mencapai' : 'berada di angka'} ${index}, tergolong ${lower(band)}.`,
  sun: ({ what, when, at }) => `${when} matahari ${what === 'sunrise' ? 'terbit' : 'terbenam'} ${at}.`,
  daylight: ({ when, length }) => `${when} siang berlangsung selama ${length}.`,
  polar: ({ when, isDay }) =>
    `${when} matahari tidak ${isDay ? 'terbenam karena sedang siang' : 'terbit karena sedang malam'} kutub.`,
  air: ({ when, band, index }) => `Kualitas udara ${when} tergolong ${lower(band)}, dengan indeks ${index}.`,
  pollen: ({ when, levels }) =>
    levels ? `Serbuk sari ${when}: ${lower(levels)}.` : `${when} hampir tidak ada serbuk sari di udara.`,
  beaufort: ({ force, name, from, to }) =>
    `Skala ${force} Beaufort disebut “${lower(name)}”: kecepatan angin ${from} ${to ? `hingga ${to}` : 'atau lebih'}.`,
  conversion: ({ from, to }) => `${from} sama dengan ${to}.`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${kind} dari ${issuer}, ${starts ? `berlaku mulai ${starts}` : 'sedang berlaku'}${maybe` hingga ${ends}`}.`,
  noWarnings: ({ when }) => `Sejauh ini tidak ada peringatan resmi yang berlaku ${when}.`,
  hazard: ({ when, hazards }) => `Waspadai potensi ${lower(hazards)} ${when} (bukan peringatan resmi).`,
};
