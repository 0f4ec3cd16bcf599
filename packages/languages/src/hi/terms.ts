import type { Terms } from '@weather/core';
import { hi } from 'make-plural/cardinals';

const unit = (name: string) => ({ other: `# ${name}` });

function partOfDay(hour: number): string {
  if (hour < 4 || hour >= 20) return 'रात';
  if (hour < 12) return 'सुबह';
  return hour < 16 ? 'दोपहर' : 'शाम';
}

/** Half past one and half past two have words of their own. */
const HALF_PAST: Record<number, string> = { 1: 'डेढ़', 2: 'ढाई' };

function onTheDial(hour: number, minute: number): string {
  if (minute === 0) return `${hour} बजे`;
  if (minute === 30) return `${HALF_PAST[hour] ?? `साढ़े ${hour}`} बजे`;
  return `${hour} बजकर ${minute} मिनट`;
}

export const terms: Terms = {
  lang: 'hi',
  pluralOf: hi,
  decimalSeparator: '.',
  writtenUnits: {
    degrees: '#°',
    celsius: '#°C',
    fahrenheit: '#°F',
    percent: '#%',
    kmh: '# किमी/घंटा',
    mph: '# मील/घंटा',
    ms: '# मी/से',
    kn: '# नॉट',
    mm: '# मिमी',
    cm: '# सेमी',
    inch: '# इंच',
    km: '# किमी',
    mile: '# मील',
    metre: '# मीटर',
    foot: '# फ़ुट',
  },
  spokenUnits: {
    degrees: unit('डिग्री'),
    celsius: unit('डिग्री सेल्सियस'),
    fahrenheit: unit('डिग्री फ़ारेनहाइट'),
    percent: unit('प्रतिशत'),
    kmh: unit('किलोमीटर प्रति घंटा'),
    mph: unit('मील प्रति घंटा'),
    ms: unit('मीटर प्रति सेकंड'),
    kn: unit('नॉट'),
    mm: unit('मिलीमीटर'),
    cm: unit('सेंटीमीटर'),
    inch: unit('इंच'),
    km: unit('किलोमीटर'),
    mile: unit('मील'),
    metre: unit('मीटर'),
    foot: unit('फ़ुट'),
  },
  spokenBelowZero: (degrees) => `माइनस ${degrees}`,
  twelveHourTime: (time, hour) => `${partOfDay(hour)} ${time}`,
  // Hindi is spoken on the twelve-hour clock, however it is written.
  spokenTime: (hour, minute) => `${partOfDay(hour)} ${onTheDial(hour % 12 || 12, minute)}`,
  today: 'आज',
  tomorrow: 'कल',
  weekdays: ['सोमवार', 'मंगलवार', 'बुधवार', 'गुरुवार', 'शुक्रवार', 'शनिवार', 'रविवार'],
  shortWeekdays: ['सोम', 'मंगल', 'बुध', 'गुरु', 'शुक्र', 'शनि', 'रवि'],
  months: ['जनवरी', 'फ़रवरी', 'मार्च', 'अप्रैल', 'मई', 'जून', 'जुलाई', 'अगस्त', 'सितंबर', 'अक्टूबर', 'नवंबर', 'दिसंबर'],
  dayAndMonth: (day, month) => `${day} ${month}`,
  // The assistant picks a condition's verb by its last word: see SKY_VERBS.
  conditions: {
    unknown: 'मौसम अज्ञात',
    sunny: 'धूप',
    mainlySunny: 'ज़्यादातर धूप',
    clear: 'आसमान साफ़',
    mainlyClear: 'आसमान लगभग साफ़',
    partlyCloudy: 'आंशिक बादल',
    overcast: 'घने बादल',
    fog: 'कोहरा',
    drizzle: 'बूंदाबांदी',
    lightRain: 'हल्की बारिश',
    showers: 'बौछारें',
    rain: 'बारिश',
    heavyShowers: 'तेज़ बौछारें',
    heavyRain: 'भारी बारिश',
    sleet: 'बर्फ़ के साथ बारिश',
    lightSnow: 'हल्की बर्फ़बारी',
    snowShowers: 'रुक-रुककर बर्फ़बारी',
    snow: 'बर्फ़बारी',
    heavySnow: 'भारी बर्फ़बारी',
    freezingDrizzle: 'जमने वाली बूंदाबांदी',
    freezingRain: 'जमने वाली बारिश',
    thunderstorm: 'गरज के साथ बारिश',
    heavyThunderstorm: 'गरज के साथ भारी बारिश',
  },
  beaufortUnit: 'Bft',
  beaufortNames: [
    'शांत',
    'बहुत हल्की हवा',
    'हल्की हवा',
    'हल्की से मध्यम हवा',
    'मध्यम हवा',
    'थोड़ी तेज़ हवा',
    'तेज़ हवा',
    'बहुत तेज़ हवा',
    'आंधी',
    'तेज़ आंधी',
    'तूफ़ान',
    'भीषण तूफ़ान',
    'अति भीषण तूफ़ान',
  ],
  windFrom: {
    n: 'उत्तर से',
    ne: 'उत्तर-पूर्व से',
    e: 'पूर्व से',
    se: 'दक्षिण-पूर्व से',
    s: 'दक्षिण से',
    sw: 'दक्षिण-पश्चिम से',
    w: 'पश्चिम से',
    nw: 'उत्तर-पश्चिम से',
  },
  uvBands: { low: 'कम', moderate: 'मध्यम', high: 'ज़्यादा', veryHigh: 'बहुत ज़्यादा', extreme: 'अत्यधिक' },
  airBands: {
    european: ['अच्छी', 'संतोषजनक', 'मध्यम', 'खराब', 'बहुत खराब', 'गंभीर'],
    us: ['अच्छी', 'मध्यम', 'संवेदनशील लोगों के लिए हानिकारक', 'हानिकारक', 'बहुत हानिकारक', 'खतरनाक'],
  },
  pollens: { alder: 'एल्डर', birch: 'बर्च', grass: 'घास', mugwort: 'नागदौना', olive: 'जैतून', ragweed: 'रैगवीड' },
  pollenLevels: { low: 'कम', moderate: 'मध्यम', high: 'ज़्यादा', veryHigh: 'बहुत ज़्यादा' },
  hazards: { gale: 'आंधी', thunder: 'गरज-चमक', heat: 'भीषण गर्मी', frost: 'पाला' },
  warningKinds: {
    wind: 'तेज़ हवा की चेतावनी',
    rain: 'बारिश की चेतावनी',
    flood: 'बाढ़ की चेतावनी',
    thunder: 'मेघगर्जन और वज्रपात की चेतावनी',
    snow: 'बर्फ़बारी की चेतावनी',
    ice: 'बर्फ़ जमने की चेतावनी',
    heat: 'लू की चेतावनी',
    cold: 'शीतलहर की चेतावनी',
    fog: 'कोहरे की चेतावनी',
    fire: 'आग की चेतावनी',
    cyclone: 'चक्रवात की चेतावनी',
    tornado: 'बवंडर की चेतावनी',
    coast: 'तटीय चेतावनी',
    avalanche: 'हिमस्खलन की चेतावनी',
    air: 'वायु प्रदूषण की चेतावनी',
    other: 'मौसम की चेतावनी',
  },
};
