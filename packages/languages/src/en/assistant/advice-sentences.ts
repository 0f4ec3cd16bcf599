import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: 'Take an umbrella.', maybe: 'Take an umbrella, just in case.', no: 'You won’t need an umbrella.' },
  raincoat: { yes: 'Wear something waterproof.', maybe: 'Pack something waterproof.', no: 'You won’t need rain gear.' },
  boots: {
    yes: 'Wear boots or waterproof shoes.',
    maybe: 'Wear shoes that can stand getting wet.',
    no: 'Ordinary shoes will do.',
  },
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
  windows: {
    yes: 'Better keep the windows closed.',
    maybe: 'Close the windows if you won’t be near them.',
    no: 'You can leave the windows open.',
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
  motorbike: 'the motorbike',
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
  drone: 'flying a drone',
  stargazing: 'stargazing',
  driving: 'driving',
  gardening: 'working outside',
  painting: 'outdoor work that needs to dry',
  spraying: 'spraying',
  laundry: 'drying laundry outside',
  carWash: 'washing the car',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: 'there’s an official warning',
  thunder: 'there may be lightning',
  ice: 'it could be icy',
  fog: 'it’s foggy',
  heat: 'it’s too hot',
  cold: 'it’s too cold',
  calm: 'there’s too little wind',
  cloud: 'there’s too much cloud',
  dark: 'it will be dark',
  light: 'it won’t be dark',
  rainAfter: 'rain is on its way',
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

const RATINGS = { good: 'It looks good', fair: 'It’s not ideal', poor: 'It doesn’t look good' };

const more = ({ quality, gap }: Comparison) =>
  quality ? `${maybe`${gap} `}${QUALITIES[quality][0]}` : 'much the same';

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `${RATINGS[rating]} for ${ACTIVITIES[activity]}${maybe`: ${obstacle && OBSTACLES[obstacle]}`}.`,
  goodHours: ({ activity, hours }) => `For ${ACTIVITIES[activity]}, the weather is best ${hours}.`,
  bestTime: ({ activity, when }) => `The best time for ${ACTIVITIES[activity]} is ${when}.`,
  extreme: ({ quality, when, best, figure }) => `${when} it’s ${QUALITIES[quality][1]} ${best}: ${figure}.`,
  turn: ({ quality, isFound, when }) =>
    `It ${isFound ? 'turns' : 'doesn’t get much'} ${QUALITIES[quality][0]} ${when}.`,
  compareTimes: (sides) =>
    `It’s ${more(sides)} ${sides.when}: ${sides.figure}, against ${sides.otherFigure} ${sides.other}.`,
  comparePlaces: (sides) => {
    const { quality, when, place, figure, other, otherFigure } = sides;
    return quality
      ? `${place} is ${more(sides)} ${when}: ${figure}, against ${otherFigure} in ${other}.`
      : `It’s ${more(sides)} ${when}: ${figure} in ${place}, and ${otherFigure} in ${other}.`;
  },
};
