import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { inTown } from '../grammar';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: 'Prenez un parapluie.', maybe: 'Prenez un parapluie, au cas où.', no: 'Pas besoin de parapluie.' },
  raincoat: {
    yes: 'Prévoyez un imperméable.',
    maybe: 'Emportez un imperméable, au cas où.',
    no: 'Pas besoin de vêtements de pluie.',
  },
  boots: {
    yes: 'Mettez des bottes ou des chaussures imperméables.',
    maybe: 'Prévoyez des chaussures qui ne craignent pas l’eau.',
    no: 'Des chaussures ordinaires suffiront.',
  },
  coat: {
    yes: 'Prévoyez un manteau chaud.',
    maybe: 'Une veste légère ou un pull suffira.',
    no: 'Pas besoin de veste ni de manteau.',
  },
  gloves: {
    yes: 'Couvrez-vous bien, avec bonnet et gants.',
    maybe: 'Un bonnet et des gants ne seront pas de trop.',
    no: 'Pas besoin de gants, de bonnet ni d’écharpe.',
  },
  shorts: {
    yes: 'Il fait assez chaud pour une tenue d’été.',
    maybe: 'Une tenue d’été convient, mais gardez une petite laine sous la main.',
    no: 'Il ne fait pas assez chaud pour une tenue d’été.',
  },
  sunscreen: {
    yes: 'Mettez de la crème solaire.',
    maybe: 'Mettez de la crème solaire si vous restez longtemps dehors.',
    no: 'Pas besoin de crème solaire.',
  },
  sunglasses: {
    yes: 'Prenez vos lunettes de soleil.',
    maybe: 'Des lunettes de soleil pourraient servir.',
    no: 'Pas besoin de lunettes de soleil.',
  },
  watering: {
    yes: 'Arrosez si la terre est sèche.',
    maybe: 'Un léger arrosage devrait suffire.',
    no: 'Laissez la pluie arroser pour vous.',
  },
  windows: {
    yes: 'Mieux vaut garder les fenêtres fermées.',
    maybe: 'Mieux vaut ne laisser les fenêtres qu’entrouvertes.',
    no: 'Vous pouvez laisser les fenêtres ouvertes.',
  },
  windscreen: {
    yes: 'Il faudra gratter le pare-brise.',
    maybe: 'Le pare-brise pourrait givrer.',
    no: 'Le pare-brise ne devrait pas givrer.',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: 'Prévoyez un manteau d’hiver, un bonnet et des gants.',
  cold: 'Prévoyez un pull et un manteau chaud.',
  cool: 'Prévoyez une veste ou un pull.',
  mild: 'Des manches longues ou un gilet suffiront.',
  warm: 'Un tee-shirt suffira.',
  hot: 'Prévoyez des vêtements légers et amples, et de l’eau.',
};

const ACTIVITIES: Record<Activity, string> = {
  outdoors: 'être dehors',
  walking: 'se promener',
  running: 'courir',
  cycling: 'faire du vélo',
  motorbike: 'rouler à moto',
  hiking: 'randonner',
  sport: 'faire du sport dehors',
  picnic: 'pique-niquer',
  barbecue: 'faire un barbecue',
  camping: 'camper',
  beach: 'aller à la plage',
  swimming: 'se baigner',
  sailing: 'faire de la voile',
  watersports: 'sortir sur l’eau',
  surfing: 'la planche à voile ou le kite',
  fishing: 'pêcher',
  skiing: 'skier',
  kite: 'faire du cerf-volant',
  drone: 'faire voler un drone',
  stargazing: 'observer les étoiles',
  driving: 'prendre la route',
  gardening: 'travailler dehors',
  painting: 'des travaux qui craignent la pluie',
  spraying: 'traiter les cultures',
  laundry: 'étendre le linge dehors',
  carWash: 'laver la voiture',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: 'il y a une alerte officielle',
  thunder: 'il y a un risque de foudre',
  ice: 'il y a un risque de verglas',
  fog: 'il y a du brouillard',
  heat: 'il fait trop chaud',
  cold: 'il fait trop froid',
  calm: 'il n’y a pas assez de vent',
  cloud: 'il y a trop de nuages',
  dark: 'il fera nuit',
  light: 'il ne fera pas nuit',
  rainAfter: 'il risque de pleuvoir peu après',
};

const QUALITIES: Record<Quality, [more: string, most: string]> = {
  warm: ['il fait plus chaud', 'il fait le plus chaud'],
  cold: ['il fait plus froid', 'il fait le plus froid'],
  wet: ['il pleut davantage', 'il pleut le plus'],
  dry: ['il pleut moins', 'il fait le plus sec'],
  windy: ['il y a davantage de vent', 'il y a le plus de vent'],
  calm: ['il y a moins de vent', 'il y a le moins de vent'],
  sunny: ['il y a davantage de soleil', 'il y a le plus de soleil'],
  cloudy: ['il y a davantage de nuages', 'il y a le plus de nuages'],
  fine: ['il fait plus beau', 'il fait le plus beau'],
};

const TURNS: Record<Quality, [comes: string, none: string]> = {
  warm: ['Il fera plus chaud', 'Pas de hausse des températures'],
  cold: ['Il fera plus frais', 'Pas de baisse des températures'],
  wet: ['Il pleuvra davantage', 'Pas de temps plus pluvieux'],
  dry: ['Le temps sera plus sec', 'Pas de temps plus sec'],
  windy: ['Le vent se renforcera', 'Pas de renforcement du vent'],
  calm: ['Le vent faiblira', 'Pas de baisse du vent'],
  sunny: ['Il y aura davantage de soleil', 'Pas de temps plus ensoleillé'],
  cloudy: ['Le ciel se couvrira', 'Pas de temps plus nuageux'],
  fine: ['Le temps s’améliorera', 'Pas d’amélioration'],
};

const RATINGS = {
  good: 'Les conditions sont bonnes',
  fair: 'Ce n’est pas idéal',
  poor: 'Les conditions sont mauvaises',
};

/** `first` and `second` are the two times or places, as adverbials. */
function compared({ quality, gap, figure, otherFigure }: Comparison, first: string, second: string): string {
  if (!quality) return `il y a peu de différence\u00a0: ${figure} ${first} et ${otherFigure} ${second}.`;
  return (
    `${QUALITIES[quality][0]} ${first}\u00a0: ${figure} contre ${otherFigure} ${second}` +
    `${maybe`, soit ${gap} d’écart`}.`
  );
}

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `${RATINGS[rating]} pour ${ACTIVITIES[activity]}${maybe`\u00a0: ${obstacle && OBSTACLES[obstacle]}`}.`,
  goodHours: ({ activity, hours }) => `Pour ${ACTIVITIES[activity]}, le temps s’y prête seulement ${hours}.`,
  bestTime: ({ activity, when }) => `Le meilleur moment pour ${ACTIVITIES[activity]}, c’est ${when}.`,
  extreme: ({ quality, when, best, figure }) => `${when}, c’est ${best} qu’${QUALITIES[quality][1]}\u00a0: ${figure}.`,
  turn: ({ quality, isFound, when }) =>
    isFound ? `${TURNS[quality][0]} ${when}.` : `${TURNS[quality][1]} en vue ${when}.`,
  compareTimes: (sides) => compared(sides, sides.when, sides.other),
  comparePlaces: (sides) => `${sides.when}, ${compared(sides, inTown(sides.place), inTown(sides.other))}`,
};
