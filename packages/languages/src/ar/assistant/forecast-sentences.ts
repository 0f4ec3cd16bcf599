import type { Feel, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

export const FALLS = { rain: 'أمطار', snow: 'ثلوج' };
const FALLING = { rain: 'هطول المطر', snow: 'تساقط الثلج' };
const LEVELS = { low: 'منخفضة', moderate: 'معتدلة', high: 'مرتفعة' };
const FEELS: Record<Feel, string> = {
  freezing: 'شديد البرودة',
  cold: 'بارد',
  cool: 'مائل للبرودة',
  mild: 'معتدل',
  warm: 'دافئ',
  hot: 'حار',
};
const EVENTS: Record<WeatherEvent, string> = {
  thunder: 'حدوث عواصف رعدية',
  gale: 'هبوب رياح عاتية',
  fog: 'تشكّل الضباب',
  frost: 'تشكّل الصقيع',
  ice: 'تشكّل الجليد',
};

export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike }) =>
    `الطقس الآن: ${sky}، والحرارة ${temperature}${maybe`، والمحسوسة ${feelsLike}`}.`,
  overview: ({ when, sky, temperature }) => `الطقس ${when}: ${sky}، والحرارة ${temperature}.`,
  days: ({ when, highs, low }) => `${when} تكون العظمى ${highs}، وتنخفض الصغرى إلى ${low}.`,
  temperature: ({ when, feel, temperature, feelsLike }) =>
    `الجو ${when} ${FEELS[feel]}، والحرارة ${temperature}${maybe`، والمحسوسة ${feelsLike}`}.`,
  high: ({ when, temperature }) => `الحرارة العظمى ${when} ${temperature}.`,
  low: ({ when, temperature }) => `الحرارة الصغرى ${when} ${temperature}.`,
  feelsLike: ({ when, feelsLike, temperature }) => `الحرارة المحسوسة ${when} ${feelsLike}، والفعلية ${temperature}.`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${isLikely ? 'من المرجح' : 'من المحتمل'} ${FALLING[what]} ${when}${maybe` (${chance})`}${maybe`، خاصةً ${hours}`}${maybe`، بكمية تقارب ${amount}`}.`,
  noFall: ({ what, when, chance }) => `لا يُتوقع ${FALLING[what]} ${when}${maybe` (الاحتمال ${chance})`}.`,
  fallDays: ({ what, when, likely, possible }) =>
    `${when}، ${FALLING[what]} ${[maybe`مرجح ${likely}`, maybe`محتمل ${possible}`].filter(Boolean).join('، و')}.`,
  fallNow: ({ what, isFalling }) => `${isFalling ? '' : 'لا '}${what === 'rain' ? 'يهطل المطر' : 'يتساقط الثلج'} الآن.`,
  amount: ({ what, when, amount }) => `يُتوقع نحو ${amount} من ال${FALLS[what]} ${when}.`,
  starts: ({ what, isLikely, when }) => `${isLikely ? 'يُتوقع أن' : 'قد'} يبدأ ${FALLING[what]} ${when}.`,
  stops: ({ what, when }) => `يُتوقع أن يتوقف ${FALLING[what]} ${when}.`,
  continues: ({ what, when }) => `يُتوقع أن يستمر ${FALLING[what]} ${when}.`,
  event: ({ what, when, mainly }) => `يُتوقع ${EVENTS[what]} ${when}${maybe`، خاصةً ${mainly}`}.`,
  noEvent: ({ what, when }) => `لا يُتوقع ${EVENTS[what]} ${when}.`,
  sky: ({ when, sky, cover, hours }) =>
    `الطقس ${when}: ${sky}${maybe`، ونسبة الغيوم ${cover}`}${maybe`، وأصفى الأوقات ${hours}`}.`,
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `${isPeak ? `تصل قوة الرياح ${when} إلى` : `تبلغ قوة الرياح ${when}`} ${force} بوفورت (${name})، بسرعة ${speed}${maybe` ${direction}`}${maybe`، مع هبّات تبلغ ${gusts}`}.`,
  windDrops: ({ when, force }) => `يُتوقع أن تهدأ الرياح إلى القوة ${force} ${when}.`,
  gusts: ({ when, speed }) => `تصل هبّات الرياح ${when} إلى ${speed}.`,
  humidity: ({ when, isNow, percent, level }) =>
    `الرطوبة ${when} ${LEVELS[level]}، وتبلغ ${isNow ? '' : 'نحو '}${percent}.`,
  uv: ({ when, isPeak, index, band }) =>
    `مؤشر الأشعة فوق البنفسجية ${when} ${band}، ${isPeak ? 'ويصل إلى' : 'ويبلغ'} ${index}.`,
  sun: ({ what, when, at }) => `${what === 'sunrise' ? 'شروق' : 'غروب'} الشمس ${when} ${at}.`,
  daylight: ({ when, length }) => `يدوم النهار ${when} ${length}.`,
  polar: ({ when, isDay }) =>
    isDay ? `لا تغرب الشمس ${when}، فهو نهار قطبي.` : `لا تشرق الشمس ${when}، فهو ليل قطبي.`,
  air: ({ when, band, index }) => `جودة الهواء ${when} ${band}، والمؤشر ${index}.`,
  pollen: ({ when, levels }) =>
    levels ? `مستوى حبوب اللقاح ${when}: ${levels}.` : `لا تكاد توجد حبوب لقاح في الهواء ${when}.`,
  beaufort: ({ force, name, from, to }) =>
    `القوة ${force} على مقياس بوفورت تعني «${name}»، بسرعة ${to ? `من ${from} إلى ${to}` : `${from} أو أكثر`}.`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${kind} صادر عن ${issuer}، ${starts ? `يبدأ ${starts}` : 'وهو سارٍ الآن'}${maybe` وينتهي ${ends}`}.`,
  noWarnings: ({ when }) => `لا توجد حتى اللحظة تحذيرات رسمية ${when}.`,
  hazard: ({ when, hazards }) => `تشير التوقعات إلى ${hazards} ${when} (ليس تحذيرًا رسميًا).`,
};
