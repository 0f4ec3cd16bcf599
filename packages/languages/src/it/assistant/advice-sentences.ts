import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { atTown } from '../grammar';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: 'Prendi l’ombrello.', maybe: 'Prendi l’ombrello, per sicurezza.', no: 'L’ombrello non ti servirà.' },
  raincoat: {
    yes: 'Metti qualcosa di impermeabile.',
    maybe: 'Porta un impermeabile, per sicurezza.',
    no: 'Non ti servirà niente per la pioggia.',
  },
  boots: {
    yes: 'Metti stivali o scarpe impermeabili.',
    maybe: 'Metti scarpe che reggano un po’ d’acqua.',
    no: 'Vanno bene le scarpe di tutti i giorni.',
  },
  coat: {
    yes: 'Metti un cappotto caldo.',
    maybe: 'Basta una giacca leggera o un maglione.',
    no: 'La giacca non ti servirà.',
  },
  gloves: {
    yes: 'Copriti bene, con berretto e guanti.',
    maybe: 'Berretto e guanti possono far comodo.',
    no: 'Non serve l’abbigliamento invernale.',
  },
  shorts: {
    yes: 'Fa abbastanza caldo per i vestiti estivi.',
    maybe: 'Vanno bene i vestiti estivi, con una felpa a portata di mano.',
    no: 'Fa troppo fresco per i vestiti estivi.',
  },
  sunscreen: {
    yes: 'Metti la crema solare.',
    maybe: 'Metti la crema solare se stai fuori a lungo.',
    no: 'La crema solare non ti servirà.',
  },
  sunglasses: {
    yes: 'Prendi gli occhiali da sole.',
    maybe: 'Gli occhiali da sole possono far comodo.',
    no: 'Gli occhiali da sole non ti serviranno.',
  },
  watering: {
    yes: 'Annaffia se la terra è asciutta.',
    maybe: 'Basterà annaffiare un po’.',
    no: 'Ad annaffiare ci pensa la pioggia.',
  },
  windows: {
    yes: 'Meglio tenere le finestre chiuse.',
    maybe: 'Chiudi le finestre se ti allontani.',
    no: 'Puoi lasciare le finestre aperte.',
  },
  windscreen: {
    yes: 'Ci sarà da raschiare il parabrezza.',
    maybe: 'Il parabrezza potrebbe ghiacciare.',
    no: 'Il parabrezza non dovrebbe ghiacciare.',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: 'Metti giaccone invernale, berretto e guanti.',
  cold: 'Metti un maglione e un cappotto caldo.',
  cool: 'Metti una giacca o un maglione.',
  mild: 'Bastano le maniche lunghe o una felpa leggera.',
  warm: 'Basta una maglietta.',
  hot: 'Metti vestiti leggeri e comodi, e porta dell’acqua.',
};

const ACTIVITIES: Record<Activity, string> = {
  outdoors: 'stare all’aperto',
  walking: 'una passeggiata',
  running: 'correre',
  cycling: 'andare in bici',
  motorbike: 'andare in moto',
  hiking: 'un’escursione',
  sport: 'fare sport all’aperto',
  picnic: 'un picnic',
  barbecue: 'una grigliata',
  camping: 'il campeggio',
  beach: 'andare in spiaggia',
  swimming: 'fare il bagno',
  sailing: 'uscire in barca a vela',
  watersports: 'uscire in barca o in canoa',
  surfing: 'windsurf e kitesurf',
  fishing: 'pescare',
  skiing: 'sciare',
  kite: 'far volare un aquilone',
  drone: 'far volare un drone',
  stargazing: 'guardare le stelle',
  driving: 'guidare',
  gardening: 'lavorare all’aperto',
  painting: 'i lavori all’aperto che devono asciugare',
  spraying: 'fare i trattamenti',
  laundry: 'stendere il bucato',
  carWash: 'lavare l’auto',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: 'c’è un’allerta ufficiale',
  thunder: 'c’è rischio di fulmini',
  ice: 'potrebbe esserci ghiaccio',
  fog: 'c’è nebbia',
  heat: 'fa troppo caldo',
  cold: 'fa troppo freddo',
  calm: 'c’è troppo poco vento',
  cloud: 'ci sono troppe nuvole',
  dark: 'sarà buio',
  light: 'non sarà buio',
  rainAfter: 'è in arrivo la pioggia',
};

const QUALITIES: Record<Quality, string> = {
  warm: 'fa più caldo',
  cold: 'fa più freddo',
  wet: 'piove di più',
  dry: 'piove di meno',
  windy: 'c’è più vento',
  calm: 'c’è meno vento',
  sunny: 'c’è più sole',
  cloudy: 'ci sono più nuvole',
  fine: 'il tempo è migliore',
};

const TURNS: Record<Quality, [what: string, change: string]> = {
  warm: ['le temperature', 'saliranno'],
  cold: ['le temperature', 'caleranno'],
  wet: ['le piogge', 'aumenteranno'],
  dry: ['le piogge', 'diminuiranno'],
  windy: ['il vento', 'rinforzerà'],
  calm: ['il vento', 'calerà'],
  sunny: ['le schiarite', 'aumenteranno'],
  cloudy: ['le nuvole', 'aumenteranno'],
  fine: ['il tempo', 'migliorerà'],
};

const RATINGS = { good: 'Il tempo è buono', fair: 'Il tempo non è l’ideale', poor: 'Non è il tempo adatto' };

/** `first` and `second` are the two times or places, as adverbials. */
function compared({ quality, gap, figure, otherFigure }: Comparison, first: string, second: string): string {
  if (!quality) return `c’è poca differenza: ${figure} ${first} e ${otherFigure} ${second}.`;
  return `${first} ${QUALITIES[quality]}${maybe` (${gap} di differenza)`}: ${figure}, contro ${otherFigure} ${second}.`;
}

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `${RATINGS[rating]} per ${ACTIVITIES[activity]}${maybe`: ${obstacle && OBSTACLES[obstacle]}`}.`,
  goodHours: ({ activity, hours }) => `Per ${ACTIVITIES[activity]}, le ore migliori sono ${hours}.`,
  bestTime: ({ activity, when }) => `Il momento migliore per ${ACTIVITIES[activity]} è ${when}.`,
  extreme: ({ quality, when, best, figure }) => `${when} ${QUALITIES[quality]} ${best}: ${figure}.`,
  turn: ({ quality, isFound, when }) => {
    const [what, change] = TURNS[quality];
    return `${what} ${isFound ? '' : 'non '}${change} ${when}.`;
  },
  compareTimes: (sides) => compared(sides, sides.when, sides.other),
  comparePlaces: (sides) => `${sides.when} ${compared(sides, atTown(sides.place), atTown(sides.other))}`,
};
