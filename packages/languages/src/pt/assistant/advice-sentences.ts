import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: {
    yes: 'Leve guarda-chuva.',
    maybe: 'Leve guarda-chuva, por via das dúvidas.',
    no: 'Não precisa de guarda-chuva.',
  },
  raincoat: {
    yes: 'Use algo impermeável.',
    maybe: 'Leve uma capa de chuva, por via das dúvidas.',
    no: 'Não precisa de roupa de chuva.',
  },
  boots: {
    yes: 'Use bota ou um calçado impermeável.',
    maybe: 'Use um calçado que possa molhar.',
    no: 'Um calçado comum já resolve.',
  },
  coat: { yes: 'Vista um casaco quente.', maybe: 'Um casaco leve já resolve.', no: 'Não precisa de casaco.' },
  gloves: {
    yes: 'Agasalhe-se bem, com gorro e luvas.',
    maybe: 'Gorro e luvas podem ajudar.',
    no: 'Não precisa de roupa de inverno.',
  },
  shorts: {
    yes: 'Dá para usar roupa de verão.',
    maybe: 'Dá para usar roupa de verão, com um casaquinho à mão.',
    no: 'Não faz calor suficiente para roupa de verão.',
  },
  sunscreen: {
    yes: 'Passe protetor solar.',
    maybe: 'Passe protetor se for ficar muito tempo ao ar livre.',
    no: 'Não precisa de protetor solar.',
  },
  sunglasses: {
    yes: 'Leve os óculos de sol.',
    maybe: 'Óculos de sol podem ser úteis.',
    no: 'Não precisa de óculos de sol.',
  },
  watering: {
    yes: 'Regue as plantas se a terra estiver seca.',
    maybe: 'Uma rega leve deve bastar.',
    no: 'Deixe a rega por conta da chuva.',
  },
  windows: {
    yes: 'É melhor manter as janelas fechadas.',
    maybe: 'Feche as janelas se for sair.',
    no: 'Pode deixar as janelas abertas.',
  },
  windscreen: {
    yes: 'Vai ser preciso raspar o gelo do para-brisa.',
    maybe: 'O para-brisa pode congelar.',
    no: 'O para-brisa não deve congelar.',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: 'Use casaco pesado, gorro e luvas.',
  cold: 'Use um casaco quente, com blusa de frio por baixo.',
  cool: 'Use uma jaqueta ou um moletom.',
  mild: 'Manga comprida ou um casaco leve já resolvem.',
  warm: 'Uma camiseta já resolve.',
  hot: 'Use roupas leves e soltas, e leve água.',
};

const ACTIVITIES: Record<Activity, string> = {
  outdoors: 'ficar ao ar livre',
  walking: 'caminhar',
  running: 'correr',
  cycling: 'pedalar',
  motorbike: 'andar de moto',
  hiking: 'fazer trilha',
  sport: 'praticar esporte ao ar livre',
  picnic: 'um piquenique',
  barbecue: 'um churrasco',
  camping: 'acampar',
  beach: 'ir à praia',
  swimming: 'nadar ao ar livre',
  sailing: 'velejar',
  watersports: 'remar ou sair de barco',
  surfing: 'windsurfe ou kitesurfe',
  fishing: 'pescar',
  skiing: 'esquiar',
  kite: 'soltar pipa',
  drone: 'pilotar um drone',
  stargazing: 'ver as estrelas',
  driving: 'dirigir',
  gardening: 'trabalhar ao ar livre',
  painting: 'serviços que não podem pegar chuva',
  spraying: 'pulverizar',
  laundry: 'secar roupa no varal',
  carWash: 'lavar o carro',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: 'há um alerta oficial',
  thunder: 'há risco de raios',
  ice: 'pode haver gelo',
  fog: 'há neblina',
  heat: 'faz calor demais',
  cold: 'faz frio demais',
  calm: 'há muito pouco vento',
  cloud: 'há nuvens demais',
  dark: 'vai estar escuro',
  light: 'não vai estar escuro',
  rainAfter: 'vem chuva depois',
};

/** Each follows "tempo". */
const QUALITIES: Record<Quality, string> = {
  warm: 'mais quente',
  cold: 'mais frio',
  wet: 'mais chuvoso',
  dry: 'mais seco',
  windy: 'mais ventoso',
  calm: 'menos ventoso',
  sunny: 'mais ensolarado',
  cloudy: 'mais nublado',
  fine: 'melhor',
};

const CHANGES: Record<Quality, string> = {
  warm: 'fica mais quente',
  cold: 'faz mais frio',
  wet: 'chove mais',
  dry: 'chove menos',
  windy: 'venta mais',
  calm: 'venta menos',
  sunny: 'faz mais sol',
  cloudy: 'fica mais nublado',
  fine: 'o tempo fica melhor',
};

/** Each follows "o tempo". */
const TURNS: Partial<Record<Quality, string>> = { warm: 'esquenta', cold: 'esfria', fine: 'melhora' };

const RATINGS = { good: 'O tempo está bom', fair: 'O tempo não é o ideal', poor: 'O tempo está ruim' };

const more = ({ quality, gap }: Comparison) =>
  quality ? `${QUALITIES[quality]}${maybe` (${gap} de diferença)`}` : 'parecido';

const change = ({ quality, gap }: Comparison) =>
  quality ? `${CHANGES[quality]}${maybe` (${gap} de diferença)`}` : 'o tempo fica parecido';

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `${RATINGS[rating]} para ${ACTIVITIES[activity]}${maybe`: ${obstacle && OBSTACLES[obstacle]}`}.`,
  goodHours: ({ activity, hours }) => `Para ${ACTIVITIES[activity]}, o melhor horário é ${hours}.`,
  bestTime: ({ activity, when }) => `O melhor momento para ${ACTIVITIES[activity]} é ${when}.`,
  extreme: ({ quality, when, best, figure }) => `${when}, ${CHANGES[quality]} ${best}: ${figure}.`,
  turn: ({ quality, isFound, when }) =>
    `O tempo ${isFound ? '' : 'não '}${TURNS[quality] ?? `fica ${QUALITIES[quality]}`} ${when}.`,
  compareTimes: (sides) =>
    `${sides.when}, ${change(sides)}: ${sides.figure}, contra ${sides.otherFigure} ${sides.other}.`,
  // Both towns are subjects, since some take an article after "em": "no Porto".
  comparePlaces: (sides) =>
    sides.quality
      ? `${sides.when}, ${sides.place} tem tempo ${more(sides)}: ${sides.figure}, enquanto ${sides.other} tem ${sides.otherFigure}.`
      : `${sides.when}, há pouca diferença: ${sides.place} tem ${sides.figure} e ${sides.other}, ${sides.otherFigure}.`,
};
