import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: 'Şemsiyenizi alın.', maybe: 'Ne olur ne olmaz, şemsiyenizi alın.', no: 'Şemsiyeye gerek yok.' },
  raincoat: {
    yes: 'Su geçirmez bir şey giymek gerekir.',
    maybe: 'Yanınıza su geçirmez bir şey alın.',
    no: 'Yağmurluğa gerek yok.',
  },
  boots: {
    yes: 'Bot ya da su geçirmez ayakkabı gerekir.',
    maybe: 'Su almayan bir ayakkabı iyi olur.',
    no: 'Normal ayakkabı yeter.',
  },
  coat: {
    yes: 'Kalın bir mont gerekir.',
    maybe: 'İnce bir ceket ya da kazak iyi olur.',
    no: 'Monta ya da cekete gerek yok.',
  },
  gloves: {
    yes: 'Sıkı giyinin, bere ve eldiven takın.',
    maybe: 'Bere ve eldiven işinize yarar.',
    no: 'Kışlıklara gerek yok.',
  },
  shorts: {
    yes: 'Hava yazlık giyinecek kadar sıcak.',
    maybe: 'Yazlık giyinebilirsiniz ama yanınıza bir hırka alın.',
    no: 'Hava yazlık giyinecek kadar sıcak değil.',
  },
  sunscreen: {
    yes: 'Güneş kremi sürün.',
    maybe: 'Dışarıda uzun kalacaksanız güneş kremi sürün.',
    no: 'Güneş kremine gerek yok.',
  },
  sunglasses: {
    yes: 'Güneş gözlüğünüzü alın.',
    maybe: 'Güneş gözlüğü işinize yarayabilir.',
    no: 'Güneş gözlüğüne gerek yok.',
  },
  watering: {
    yes: 'Toprak kuruysa bitkileri sulayın.',
    maybe: 'Hafif bir sulama yeter.',
    no: 'Sulamanıza gerek kalmayacak.',
  },
  windows: {
    yes: 'Pencereleri kapalı tutsanız iyi olur.',
    maybe: 'Pencereleri uzun süre açık bırakmayın.',
    no: 'Pencereleri açık bırakabilirsiniz.',
  },
  windscreen: {
    yes: 'Arabanın camını kazımaya hazır olun.',
    maybe: 'Arabanın camı buz tutabilir.',
    no: 'Arabanın camının buz tutması beklenmiyor.',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: 'Kışlık mont, bere ve eldiven gerekir.',
  cold: 'Kazak ve kalın bir mont gerekir.',
  cool: 'Ceket ya da kazak iyi olur.',
  mild: 'Uzun kollu bir üst ya da ince bir hırka yeter.',
  warm: 'Tişört yeter.',
  hot: 'İnce ve bol giyinin, yanınıza su alın.',
};

/** Each stands before "için". */
const ACTIVITIES: Record<Activity, string> = {
  outdoors: 'dışarı çıkmak',
  walking: 'yürüyüş',
  running: 'koşu',
  cycling: 'bisiklet',
  motorbike: 'motosiklet',
  hiking: 'doğa yürüyüşü',
  sport: 'dışarıda spor',
  picnic: 'piknik',
  barbecue: 'mangal',
  camping: 'kamp',
  beach: 'plaj',
  swimming: 'yüzmek',
  sailing: 'yelken',
  watersports: 'tekne ya da kano',
  surfing: 'rüzgâr sporları',
  fishing: 'balık tutmak',
  skiing: 'kayak',
  kite: 'uçurtma uçurmak',
  drone: 'dron uçurmak',
  stargazing: 'yıldızları izlemek',
  driving: 'araba kullanmak',
  gardening: 'dışarıda çalışmak',
  painting: 'boya, beton gibi işler',
  spraying: 'zirai ilaçlama',
  laundry: 'dışarıda çamaşır kurutmak',
  carWash: 'araba yıkamak',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: 'resmî bir uyarı var',
  thunder: 'yıldırım tehlikesi var',
  ice: 'buzlanma olabilir',
  fog: 'sis var',
  heat: 'fazla sıcak',
  cold: 'fazla soğuk',
  calm: 'rüzgâr yetersiz',
  cloud: 'fazla bulutlu',
  dark: 'karanlık olacak',
  light: 'yeterince karanlık olmayacak',
  rainAfter: 'ardından yağmur gelebilir',
};

const QUALITIES: Record<Quality, string> = {
  warm: 'sıcak',
  cold: 'soğuk',
  wet: 'yağışlı',
  dry: 'az yağışlı',
  windy: 'rüzgârlı',
  calm: 'sakin',
  sunny: 'güneşli',
  cloudy: 'bulutlu',
  fine: 'güzel',
};

const TURNS: Record<Quality, string> = {
  warm: 'havanın ısınması',
  cold: 'havanın serinlemesi',
  wet: 'yağışın artması',
  dry: 'yağışın azalması',
  windy: 'rüzgârın kuvvetlenmesi',
  calm: 'rüzgârın hafiflemesi',
  sunny: 'havanın açması',
  cloudy: 'bulutların artması',
  fine: 'havanın düzelmesi',
};

const RATINGS = { good: 'uygun görünüyor', fair: 'pek elverişli değil', poor: 'uygun değil' };

const more = ({ quality, gap }: Comparison) =>
  quality ? `${maybe`${gap} `}daha ${QUALITIES[quality]}` : 'hemen hemen aynı';

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `Hava ${ACTIVITIES[activity]} için ${RATINGS[rating]}${maybe`: ${obstacle && OBSTACLES[obstacle]}`}.`,
  goodHours: ({ activity, hours }) => `${ACTIVITIES[activity]} için en uygun zaman ${hours}.`,
  bestTime: ({ activity, when }) => `${ACTIVITIES[activity]} için en iyi zaman ${when}.`,
  extreme: ({ quality, when, best, figure }) => `${when} en ${QUALITIES[quality]} hava ${best} bekleniyor: ${figure}.`,
  turn: ({ quality, isFound, when }) => `${when} ${TURNS[quality]} ${isFound ? 'bekleniyor' : 'pek beklenmiyor'}.`,
  compareTimes: (sides) =>
    `${sides.when} hava ${more(sides)}: ${sides.figure}, ${sides.other} ise ${sides.otherFigure}.`,
  comparePlaces: (sides) =>
    sides.quality
      ? `${sides.place} ${sides.when} ${more(sides)}: ${sides.figure}, ${sides.other} ise ${sides.otherFigure}.`
      : `${sides.when} arada pek fark yok: ${sides.place} ${sides.figure}, ${sides.other} ${sides.otherFigure}.`,
};
