import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { clause } from '../grammar';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: {
    yes: 'Nimm einen Schirm mit.',
    maybe: 'Nimm vorsichtshalber einen Schirm mit.',
    no: 'Du brauchst keinen Schirm.',
  },
  raincoat: {
    yes: 'Zieh etwas Regenfestes an.',
    maybe: 'Pack eine Regenjacke ein.',
    no: 'Du brauchst keine Regensachen.',
  },
  boots: {
    yes: 'Zieh feste, wasserdichte Schuhe an.',
    maybe: 'Nimm lieber Schuhe, die Nässe vertragen.',
    no: 'Normale Schuhe reichen.',
  },
  coat: {
    yes: 'Zieh eine warme Jacke an.',
    maybe: 'Eine leichte Jacke oder ein Pulli reicht.',
    no: 'Du brauchst keine Jacke.',
  },
  gloves: {
    yes: 'Denk an Mütze und Handschuhe.',
    maybe: 'Mütze und Handschuhe schaden nicht.',
    no: 'Du brauchst keine Wintersachen.',
  },
  shorts: {
    yes: 'Es ist warm genug für Sommersachen.',
    maybe: 'Sommersachen gehen, aber nimm etwas zum Überziehen mit.',
    no: 'Für Sommersachen ist es nicht warm genug.',
  },
  sunscreen: {
    yes: 'Trag Sonnencreme auf.',
    maybe: 'Creme dich ein, wenn du länger draußen bist.',
    no: 'Du brauchst keine Sonnencreme.',
  },
  sunglasses: {
    yes: 'Nimm die Sonnenbrille mit.',
    maybe: 'Eine Sonnenbrille kann nicht schaden.',
    no: 'Du brauchst keine Sonnenbrille.',
  },
  watering: {
    yes: 'Gieß die Pflanzen, wenn die Erde trocken ist.',
    maybe: 'Ein wenig gießen dürfte reichen.',
    no: 'Das Gießen übernimmt der Regen.',
  },
  windows: {
    yes: 'Lass die Fenster lieber zu.',
    maybe: 'Lass die Fenster höchstens auf Kipp.',
    no: 'Die Fenster können offen bleiben.',
  },
  windscreen: {
    yes: 'Du wirst wohl die Scheiben kratzen müssen.',
    maybe: 'Die Scheiben könnten zufrieren.',
    no: 'Die Scheiben dürften frei bleiben.',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: 'Zieh Winterjacke, Mütze und Handschuhe an.',
  cold: 'Zieh einen Pulli und eine warme Jacke an.',
  cool: 'Zieh eine Jacke oder einen Pulli an.',
  mild: 'Lange Ärmel oder eine dünne Jacke reichen.',
  warm: 'Ein T-Shirt reicht.',
  hot: 'Zieh etwas Leichtes, Luftiges an und nimm Wasser mit.',
};

const PURPOSES: Record<Activity, string> = {
  outdoors: 'für Pläne im Freien',
  walking: 'für einen Spaziergang',
  running: 'zum Joggen',
  cycling: 'zum Radfahren',
  motorbike: 'zum Motorradfahren',
  hiking: 'zum Wandern',
  sport: 'für Sport im Freien',
  picnic: 'für ein Picknick',
  barbecue: 'zum Grillen',
  camping: 'zum Zelten',
  beach: 'für den Strand',
  swimming: 'zum Baden',
  sailing: 'zum Segeln',
  watersports: 'für eine Tour auf dem Wasser',
  surfing: 'zum Surfen und Kiten',
  fishing: 'zum Angeln',
  skiing: 'für Wintersport',
  kite: 'zum Drachensteigenlassen',
  drone: 'für einen Drohnenflug',
  stargazing: 'zum Sternegucken',
  driving: 'zum Autofahren',
  gardening: 'für Arbeiten im Freien',
  painting: 'für regenempfindliche Arbeiten',
  spraying: 'zum Spritzen',
  laundry: 'zum Wäschetrocknen im Freien',
  carWash: 'zum Autowaschen',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: 'Es gilt eine amtliche Warnung',
  thunder: 'Es kann gewittern',
  ice: 'Es kann glatt werden',
  fog: 'Es ist neblig',
  heat: 'Es ist zu warm',
  cold: 'Es ist zu kalt',
  calm: 'Es weht zu wenig Wind',
  cloud: 'Es ist zu bewölkt',
  dark: 'Es ist dann dunkel',
  light: 'Es ist dann zu hell',
  rainAfter: 'Es bleibt wohl nicht lange genug trocken',
};

const QUALITIES: Record<Quality, [more: string, most: string]> = {
  warm: ['wärmer', 'am wärmsten'],
  cold: ['kälter', 'am kältesten'],
  wet: ['nasser', 'am nassesten'],
  dry: ['trockener', 'am trockensten'],
  windy: ['windiger', 'am windigsten'],
  calm: ['weniger windig', 'am wenigsten windig'],
  sunny: ['sonniger', 'am sonnigsten'],
  cloudy: ['wolkiger', 'am wolkigsten'],
  fine: ['schöner', 'am schönsten'],
};

const RATINGS = { good: 'gut', fair: 'nicht ideal', poor: 'ungeeignet' };

const more = ({ quality, gap }: Comparison) => (quality ? `${maybe`${gap} `}${QUALITIES[quality][0]}` : 'ganz ähnlich');

function contrast({ quality, figure, otherFigure }: Comparison): string {
  if (figure === otherFigure) return `ebenfalls ${otherFigure}`;
  return quality ? `dagegen ${otherFigure}` : otherFigure;
}

const both = ({ figure, otherFigure }: Comparison) =>
  figure === otherFigure ? `jeweils ${figure}` : `${figure} und ${otherFigure}`;

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `${PURPOSES[activity]} ist das Wetter ${RATINGS[rating]}${maybe`: ${obstacle && OBSTACLES[obstacle]}`}.`,
  goodHours: ({ activity, hours }) => `${PURPOSES[activity]} passt das Wetter nur ${hours}.`,
  bestTime: ({ activity, when }) => `Die beste Zeit ${PURPOSES[activity]} ist ${when}.`,
  extreme: ({ quality, when, best, figure }) => `${clause(when, 'wird')} ${best} ${QUALITIES[quality][1]}: ${figure}.`,
  turn: ({ quality, isFound, when }) =>
    `${clause(when, 'wird')} ${isFound ? '' : 'nicht '}${quality === 'calm' ? 'ruhiger' : QUALITIES[quality][0]}.`,
  compareTimes: (sides) =>
    `${clause(sides.when, 'ist')} ${more(sides)}: ${sides.figure}, ${sides.other} ${contrast(sides)}.`,
  comparePlaces: (sides) =>
    sides.quality
      ? `In ${sides.place} ist es ${sides.when} ${more(sides)}: ${sides.figure}, in ${sides.other} ${contrast(sides)}.`
      : `In ${sides.place} und ${sides.other} ist es ${sides.when} ${more(sides)}: ${both(sides)}.`,
};
