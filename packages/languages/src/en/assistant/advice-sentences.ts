import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: 'Take an umbrella.', maybe: 'Take an umbrella, just in case.', no: 'You won’t need an umbrella.' },
  raincoat: { yes: 'Wear something waterproof.', maybe: 'Pack something waterproof.', no: 'You won’t need rain gear.' },
  coat: { yes: 'Wear a warm coat.', maybe: 'A light jacket or a sweater will do.', no: 'You won’t need a coat.' },
  gloves: {
    yes: 'Wrap up, with a hat and gloves.',
    maybe: 'A hat and gloves would help.',
    no: 'No need for winter wear.',
  },
  shorts: {
    yes: 'It’s warm enough for summer clothes.',
    maybe: 'Summer clothes will do, with a layer to hand.',
    no: 'It’s too cool for summer clothes.',
  },
  sunscreen: {
    yes: 'Wear sunscreen.',
    maybe: 'Wear sunscreen if you’re out for long.',
    no: 'You won’t need sunscreen.',
  },
  sunglasses: {
    yes: 'Take your sunglasses.',
    maybe: 'Sunglasses may come in handy.',
    no: 'You won’t need sunglasses.',
  },
  watering: {
    yes: 'Water the plants if the soil is dry.',
    maybe: 'A light watering should do.',
    no: 'Leave the watering to the rain.',
  },
  windscreen: {
    yes: 'Expect to scrape the windscreen.',
    maybe: 'The windscreen could ice over.',
    no: 'The windscreen should stay clear.',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: 'Wear a winter coat, a hat and gloves.',
  cold: 'Wear a warm coat over a sweater.',
  cool: 'Wear a jacket or a sweater.',
  mild: 'Long sleeves or a light layer will do.',
  warm: 'A T-shirt will do.',
  hot: 'Wear something light and loose, and take water.',
};

const ACTIVITIES: Record<Activity, string> = {
  outdoors: 'being outdoors',
  walking: 'a walk',
  running: 'a run',
  cycling: 'a ride',
  hiking: 'hiking',
  sport: 'outdoor sport',
  picnic: 'a picnic',
  barbecue: 'a barbecue',
  camping: 'camping',
  beach: 'the beach',
  swimming: 'a swim outdoors',
  sailing: 'sailing',
  watersports: 'going out on the water',
  surfing: 'wind sports',
  fishing: 'fishing',
  skiing: 'skiing',
  kite: 'flying a kite',
  stargazing: 'stargazing',
  driving: 'driving',
  gardening: 'working outside',
  laundry: 'drying laundry outside',
  carWash: 'washing the car',
  airing: 'having the windows open',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: 'the official warning',
  thunder: 'thunderstorms',
  ice: 'the risk of ice',
  wind: 'the wind',
  wet: 'the risk of getting wet',
  fog: 'fog',
  heat: 'the heat',
  cold: 'the cold',
  calm: 'the lack of wind',
  cloud: 'the cloud',
  dark: 'the dark',
  light: 'the daylight',
};

const QUALITIES: Record<Quality, [more: string, most: string]> = {
  warm: ['warmer', 'warmest'],
  cold: ['colder', 'coldest'],
  wet: ['wetter', 'wettest'],
  dry: ['drier', 'driest'],
  windy: ['windier', 'windiest'],
  calm: ['calmer', 'calmest'],
  sunny: ['sunnier', 'sunniest'],
  cloudy: ['cloudier', 'cloudiest'],
  fine: ['nicer', 'nicest'],
};

const RATINGS = { good: 'good', fair: 'less than ideal', poor: 'poor' };

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, when, rating, obstacle }) =>
    `It looks ${RATINGS[rating]} for ${ACTIVITIES[activity]} ${when}${maybe`, because of ${obstacle && OBSTACLES[obstacle]}`}.`,
  bestTime: ({ activity, when, best }) => `The best time for ${ACTIVITIES[activity]} ${when} is ${best}.`,
  extreme: ({ quality, when, best }) => `${when}, it will be ${QUALITIES[quality][1]} ${best}.`,
  moreThen: ({ quality, when, gap }) => `It’s ${maybe`${gap} `}${QUALITIES[quality][0]} ${when}.`,
  moreThere: ({ quality, place, gap }) => `${place} is ${maybe`${gap} `}${QUALITIES[quality][0]}.`,
};
