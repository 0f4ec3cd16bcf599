import type { Breeze, Feel, KindOfDay, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { lower } from '../grammar';

export const FALL = { rain: 'yağmur', snow: 'kar' };

const EVENTS: Record<WeatherEvent, string> = {
  storm: 'fırtınalı hava',
  thunder: 'gök gürültülü sağanak',
  gale: 'fırtına',
  fog: 'sis',
  frost: 'don',
  ice: 'buzlanma',
  heat: 'aşırı sıcak',
};

const FEELS: Record<Feel, string> = {
  freezing: 'çok soğuk',
  cold: 'soğuk',
  cool: 'serin',
  mild: 'ılık',
  warm: 'hafif sıcak',
  hot: 'sıcak',
};

const DAYS: Record<KindOfDay, string> = { sunny: 'güneşli', dry: 'yağışsız', warm: 'sıcak', calm: 'sakin' };
const HUMIDITY = { low: 'düşük', moderate: 'orta düzeyde', high: 'yüksek' };

const BREEZES: Record<Breeze, string> = {
  calm: 'yok denecek kadar az',
  light: 'hafif',
  moderate: 'orta kuvvette',
  strong: 'kuvvetli',
  gale: 'fırtına şiddetinde',
};
const WINDINESS: Record<Breeze, string> = {
  calm: 'Hava durgun.',
  light: 'Hava hafif esintili.',
  moderate: 'Hava epey esintili.',
  strong: 'Hava çok rüzgârlı.',
  gale: 'Hava fırtınalı.',
};

const RAIN_STRENGTHS = { light: 'hafif', moderate: 'orta şiddette', heavy: 'kuvvetli' };

const withWind = (breeze?: Breeze, force?: string) => maybe`, rüzgâr ${breeze && BREEZES[breeze]} (${force} bofor)`;
const willBe = (isNow: boolean) => (isNow ? '' : ' olacak');

/** A suffix depends on how a figure or name is pronounced, so no sentence puts one on either. */
export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `Şu anda hava ${lower(sky)}, sıcaklık ${temperature}${maybe`, hissedilen ${feelsLike}`}${withWind(breeze, force)}.`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    `${when} ${maybe`hava ${sky && lower(sky)}${isDry ? ' ve yağışsız' : ''}, `}` +
    `sıcaklık ${temperature}${withWind(breeze, force)}.`,
  days: ({ when, highs, low }) => `${when} gündüz sıcaklıkları ${highs}, en düşük sıcaklık ise ${low} olacak.`,
  temperature: ({ when, isNow, feel, temperature, feelsLike }) =>
    `${when} hava ${FEELS[feel]}${willBe(isNow)}: ${temperature}${maybe`, hissedilen ${feelsLike}`}.`,
  high: ({ when, temperature }) => `${when} en yüksek sıcaklık ${temperature}.`,
  highLow: ({ when, high, low }) => `${when} en yüksek sıcaklık ${high}, en düşük ${low}.`,
  low: ({ when, temperature }) => `${when} en düşük sıcaklık ${temperature}.`,
  feelsLike: ({ when, isNow, feelsLike, temperature }) =>
    `${when} hissedilen sıcaklık ${feelsLike}, hava sıcaklığı ise ${temperature}${willBe(isNow)}.`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${when} ${FALL[what]} ${isLikely ? 'bekleniyor' : 'yağabilir'}${maybe` (olasılık ${chance})`}` +
    `${maybe`, özellikle ${hours}`}${maybe`, yaklaşık ${amount}`}.`,
  noFall: ({ what, when, chance }) =>
    `${when} ${FALL[what]} ${chance ? `olasılığı düşük (${chance})` : 'beklenmiyor'}.`,
  fallDays: ({ what, when, likely, possible }) =>
    `${when}, ${maybe`${likely} ${FALL[what]} bekleniyor`}${likely && possible ? '; ' : ''}` +
    `${maybe`${possible} ${FALL[what]} yağabilir`}.`,
  fallNow: ({ what, isFalling }) => `Şu anda ${FALL[what]} ${isFalling ? 'yağıyor' : 'yağmıyor'}.`,
  amount: ({ what, when, amount }) => `${when} yaklaşık ${amount} ${what === 'rain' ? 'yağış' : 'kar'} öngörülüyor.`,
  rainStrength: ({ strength }) => `Yağış ${RAIN_STRENGTHS[strength]} görünüyor.`,
  starts: ({ what, isLikely, when, stops }) =>
    stops
      ? `${FALL[what]} ${when} başlayıp ${stops} ${isLikely ? 'dinecek gibi görünüyor' : 'dinebilir'}.`
      : `${FALL[what]} ${when} ${isLikely ? 'başlayacak gibi görünüyor' : 'başlayabilir'}.`,
  stops: ({ what, when, starts }) => `${FALL[what]} ${when} dinecek gibi görünüyor${maybe` (${starts} başlıyor)`}.`,
  continues: ({ what, when }) => `${FALL[what]} ${when} dinecek gibi görünmüyor.`,
  event: ({ what, when, mainly }) =>
    `${when} ${maybe`özellikle ${mainly} `}${EVENTS[what]} ` +
    `${what === 'ice' || what === 'thunder' ? 'görülebilir' : 'bekleniyor'}.`,
  noEvent: ({ what, when }) => `${when} ${EVENTS[what]} beklenmiyor.`,
  sky: ({ when, sky, cover, hours }) =>
    `${when} hava ${lower(sky)}${maybe`, bulut oranı ${cover}`}${maybe`; en açık zaman ${hours}`}.`,
  sunHours: ({ when, length }) => `${when} güneşlenme süresi yaklaşık ${length}.`,
  clears: ({ isClearing, when }) => `Havanın ${when} açması ${isClearing ? 'bekleniyor' : 'beklenmiyor'}.`,
  daysThatAre: ({ kind, isFound, when }) =>
    isFound ? `${when} havanın ${DAYS[kind]} olması bekleniyor.` : `${when} ${DAYS[kind]} bir gün görünmüyor.`,
  threshold: ({ isAbove, isMet, limit, when, figure }) => {
    const [past, utmost] = isAbove ? ['üzeri', 'yüksek'] : ['altı', 'düşük'];
    return `${when} ${limit} ${past} ${isMet ? 'bekleniyor' : 'beklenmiyor'}: en ${utmost} değer ${figure}.`;
  },
  breeze: ({ breeze }) => WINDINESS[breeze],
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `${when} rüzgâr ${maybe`${direction} `}${isPeak ? 'en çok ' : ''}${speed} hızında ` +
    `(${force} bofor, ${lower(name)})${maybe`, ani esintilerde ${gusts}`}.`,
  windDrops: ({ when, force }) => `Rüzgârın ${when} hafifleyip ${force} bofora inmesi bekleniyor.`,
  gusts: ({ when, speed }) => `${when} rüzgâr zaman zaman ${speed} hıza ulaşıyor.`,
  humidity: ({ when, isNow, percent, level }) =>
    `${when} nem ${HUMIDITY[level]}${willBe(isNow)}: ${isNow ? '' : 'yaklaşık '}${percent}.`,
  uv: ({ when, isPeak, index, band }) => `${when} UV indeksi ${isPeak ? 'en çok ' : ''}${index} (${lower(band)}).`,
  sun: ({ what, when, at }) => `${when} güneş ${at} ${what === 'sunrise' ? 'doğuyor' : 'batıyor'}.`,
  daylight: ({ when, length }) => `${when} gündüz süresi ${length}.`,
  polar: ({ when, isDay }) =>
    `${when} güneş ${isDay ? 'batmıyor: kutup gündüzü' : 'doğmuyor: kutup gecesi'} yaşanıyor.`,
  air: ({ when, band, index }) => `${when} hava kalitesi ${lower(band)} (indeks ${index}).`,
  pollen: ({ when, levels }) =>
    levels ? `${when} polen durumu: ${lower(levels)}.` : `${when} havada neredeyse hiç polen yok.`,
  beaufort: ({ force, name, from, to }) =>
    `Bofor ölçeğinde ${force}, “${lower(name)}” demektir: ${from} ${to ? `ile ${to} arası` : 've üzeri'}.`,
  conversion: ({ from, to }) => `${from}, ${to} eder.`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${kind} (${issuer}) ${starts ? `${starts} başlıyor` : 'şu anda yürürlükte'}${maybe`, ${ends} sona eriyor`}.`,
  noWarnings: ({ when }) => `Son verilere göre ${when} geçerli resmî bir uyarı yok.`,
  hazard: ({ when, hazards }) => `Tahminde ${when} ${lower(hazards)} görünüyor (resmî bir uyarı değil).`,
};
