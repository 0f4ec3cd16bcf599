import type { Breeze, Feel, KindOfDay, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { time } from './time-phrases';

/** Both are feminine, so one verb serves. */
export const FALLS = { rain: 'बारिश', snow: 'बर्फ़बारी' };

/** In the oblique case, before के आसार. */
const EVENTS: Record<WeatherEvent, string> = {
  storm: 'आंधी-तूफ़ान',
  thunder: 'गरज-चमक',
  gale: 'आंधी',
  fog: 'कोहरा छाने',
  frost: 'पाला पड़ने',
  heat: 'लू चलने',
  ice: 'बर्फ़ जमने',
};
const KINDS_OF_DAY: Record<KindOfDay, string> = {
  sunny: 'धूप खिलने',
  dry: 'मौसम शुष्क रहने',
  warm: 'मौसम गर्म रहने',
  calm: 'हवा शांत रहने',
};
const RAIN_STRENGTHS = { light: 'हल्की', moderate: 'मध्यम', heavy: 'तेज़' };

const FEELS: Record<Feel, string> = {
  freezing: 'कड़ाके की ठंड',
  cold: 'काफ़ी ठंड',
  cool: 'ठंडक',
  mild: 'हल्की-सी ठंडक',
  warm: 'हल्की गर्मी',
  hot: 'गर्मी',
};
const BREEZES: Record<Breeze, string> = {
  calm: 'लगभग शांत',
  light: 'हल्की',
  moderate: 'मध्यम',
  strong: 'तेज़',
  gale: 'तूफ़ानी',
};
const HUMIDITY = { low: 'कम', moderate: 'सामान्य', high: 'ज़्यादा' };

type Tenses = [present: string, future: string];

/** The verb that a condition takes, by its last word. All the others are kinds of rain and snow. */
const SKY_VERBS: Record<string, Tenses> = {
  धूप: ['है', 'रहेगी'],
  साफ़: ['है', 'रहेगा'],
  बादल: ['छाए हैं', 'छाए रहेंगे'],
  कोहरा: ['छाया है', 'छाया रहेगा'],
  बौछारें: ['पड़ रही हैं', 'पड़ सकती हैं'],
  अज्ञात: ['है', 'है'],
};
const FALL_VERBS: Tenses = ['हो रही है', 'हो सकती है'];

function skyClause(sky: string, isNow: boolean): string {
  const [present, future] = SKY_VERBS[sky.slice(sky.lastIndexOf(' ') + 1)] ?? FALL_VERBS;
  return `${sky} ${isNow ? present : future}`;
}

/** Ends a sentence about a figure of either gender. */
const isExpected = (when: string) => (when === time.now ? 'है' : 'रहने का अनुमान है');
const peaksOrIs = (isPeak: boolean, when: string) => (isPeak ? 'तक पहुँचने का अनुमान है' : isExpected(when));

export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `अभी ${skyClause(sky, true)} और तापमान ${temperature} है${maybe`, जो ${feelsLike} जैसा लग रहा है`}।` +
    maybe` हवा ${breeze && BREEZES[breeze]} है (स्तर ${force})।`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) => {
    const figures = `तापमान ${temperature} रहेगा${maybe` और हवा ${breeze && BREEZES[breeze]} रहेगी (स्तर ${force})`}।`;
    if (!sky) return `${when} ${figures}`;
    return `${when} ${skyClause(sky, when === time.now)}${isDry ? ', बारिश के आसार नहीं हैं' : ''}। ${figures}`;
  },
  days: ({ when, highs, low }) => `${when} अधिकतम तापमान ${highs} रहेगा और न्यूनतम ${low} तक जाएगा।`,
  temperature: ({ when, isNow, feel, temperature, feelsLike }) =>
    isNow
      ? `${when} ${FEELS[feel]} है, तापमान ${temperature} है${maybe`, जो ${feelsLike} जैसा लग रहा है`}।`
      : `${when} ${FEELS[feel]} रहेगी, तापमान ${temperature} होगा${maybe`, जो ${feelsLike} जैसा लगेगा`}।`,
  high: ({ when, temperature }) => `${when} अधिकतम तापमान ${temperature} ${isExpected(when)}।`,
  highLow: ({ when, high, low }) => `${when} अधिकतम तापमान ${high} और न्यूनतम ${low} ${isExpected(when)}।`,
  low: ({ when, temperature }) => `${when} न्यूनतम तापमान ${temperature} ${isExpected(when)}।`,
  feelsLike: ({ when, isNow, feelsLike, temperature }) =>
    isNow
      ? `${when} ${feelsLike} जैसा महसूस हो रहा है, असल तापमान ${temperature} है।`
      : `${when} ${feelsLike} जैसा महसूस होगा, असल तापमान ${temperature} रहेगा।`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${when} ${FALLS[what]} ${isLikely ? 'की काफ़ी संभावना है' : 'हो सकती है'}` +
    `${maybe` (${chance})`}${maybe`, खासकर ${hours}`}${maybe`, करीब ${amount}`}।`,
  noFall: ({ what, when, chance }) =>
    chance ? `${when} ${FALLS[what]} की संभावना कम है (${chance})।` : `${when} ${FALLS[what]} के आसार नहीं हैं।`,
  fallDays: ({ what, when, likely, possible }) =>
    likely
      ? `${when} ${FALLS[what]} की सबसे ज़्यादा संभावना ${likely} है।${maybe` ${possible} भी हो सकती है।`}`
      : `${when} ${possible} ${FALLS[what]} हो सकती है।`,
  fallNow: ({ what, isFalling }) => `अभी ${FALLS[what]} ${isFalling ? '' : 'नहीं '}हो रही है।`,
  amount: ({ what, when, amount }) => `${when} करीब ${amount} ${FALLS[what]} होने का अनुमान है।`,
  rainStrength: ({ strength }) => `बारिश ${RAIN_STRENGTHS[strength]} रहेगी।`,
  starts: ({ what, isLikely, when, stops }) =>
    isLikely
      ? `${FALLS[what]} ${when} शुरू होने${maybe` और ${stops} रुकने`} के आसार हैं।`
      : `${FALLS[what]} ${when} शुरू हो सकती है${maybe` और ${stops} रुक सकती है`}।`,
  stops: ({ what, when, starts }) => `${FALLS[what]} ${when} रुकने के आसार हैं।${maybe` इसके ${starts} शुरू होने का अनुमान है।`}`,
  continues: ({ what, when }) => `${when} ${FALLS[what]} रुकने के आसार नहीं हैं।`,
  event: ({ what, when, mainly }) => `${when} ${EVENTS[what]} के आसार हैं${maybe`, खासकर ${mainly}`}।`,
  noEvent: ({ what, when }) => `${when} ${EVENTS[what]} के आसार नहीं हैं।`,
  sky: ({ when, sky, cover, hours }) =>
    `${when} ${skyClause(sky, when === time.now)}${maybe` (आसमान में ${cover} बादल)`}।` +
    maybe` आसमान ${hours} सबसे साफ़ रहेगा।`,
  sunHours: ({ when, length }) => `${when} करीब ${length} धूप रहने का अनुमान है।`,
  clears: ({ isClearing, when }) => `${when} आसमान साफ़ होने के आसार ${isClearing ? '' : 'नहीं '}हैं।`,
  daysThatAre: ({ kind, isFound, when }) =>
    isFound ? `${when} ${KINDS_OF_DAY[kind]} के आसार हैं।` : `${when} किसी भी दिन ${KINDS_OF_DAY[kind]} के आसार नहीं हैं।`,
  threshold: ({ isAbove, isMet, limit, when, figure }) => {
    const [past, utmost] = isAbove ? ['ऊपर', 'अधिकतम'] : ['नीचे', 'न्यूनतम'];
    return `${when} ${limit} से ${past} जाने के आसार ${isMet ? '' : 'नहीं '}हैं, ${utmost} ${figure} का अनुमान है।`;
  },
  breeze: ({ breeze }) => `${BREEZES[breeze]} हवा का अनुमान है।`,
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) => {
    const blows = when === time.now ? 'चल रही है' : 'चलेगी';
    const wind = `हवा ${maybe`${direction} `}${speed} ${isPeak ? 'तक ' : ''}की रफ़्तार से ${blows}`;
    return `${when} ${wind}, यानी ब्यूफ़ोर्ट स्तर ${force} (${name})।${maybe` झोंके ${gusts} तक पहुँच सकते हैं।`}`;
  },
  windDrops: ({ when, force }) => `हवा ${when} धीमी होकर स्तर ${force} पर आने के आसार हैं।`,
  gusts: ({ when, speed }) => `${when} हवा के झोंके ${speed} तक पहुँच सकते हैं।`,
  humidity: ({ when, isNow, percent, level }) =>
    isNow
      ? `${when} हवा में नमी ${HUMIDITY[level]} है: ${percent}।`
      : `${when} हवा में नमी ${HUMIDITY[level]} रहेगी, करीब ${percent}।`,
  uv: ({ when, isPeak, index, band }) => `${when} यूवी इंडेक्स ${index} ${peaksOrIs(isPeak, when)}, जो ${band} है।`,
  sun: ({ what, when, at }) => `${when} ${what === 'sunrise' ? 'सूर्योदय' : 'सूर्यास्त'} ${at} है।`,
  daylight: ({ when, length }) => `${when} दिन की लंबाई ${length} है।`,
  polar: ({ when, isDay }) =>
    isDay ? `${when} सूरज नहीं डूबेगा: ध्रुवीय दिन चल रहा है।` : `${when} सूरज नहीं निकलेगा: ध्रुवीय रात चल रही है।`,
  air: ({ when, band, index }) => `${when} वायु गुणवत्ता ${band} ${isExpected(when)} (सूचकांक ${index})।`,
  pollen: ({ when, levels }) =>
    levels ? `${when} पराग कणों का स्तर: ${levels}।` : `${when} हवा में पराग कणों की मात्रा न के बराबर ${isExpected(when)}।`,
  beaufort: ({ force, name, from, to }) =>
    `ब्यूफ़ोर्ट पैमाने पर स्तर ${force} का मतलब है “${name}”: ${from} ${to ? `से ${to} तक` : 'या उससे ज़्यादा'} की रफ़्तार।`,
  conversion: ({ from, to }) => `${from} यानी ${to}।`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${issuer} की ओर से ${kind} ${starts ? `${starts} लागू होगी` : 'अभी लागू है'}${maybe` और ${ends} खत्म होगी`}।`,
  noWarnings: ({ when }) => `ताज़ा जानकारी के मुताबिक ${when} कोई आधिकारिक चेतावनी नहीं है।`,
  hazard: ({ when, hazards }) => `${when} ${hazards} की आशंका है (यह आधिकारिक चेतावनी नहीं है)।`,
};
