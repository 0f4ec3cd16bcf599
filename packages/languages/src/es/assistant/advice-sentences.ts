import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: 'Lleva paraguas.', maybe: 'Lleva paraguas, por si acaso.', no: 'No te hará falta paraguas.' },
  raincoat: {
    yes: 'Ponte algo impermeable.',
    maybe: 'Lleva algo impermeable, por si acaso.',
    no: 'No te hará falta ropa de lluvia.',
  },
  boots: {
    yes: 'Ponte botas o calzado impermeable.',
    maybe: 'Ponte un calzado que aguante algo de agua.',
    no: 'Puedes ir con calzado normal.',
  },
  coat: { yes: 'Ponte un buen abrigo.', maybe: 'Basta con una chaqueta ligera.', no: 'No te hará falta abrigo.' },
  gloves: {
    yes: 'Abrígate bien, con gorro y guantes.',
    maybe: 'Un gorro y unos guantes no sobran.',
    no: 'No hace falta ropa de invierno.',
  },
  shorts: {
    yes: 'Puedes ir con ropa de verano.',
    maybe: 'Puedes ir de verano, con algo de manga larga a mano.',
    no: 'No es tiempo de ropa de verano.',
  },
  sunscreen: {
    yes: 'Ponte protector solar.',
    maybe: 'Ponte protector si vas a estar mucho rato fuera.',
    no: 'No te hará falta protector solar.',
  },
  sunglasses: {
    yes: 'Lleva gafas de sol.',
    maybe: 'Las gafas de sol pueden venirte bien.',
    no: 'No te harán falta gafas de sol.',
  },
  watering: {
    yes: 'Riega si la tierra está seca.',
    maybe: 'Bastará con regar un poco.',
    no: 'Deja que riegue la lluvia.',
  },
  windows: {
    yes: 'Mejor ten las ventanas cerradas.',
    maybe: 'Cierra las ventanas si no vas a estar cerca.',
    no: 'Puedes dejar las ventanas abiertas.',
  },
  windscreen: {
    yes: 'Tocará rascar el parabrisas.',
    maybe: 'El parabrisas podría helarse.',
    no: 'El parabrisas no debería helarse.',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: 'Ponte abrigo de invierno, gorro y guantes.',
  cold: 'Ponte un suéter y un buen abrigo.',
  cool: 'Ponte una chaqueta o un suéter.',
  mild: 'Basta con algo ligero de manga larga.',
  warm: 'Puedes ir en manga corta.',
  hot: 'Ponte ropa ligera y holgada, y lleva agua.',
};

const ACTIVITIES: Record<Activity, string> = {
  outdoors: 'estar al aire libre',
  walking: 'pasear',
  running: 'correr',
  cycling: 'ir en bici',
  motorbike: 'ir en moto',
  hiking: 'hacer senderismo',
  sport: 'hacer deporte al aire libre',
  picnic: 'ir de pícnic',
  barbecue: 'hacer una barbacoa',
  camping: 'acampar',
  beach: 'ir a la playa',
  swimming: 'bañarse',
  sailing: 'navegar a vela',
  watersports: 'remar o salir en barca',
  surfing: 'los deportes de viento',
  fishing: 'pescar',
  skiing: 'esquiar',
  kite: 'volar una cometa',
  drone: 'volar un dron',
  stargazing: 'ver las estrellas',
  driving: 'conducir',
  gardening: 'trabajar al aire libre',
  painting: 'trabajos de exterior que tengan que secarse',
  spraying: 'fumigar',
  laundry: 'tender la ropa',
  carWash: 'lavar el coche',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: 'hay un aviso oficial',
  thunder: 'puede haber rayos',
  ice: 'puede haber hielo',
  fog: 'hay niebla',
  heat: 'hace demasiado calor',
  cold: 'hace demasiado frío',
  calm: 'hay muy poco viento',
  cloud: 'hay demasiadas nubes',
  dark: 'será de noche',
  light: 'habrá demasiada luz',
  rainAfter: 'viene lluvia después',
};

const QUALITIES: Record<Quality, string> = {
  warm: 'hace más calor',
  cold: 'hace más frío',
  wet: 'llueve más',
  dry: 'llueve menos',
  windy: 'hace más viento',
  calm: 'hace menos viento',
  sunny: 'hace más sol',
  cloudy: 'hay más nubes',
  fine: 'hace mejor tiempo',
};

const COMING: Record<Quality, string> = {
  warm: 'hará más calor',
  cold: 'hará más frío',
  wet: 'lloverá más',
  dry: 'lloverá menos',
  windy: 'hará más viento',
  calm: 'hará menos viento',
  sunny: 'hará más sol',
  cloudy: 'habrá más nubes',
  fine: 'hará mejor tiempo',
};

const TURNS = {
  ...COMING,
  warm: 'subirán las temperaturas',
  cold: 'bajarán las temperaturas',
  fine: 'mejorará el tiempo',
};

const RATINGS = { good: 'Buen tiempo', fair: 'No es el tiempo ideal', poor: 'Mal tiempo' };

const more = ({ quality, gap }: Comparison) =>
  quality ? `${QUALITIES[quality]}${maybe` (${gap} de diferencia)`}` : 'apenas hay diferencia';

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `${RATINGS[rating]} para ${ACTIVITIES[activity]}${maybe`: ${obstacle && OBSTACLES[obstacle]}`}.`,
  goodHours: ({ activity, hours }) => `Para ${ACTIVITIES[activity]}, el mejor rato es ${hours}.`,
  bestTime: ({ activity, when }) => `El mejor momento para ${ACTIVITIES[activity]} es ${when}.`,
  extreme: ({ quality, when, best, figure }) => `${when}, ${COMING[quality]} ${best}: ${figure}.`,
  turn: ({ quality, isFound, when }) => `${when} ${isFound ? '' : 'no '}${TURNS[quality]}.`,
  compareTimes: (sides) =>
    `${sides.when} ${more(sides)}: ${sides.figure}, frente a ${sides.otherFigure} ${sides.other}.`,
  comparePlaces: (sides) =>
    sides.quality
      ? `${sides.when} en ${sides.place} ${more(sides)}: ${sides.figure}, ` +
        `frente a ${sides.otherFigure} en ${sides.other}.`
      : `${sides.when} ${more(sides)}: ${sides.figure} en ${sides.place} y ${sides.otherFigure} en ${sides.other}.`,
};
