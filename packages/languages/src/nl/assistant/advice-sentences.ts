import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { clause } from '../grammar';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: {
    yes: 'Neem een paraplu mee.',
    maybe: 'Neem voor de zekerheid een paraplu mee.',
    no: 'Je hebt geen paraplu nodig.',
  },
  raincoat: { yes: 'Trek regenkleding aan.', maybe: 'Neem een regenjas mee.', no: 'Je hebt geen regenkleding nodig.' },
  boots: {
    yes: 'Trek laarzen of waterdichte schoenen aan.',
    maybe: 'Kies schoenen die tegen een bui kunnen.',
    no: 'Met gewone schoenen houd je droge voeten.',
  },
  coat: {
    yes: 'Trek een warme jas aan.',
    maybe: 'Een dunne jas of een trui is genoeg.',
    no: 'Je hebt geen jas nodig.',
  },
  gloves: {
    yes: 'Denk aan je muts en handschoenen.',
    maybe: 'Een muts en handschoenen kunnen geen kwaad.',
    no: 'Je hebt geen winterkleding nodig.',
  },
  shorts: {
    yes: 'Het is warm genoeg voor zomerkleding.',
    maybe: 'Zomerkleding kan, maar neem een vest mee.',
    no: 'Het is te fris voor zomerkleding.',
  },
  sunscreen: {
    yes: 'Smeer je in met zonnebrand.',
    maybe: 'Smeer je in als je lang buiten bent.',
    no: 'Je hoeft je niet in te smeren.',
  },
  sunglasses: {
    yes: 'Neem je zonnebril mee.',
    maybe: 'Een zonnebril kan van pas komen.',
    no: 'Je hebt geen zonnebril nodig.',
  },
  watering: {
    yes: 'Geef de planten water als de grond droog is.',
    maybe: 'Een beetje water geven is genoeg.',
    no: 'Laat het sproeien maar aan de regen over.',
  },
  windows: {
    yes: 'Houd de ramen liever dicht.',
    maybe: 'Doe de ramen dicht als je weggaat.',
    no: 'De ramen kunnen openblijven.',
  },
  windscreen: {
    yes: 'Reken erop dat je moet krabben.',
    maybe: 'De autoruiten kunnen bevriezen.',
    no: 'Je hoeft waarschijnlijk niet te krabben.',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: 'Draag een winterjas, een muts en handschoenen.',
  cold: 'Trek een trui en een warme jas aan.',
  cool: 'Trek een jas of een trui aan.',
  mild: 'Met lange mouwen of een vestje zit je goed.',
  warm: 'Een T-shirt is genoeg.',
  hot: 'Trek iets luchtigs aan en neem water mee.',
};

const PURPOSES: Record<Activity, string> = {
  outdoors: 'om buiten te zijn',
  walking: 'voor een wandeling',
  running: 'om hard te lopen',
  cycling: 'om te fietsen',
  motorbike: 'voor een motorrit',
  hiking: 'voor een wandeltocht',
  sport: 'om buiten te sporten',
  picnic: 'voor een picknick',
  barbecue: 'om te barbecueën',
  camping: 'om te kamperen',
  beach: 'voor het strand',
  swimming: 'om buiten te zwemmen',
  sailing: 'om te zeilen',
  watersports: 'om het water op te gaan',
  surfing: 'om te surfen of te kiten',
  fishing: 'om te vissen',
  skiing: 'voor wintersport',
  kite: 'om te vliegeren',
  drone: 'om met een drone te vliegen',
  stargazing: 'om sterren te kijken',
  driving: 'voor een autorit',
  gardening: 'om buiten te werken',
  painting: 'voor een klus waarbij het droog moet blijven',
  spraying: 'om te spuiten',
  laundry: 'om de was buiten te drogen',
  carWash: 'om de auto te wassen',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: 'er geldt een officiële waarschuwing',
  thunder: 'het kan onweren',
  ice: 'het kan glad zijn',
  fog: 'het is mistig',
  heat: 'het is te warm',
  cold: 'het is te koud',
  calm: 'er staat te weinig wind',
  cloud: 'er is te veel bewolking',
  dark: 'het is dan donker',
  light: 'het is dan niet donker',
  rainAfter: 'er komt regen aan',
};

const QUALITIES: Record<Quality, [more: string, most: string]> = {
  warm: ['warmer', 'warmst'],
  cold: ['kouder', 'koudst'],
  wet: ['natter', 'natst'],
  dry: ['droger', 'droogst'],
  windy: ['winderiger', 'winderigst'],
  calm: ['rustiger', 'rustigst'],
  sunny: ['zonniger', 'zonnigst'],
  cloudy: ['bewolkter', 'meest bewolkt'],
  fine: ['mooier', 'mooist'],
};

const RATINGS = { good: 'prima weer', fair: 'geen ideaal weer', poor: 'geen goed weer' };

const more = ({ quality, gap }: Comparison) =>
  quality ? `${maybe`${gap} `}${QUALITIES[quality][0]}` : 'ongeveer hetzelfde';

const both = ({ figure, otherFigure }: Comparison) =>
  figure === otherFigure ? `allebei ${figure}` : `${figure} en ${otherFigure}`;

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `Het is ${RATINGS[rating]} ${PURPOSES[activity]}${maybe`: ${obstacle && OBSTACLES[obstacle]}`}.`,
  goodHours: ({ activity, hours }) => `${hours} heb je het beste weer ${PURPOSES[activity]}.`,
  bestTime: ({ activity, when }) => `De beste tijd ${PURPOSES[activity]} is ${when}.`,
  extreme: ({ quality, when, best, figure }) =>
    quality === 'windy'
      ? `${clause(when, 'waait')} ${best} het hardst: ${figure}.`
      : `${clause(when, 'is')} ${best} het ${QUALITIES[quality][1]}: ${figure}.`,
  turn: ({ quality, isFound, when }) =>
    `${clause(when, 'wordt')} ${isFound ? '' : 'niet veel '}${QUALITIES[quality][0]}.`,
  compareTimes: (sides) =>
    sides.quality
      ? `${clause(sides.when, 'is')} ${more(sides)} dan ${sides.other}: ${sides.figure}, tegenover ${sides.otherFigure}.`
      : `${clause(sides.when, 'is')} ${more(sides)} als ${sides.other}: ${both(sides)}.`,
  comparePlaces: (sides) =>
    sides.quality
      ? `In ${sides.place} is het ${sides.when} ${more(sides)}: ${sides.figure}, tegenover ${sides.otherFigure} in ${sides.other}.`
      : `In ${sides.place} en ${sides.other} is het ${sides.when} ${more(sides)}: ${both(sides)}.`,
};
