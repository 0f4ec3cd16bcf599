import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { time } from './time-phrases';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: 'छाता लेकर निकलें।', maybe: 'एहतियात के लिए छाता रख लें।', no: 'छाते की ज़रूरत नहीं पड़ेगी।' },
  raincoat: { yes: 'रेनकोट पहनकर निकलें।', maybe: 'रेनकोट साथ रख लें।', no: 'रेनकोट की ज़रूरत नहीं पड़ेगी।' },
  boots: { yes: 'वॉटरप्रूफ़ जूते पहनें।', maybe: 'ऐसे जूते पहनें जो भीगने से खराब न हों।', no: 'रोज़ वाले जूते चलेंगे।' },
  coat: { yes: 'गर्म कोट या जैकेट पहनें।', maybe: 'हल्की जैकेट या स्वेटर काफ़ी है।', no: 'जैकेट या स्वेटर की ज़रूरत नहीं पड़ेगी।' },
  gloves: {
    yes: 'टोपी और दस्ताने पहनकर निकलें।',
    maybe: 'टोपी और दस्ताने काम आ सकते हैं।',
    no: 'ऊनी टोपी या दस्तानों की ज़रूरत नहीं है।',
  },
  shorts: {
    yes: 'गर्मियों के कपड़े आराम से पहन सकते हैं।',
    maybe: 'हल्के कपड़े चलेंगे, पर ऊपर पहनने को कुछ रख लें।',
    no: 'हल्के कपड़े काफ़ी नहीं होंगे, पूरी बाँह के पहनें।',
  },
  sunscreen: {
    yes: 'सनस्क्रीन लगाकर निकलें।',
    maybe: 'देर तक बाहर रहना हो तो सनस्क्रीन लगा लें।',
    no: 'सनस्क्रीन की ज़रूरत नहीं पड़ेगी।',
  },
  sunglasses: { yes: 'धूप का चश्मा लेकर निकलें।', maybe: 'धूप का चश्मा काम आ सकता है।', no: 'धूप के चश्मे की ज़रूरत नहीं पड़ेगी।' },
  watering: {
    yes: 'मिट्टी सूखी हो तो पौधों को पानी दे दें।',
    maybe: 'थोड़ा-सा पानी देना काफ़ी है।',
    no: 'पानी देने की ज़रूरत नहीं, बारिश के आसार हैं।',
  },
  windows: { yes: 'खिड़कियाँ बंद रखना बेहतर है।', maybe: 'कहीं जाना हो तो खिड़कियाँ बंद कर दें।', no: 'खिड़कियाँ खुली रख सकते हैं।' },
  windscreen: {
    yes: 'गाड़ी के शीशे से बर्फ़ खुरचनी पड़ेगी।',
    maybe: 'गाड़ी के शीशे पर बर्फ़ जम सकती है।',
    no: 'गाड़ी के शीशे पर बर्फ़ जमने के आसार नहीं हैं।',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: 'मोटा कोट, टोपी और दस्ताने पहनें।',
  cold: 'स्वेटर के ऊपर गर्म जैकेट पहनें।',
  cool: 'जैकेट या स्वेटर पहन लें।',
  mild: 'पूरी बाँह के कपड़े या हल्की जैकेट काफ़ी है।',
  warm: 'टी-शर्ट काफ़ी है।',
  hot: 'हल्के, ढीले कपड़े पहनें और पानी साथ रखें।',
};

/** In the oblique case, before के लिए. */
const ACTIVITIES: Record<Activity, string> = {
  outdoors: 'बाहर जाने',
  walking: 'सैर',
  running: 'दौड़ने',
  cycling: 'साइकिल चलाने',
  motorbike: 'बाइक चलाने',
  hiking: 'ट्रेकिंग',
  sport: 'बाहर खेलकूद या कसरत',
  picnic: 'पिकनिक',
  barbecue: 'बारबेक्यू',
  camping: 'कैंपिंग',
  beach: 'बीच पर जाने',
  swimming: 'खुले में तैरने',
  sailing: 'सेलिंग',
  watersports: 'बोटिंग',
  surfing: 'सर्फ़िंग',
  fishing: 'मछली पकड़ने',
  skiing: 'स्कीइंग',
  kite: 'पतंग उड़ाने',
  drone: 'ड्रोन उड़ाने',
  stargazing: 'तारे देखने',
  driving: 'गाड़ी चलाने',
  gardening: 'बाहर काम करने',
  painting: 'इस काम',
  spraying: 'छिड़काव',
  laundry: 'बाहर कपड़े सुखाने',
  carWash: 'गाड़ी धोने',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: 'आधिकारिक चेतावनी जारी है',
  thunder: 'बिजली गिर सकती है',
  ice: 'बर्फ़ जमने से फिसलन हो सकती है',
  fog: 'कोहरा रहेगा',
  heat: 'गर्मी ज़्यादा रहेगी',
  cold: 'ठंड ज़्यादा रहेगी',
  calm: 'हवा बहुत कम रहेगी',
  cloud: 'बादल ज़्यादा रहेंगे',
  dark: 'अँधेरा होगा',
  rainAfter: 'आगे बारिश के आसार हैं',
  light: 'अँधेरा नहीं होगा',
};

/** A degree (ज़्यादा, सबसे ज़्यादा) goes between the subject and the state. */
const QUALITIES: Record<Quality, { subject: string; state: string; present: string; future: string }> = {
  warm: { subject: 'मौसम', state: 'गर्म', present: 'है', future: 'रहेगा' },
  cold: { subject: 'मौसम', state: 'ठंडा', present: 'है', future: 'रहेगा' },
  wet: { subject: '', state: 'बारिश', present: 'है', future: 'होगी' },
  dry: { subject: 'मौसम', state: 'शुष्क', present: 'है', future: 'रहेगा' },
  windy: { subject: 'हवा', state: 'तेज़', present: 'है', future: 'रहेगी' },
  calm: { subject: 'हवा', state: 'शांत', present: 'है', future: 'रहेगी' },
  sunny: { subject: '', state: 'धूप', present: 'है', future: 'रहेगी' },
  cloudy: { subject: '', state: 'बादल', present: 'हैं', future: 'रहेंगे' },
  fine: { subject: 'मौसम', state: 'अच्छा', present: 'है', future: 'रहेगा' },
};

/** In the oblique case, before के आसार. */
const TURNS: Record<Quality, string> = {
  warm: 'तापमान बढ़ने',
  cold: 'तापमान गिरने',
  wet: 'बारिश बढ़ने',
  dry: 'बारिश कम होने',
  windy: 'हवा तेज़ होने',
  calm: 'हवा धीमी होने',
  sunny: 'धूप खिलने',
  cloudy: 'बादल बढ़ने',
  fine: 'मौसम सुधरने',
};

const RATINGS = { good: 'अच्छा है', fair: 'कुछ खास अच्छा नहीं है', poor: 'ठीक नहीं है' };

function more({ quality, gap, when }: Comparison): string {
  const { subject, state, present, future } = QUALITIES[quality ?? 'fine'];
  const verdict = quality ? `${maybe`${gap} `}ज़्यादा ${state}` : 'लगभग एक जैसा';
  return `${subject} ${verdict} ${when === time.now ? present : future}`;
}

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `${ACTIVITIES[activity]} के लिए मौसम ${RATINGS[rating]}${maybe`: ${obstacle && OBSTACLES[obstacle]}`}।`,
  goodHours: ({ activity, hours }) => `${ACTIVITIES[activity]} के लिए सबसे सही समय ${hours} है।`,
  bestTime: ({ activity, when }) =>
    `${ACTIVITIES[activity]} के लिए सबसे अच्छा मौसम ${when} ${when === time.now ? 'है' : 'रहेगा'}।`,
  extreme: ({ quality, when, best, figure }) => {
    const { subject, state, future } = QUALITIES[quality];
    return `${when} ${best} ${subject} सबसे ज़्यादा ${state} ${future}: ${figure}।`;
  },
  turn: ({ quality, isFound, when }) => `${when} ${TURNS[quality]} के ${isFound ? 'आसार' : 'खास आसार नहीं'} हैं।`,
  compareTimes: (sides) =>
    sides.quality
      ? `${sides.when} ${more(sides)}: ${sides.figure}, जबकि ${sides.other} ${sides.otherFigure}।`
      : `${more(sides)}: ${sides.when} ${sides.figure} और ${sides.other} ${sides.otherFigure}।`,
  comparePlaces: (sides) =>
    sides.quality
      ? `${sides.when} ${sides.place} में ${more(sides)}: ${sides.figure}, जबकि ${sides.other} में ${sides.otherFigure}।`
      : `${sides.when} दोनों जगह ${more(sides)}: ` +
        `${sides.place} में ${sides.figure} और ${sides.other} में ${sides.otherFigure}।`,
};
