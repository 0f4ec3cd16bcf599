import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: 'Возьмите зонт.', maybe: 'Возьмите зонт на всякий случай.', no: 'Зонт не понадобится.' },
  raincoat: {
    yes: 'Понадобится что-нибудь непромокаемое.',
    maybe: 'Захватите что-нибудь непромокаемое.',
    no: 'Защита от дождя не понадобится.',
  },
  boots: {
    yes: 'Нужна непромокаемая обувь.',
    maybe: 'Лучше выбрать обувь, которая не промокнет.',
    no: 'Подойдёт обычная обувь.',
  },
  coat: {
    yes: 'Нужна тёплая куртка или пальто.',
    maybe: 'Пригодится лёгкая куртка или свитер.',
    no: 'Верхняя одежда не понадобится.',
  },
  gloves: {
    yes: 'Оденьтесь потеплее, не забудьте шапку и перчатки.',
    maybe: 'Шапка и перчатки не помешают.',
    no: 'Зимние вещи не понадобятся.',
  },
  shorts: {
    yes: 'Можно одеться по-летнему.',
    maybe: 'Можно одеться по-летнему, но захватите кофту.',
    no: 'По-летнему лучше не одеваться.',
  },
  sunscreen: {
    yes: 'Нанесите солнцезащитный крем.',
    maybe: 'Если выходите надолго, нанесите солнцезащитный крем.',
    no: 'Солнцезащитный крем не понадобится.',
  },
  sunglasses: {
    yes: 'Возьмите солнечные очки.',
    maybe: 'Солнечные очки могут пригодиться.',
    no: 'Солнечные очки не понадобятся.',
  },
  watering: {
    yes: 'Полейте растения, если земля сухая.',
    maybe: 'Хватит лёгкого полива.',
    no: 'Можно не поливать: это сделает дождь.',
  },
  windows: {
    yes: 'Окна лучше закрыть.',
    maybe: 'Не оставляйте открытые окна без присмотра.',
    no: 'Окна можно оставить открытыми.',
  },
  windscreen: {
    yes: 'Лобовое стекло, скорее всего, придётся чистить ото льда.',
    maybe: 'Лобовое стекло может обледенеть.',
    no: 'Лобовое стекло обледенеть не должно.',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: 'Нужны зимняя куртка, шапка и перчатки.',
  cold: 'Нужны свитер и тёплая куртка.',
  cool: 'Понадобится куртка или свитер.',
  mild: 'Хватит лёгкой кофты или ветровки.',
  warm: 'Можно идти в футболке.',
  hot: 'Подойдёт лёгкая свободная одежда, и не забудьте воду.',
};

/** In the genitive, to follow «для». */
const ACTIVITIES: Record<Activity, string> = {
  outdoors: 'отдыха на свежем воздухе',
  walking: 'прогулки',
  running: 'пробежки',
  cycling: 'велосипеда или самоката',
  motorbike: 'поездки на мотоцикле',
  hiking: 'похода или вылазки на природу',
  sport: 'спорта на улице',
  picnic: 'пикника',
  barbecue: 'шашлыков',
  camping: 'отдыха с палаткой',
  beach: 'пляжа',
  swimming: 'купания',
  sailing: 'выхода под парусом',
  watersports: 'прогулки по воде',
  surfing: 'виндсёрфинга и кайта',
  fishing: 'рыбалки',
  skiing: 'катания на лыжах',
  kite: 'запуска воздушного змея',
  drone: 'запуска дрона',
  stargazing: 'наблюдения за звёздами',
  driving: 'поездки на машине',
  gardening: 'работы на улице',
  painting: 'работ, которым вреден дождь,',
  spraying: 'опрыскивания',
  laundry: 'сушки белья на улице',
  carWash: 'мытья машины',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: 'действует официальное предупреждение',
  thunder: 'возможна гроза',
  ice: 'может быть скользко',
  fog: 'мешает туман',
  heat: 'слишком высокая температура',
  cold: 'слишком холодно',
  calm: 'слишком слабый ветер',
  cloud: 'слишком облачно',
  dark: 'будет темно',
  light: 'будет слишком светло',
  rainAfter: 'следом может пойти дождь',
};

const QUALITIES: Record<Quality, [more: string, most: string]> = {
  warm: ['теплее', 'теплее всего'],
  cold: ['холоднее', 'холоднее всего'],
  wet: ['больше осадков', 'больше всего осадков'],
  dry: ['суше', 'меньше всего осадков'],
  windy: ['ветер сильнее', 'самый сильный ветер'],
  calm: ['ветер слабее', 'самый слабый ветер'],
  sunny: ['больше солнца', 'больше всего солнца'],
  cloudy: ['больше облаков', 'больше всего облаков'],
  fine: ['погода лучше', 'самая хорошая погода'],
};

const TURNS: Record<Quality, [found: string, none: string]> = {
  warm: ['потеплеет', 'заметного потепления не ожидается'],
  cold: ['похолодает', 'заметного похолодания не ожидается'],
  wet: ['осадков станет больше', 'осадков больше не станет'],
  dry: ['станет суше', 'суше не станет'],
  windy: ['ветер усилится', 'ветер заметно не усилится'],
  calm: ['ветер ослабнет', 'ветер заметно не ослабнет'],
  sunny: ['солнца станет больше', 'солнца больше не станет'],
  cloudy: ['облаков станет больше', 'облаков больше не станет'],
  fine: ['погода улучшится', 'погода заметно не улучшится'],
};

const RATINGS = { good: 'хорошая', fair: 'не самая удачная', poor: 'неподходящая' };

const more = ({ quality, gap }: Comparison) =>
  quality ? `${maybe`на ${gap} `}${QUALITIES[quality][0]}` : 'примерно так же';

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `Для ${ACTIVITIES[activity]} погода ${RATINGS[rating]}${maybe`: ${obstacle && OBSTACLES[obstacle]}`}.`,
  goodHours: ({ activity, hours }) => `Для ${ACTIVITIES[activity]} лучше всего подойдёт время ${hours}.`,
  bestTime: ({ activity, when }) => `Лучшее время для ${ACTIVITIES[activity]} — ${when}.`,
  extreme: ({ quality, when, best, figure }) => `${when} ${QUALITIES[quality][1]} будет ${best}: ${figure}.`,
  turn: ({ quality, isFound, when }) => `${when} ${TURNS[quality][isFound ? 0 : 1]}.`,
  compareTimes: (sides) => `${sides.when} ${more(sides)}: ${sides.figure}, а ${sides.other} ${sides.otherFigure}.`,
  comparePlaces: (sides) =>
    sides.quality
      ? `${sides.place}: ${sides.when} там ${more(sides)}, ${sides.figure}. Для сравнения, ${sides.other}: ${sides.otherFigure}.`
      : `${sides.when} разницы почти нет: ${sides.place} — ${sides.figure}, ${sides.other} — ${sides.otherFigure}.`,
};
