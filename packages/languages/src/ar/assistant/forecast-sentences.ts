import type { Breeze, Feel, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

export const FALLS = { rain: 'أمطار', snow: 'ثلوج' };
const FALLING = { rain: 'هطول الأمطار', snow: 'تساقط الثلوج' };
const SOME_FALLING = { rain: 'هطول أمطار', snow: 'تساقط ثلوج' };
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
  storm: 'حدوث عواصف',
  thunder: 'حدوث عواصف رعدية',
  gale: 'هبوب رياح عاتية',
  fog: 'تشكّل الضباب',
  frost: 'تشكّل الصقيع',
  heat: 'حدوث موجة حر',
  ice: 'تشكّل الجليد',
};

const KINDS_OF_DAY = { sunny: 'مشمس', dry: 'جاف', warm: 'دافئ', calm: 'هادئ الرياح' };
const RAIN_STRENGTHS = { light: 'خفيفة', moderate: 'متوسطة', heavy: 'غزيرة' };
const BREEZES: Record<Breeze, string> = {
  calm: 'شبه ساكنة',
  light: 'خفيفة',
  moderate: 'معتدلة',
  strong: 'قوية',
  gale: 'عاتية',
};
const withWind = (breeze?: Breeze, force?: string) => maybe`، مع رياح ${breeze && BREEZES[breeze]} (${force} بوفورت)`;

export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `الطقس الآن: ${sky}، والحرارة ${temperature}${maybe` والمحسوسة ${feelsLike}`}${withWind(breeze, force)}.`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    sky
      ? `الطقس ${when}: ${sky}${isDry ? ' بلا أمطار' : ''}، والحرارة ${temperature}${withWind(breeze, force)}.`
      : `الحرارة ${when} ${temperature}${withWind(breeze, force)}.`,
  days: ({ when, highs, low }) => `${when} تكون العظمى ${highs}، وتنخفض الصغرى إلى ${low}.`,
  temperature: ({ when, feel, temperature, feelsLike }) =>
    `الجو ${when} ${FEELS[feel]}، والحرارة ${temperature}${maybe`، والمحسوسة ${feelsLike}`}.`,
  high: ({ when, temperature }) => `الحرارة العظمى ${when} ${temperature}.`,
  highLow: ({ when, high, low }) => `العظمى ${when} ${high} والصغرى ${low}.`,
  low: ({ when, temperature }) => `الحرارة الصغرى ${when} ${temperature}.`,
  feelsLike: ({ when, feelsLike, temperature }) => `الحرارة المحسوسة ${when} ${feelsLike}، والفعلية ${temperature}.`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${isLikely ? 'من المرجح' : 'من المحتمل'} ${SOME_FALLING[what]} ${when}${maybe` (${chance})`}` +
    `${maybe`، خاصةً ${hours}`}${maybe`، بكمية تقارب ${amount}`}.`,
  noFall: ({ what, when, chance }) => `لا يُتوقع ${SOME_FALLING[what]} ${when}${maybe` (الاحتمال ${chance})`}.`,
  fallDays: ({ what, when, likely, possible }) =>
    `${when}، ${FALLING[what]} ${[maybe`مرجح ${likely}`, maybe`محتمل ${possible}`].filter(Boolean).join('، و')}.`,
  fallNow: ({ what, isFalling }) => `${isFalling ? '' : 'لا '}${what === 'rain' ? 'يهطل المطر' : 'يتساقط الثلج'} الآن.`,
  amount: ({ what, when, amount }) => `يُتوقع نحو ${amount} من ال${FALLS[what]} ${when}.`,
  rainStrength: ({ strength }) => `الأمطار ${RAIN_STRENGTHS[strength]}.`,
  starts: ({ what, isLikely, when, stops }) =>
    `${isLikely ? 'يُتوقع أن' : 'قد'} يبدأ ${FALLING[what]} ${when}${maybe` ويتوقف ${stops}`}.`,
  stops: ({ what, when, starts }) => `يُتوقع أن يتوقف ${FALLING[what]} ${when}${maybe`، بعد أن يبدأ ${starts}`}.`,
  continues: ({ what, when }) => `يُتوقع أن يستمر ${FALLING[what]} ${when}.`,
  event: ({ what, when, mainly }) => `يُتوقع ${EVENTS[what]} ${when}${maybe`، خاصةً ${mainly}`}.`,
  noEvent: ({ what, when }) => `لا يُتوقع ${EVENTS[what]} ${when}.`,
  sky: ({ when, sky, cover, hours }) =>
    `الطقس ${when}: ${sky}${maybe`، ونسبة الغيوم ${cover}`}${maybe`، وأصفى الأوقات ${hours}`}.`,
  sunHours: ({ when, length }) => `تسطع الشمس ${when} نحو ${length}.`,
  clears: ({ isClearing, when }) => `${isClearing ? '' : 'لا '}يُتوقع أن تصفو السماء ${when}.`,
  daysThatAre: ({ kind, isFound, when }) => `${isFound ? 'يُتوقع طقس' : 'لا يُتوقع يوم'} ${KINDS_OF_DAY[kind]} ${when}.`,
  threshold: ({ isAbove, isMet, limit, when, figure }) => {
    const [passing, utmost] = isAbove ? ['تجاوز', 'الأقصى'] : ['الانخفاض دون', 'الأدنى'];
    return `${isMet ? '' : 'لا '}يُتوقع ${passing} ${limit} ${when}، والحد ${utmost} ${figure}.`;
  },
  breeze: ({ breeze }) => `الرياح ${BREEZES[breeze]}.`,
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `تهب الرياح ${when}${maybe` ${direction}`} بسرعة ${isPeak ? 'تصل إلى ' : ''}${speed} ` +
    `(${force} بوفورت، ${name})${maybe`، مع هبّات تبلغ ${gusts}`}.`,
  windDrops: ({ when, force }) => `يُتوقع أن تهدأ الرياح إلى ${force} بوفورت ${when}.`,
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
  conversion: ({ from, to }) => `${from} تعادل ${to}.`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${kind} صادر عن ${issuer}، ${starts ? `يبدأ ${starts}` : 'وهو سارٍ الآن'}${maybe` وينتهي ${ends}`}.`,
  noWarnings: ({ when }) => `لا توجد حتى اللحظة تحذيرات رسمية ${when}.`,
  hazard: ({ when, hazards }) => `تشير التوقعات إلى ${hazards} ${when} (ليس تحذيرًا رسميًا).`,
};
