import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { asFor, at } from '../grammar';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: '傘をお持ちください。', maybe: '折りたたみ傘があると安心です。', no: '傘はいりません。' },
  raincoat: { yes: '雨具を身に着けてお出かけください。', maybe: '雨具があると安心です。', no: '雨具はいりません。' },
  boots: { yes: '長靴や防水の靴がおすすめです。', maybe: '濡れてもよい靴だと安心です。', no: '普段の靴で大丈夫です。' },
  coat: {
    yes: '暖かいコートが必要です。',
    maybe: 'ジャケットやカーディガンなど、軽めの上着があるとよいでしょう。',
    no: '上着はいりません。',
  },
  gloves: {
    yes: '帽子と手袋でしっかり防寒してください。',
    maybe: '帽子と手袋があると安心です。',
    no: '防寒具はいりません。',
  },
  shorts: {
    yes: '半袖などの薄着で過ごせます。',
    maybe: '半袖などの薄着でも大丈夫ですが、羽織るものがあると安心です。',
    no: '薄着では寒そうです。長袖がおすすめです。',
  },
  sunscreen: {
    yes: '日焼け止めや日傘で紫外線対策をしてください。',
    maybe: '長く外にいるなら、日焼け止めや日傘があると安心です。',
    no: '日焼け止めや日傘はなくても大丈夫です。',
  },
  sunglasses: {
    yes: 'サングラスをお持ちください。',
    maybe: 'サングラスがあると便利です。',
    no: 'サングラスはいりません。',
  },
  watering: {
    yes: '土が乾いていたら水をあげてください。',
    maybe: '水やりは軽めで十分です。',
    no: '水やりは雨に任せて大丈夫です。',
  },
  windows: {
    yes: '窓は閉めておいたほうがよさそうです。',
    maybe: '寝るときや出かけるときは、窓を閉めておくと安心です。',
    no: '窓は開けたままで大丈夫です。',
  },
  windscreen: {
    yes: 'フロントガラスが凍りそうです。',
    maybe: 'フロントガラスが凍るかもしれません。',
    no: 'フロントガラスが凍る心配はなさそうです。',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: '冬のコートに、帽子と手袋も必要です。',
  cold: 'セーターに暖かいコートがおすすめです。',
  cool: '長袖に、ジャケットかセーターがおすすめです。',
  mild: '長袖か、薄手の羽織りもので十分です。',
  warm: '半袖で過ごせます。',
  hot: '風通しのよい服装で、飲み物も忘れずにお持ちください。',
};

const ACTIVITIES: Record<Activity, string> = {
  outdoors: 'お出かけ',
  walking: '散歩',
  running: 'ランニング',
  cycling: '自転車での外出',
  motorbike: 'バイクでの外出',
  hiking: '登山やハイキング',
  sport: '屋外のスポーツ',
  picnic: 'ピクニック',
  barbecue: 'バーベキュー',
  camping: 'キャンプ',
  beach: '海辺のレジャー',
  swimming: '屋外での水泳',
  sailing: 'セーリング',
  watersports: '水上のレジャー',
  surfing: 'ウインドサーフィン',
  fishing: '釣り',
  skiing: 'スキー',
  kite: '凧揚げ',
  drone: 'ドローンの飛行',
  stargazing: '星空観察',
  driving: '車の運転',
  gardening: '屋外の作業',
  painting: '塗装など乾燥が必要な作業',
  spraying: '薬剤の散布',
  laundry: '外干し',
  carWash: '洗車',
};

/** Each leads into ので. */
const OBSTACLES: Record<Obstacle, string> = {
  warning: '警報・注意報が出ている',
  thunder: '雷のおそれがある',
  ice: '凍結のおそれがある',
  fog: '霧が出る',
  heat: '気温が高い',
  cold: '気温が低い',
  calm: '風が弱い',
  cloud: '雲が多い',
  dark: '外が暗い',
  light: '空が明るい',
  rainAfter: 'あとで雨が降りそうな',
};

const QUALITIES: Record<Quality, string> = {
  warm: '気温が高い',
  cold: '気温が低い',
  wet: '雨が多い',
  dry: '雨が少ない',
  windy: '風が強い',
  calm: '風が弱い',
  sunny: '日差しが多い',
  cloudy: '雲が多い',
  fine: '天気がよい',
};

const TURNS: Record<Quality, string> = {
  warm: '暖かくなる',
  cold: '気温が下がる',
  wet: '雨が増える',
  dry: '雨が落ち着く',
  windy: '風が強まる',
  calm: '風が弱まる',
  sunny: '晴れてくる',
  cloudy: '雲が増える',
  fine: '天気がよくなる',
};

const RATINGS = { good: 'に向いた天気です', fair: 'にはあまり向きません', poor: 'はおすすめできません' };

function compared({ quality, gap, figure, other, otherFigure }: Comparison, first: string) {
  const verdict = quality
    ? `${first}のほうが${maybe`${gap}ほど`}${QUALITIES[quality]}でしょう`
    : 'ほとんど変わりません';
  return `${verdict}。${first}は${figure}、${other}は${otherFigure}です。`;
}

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `${maybe`${obstacle && OBSTACLES[obstacle]}ので、`}${ACTIVITIES[activity]}${RATINGS[rating]}。`,
  goodHours: ({ activity, hours }) => `${ACTIVITIES[activity]}なら、${hours}がねらい目です。`,
  bestTime: ({ activity, when }) => `${ACTIVITIES[activity]}なら、${when || 'そのころ'}がいちばんのおすすめです。`,
  extreme: ({ quality, when, best, figure }) =>
    `${when && `${when}のうち、`}いちばん${QUALITIES[quality]}のは${best}です（${figure}）。`,
  turn: ({ quality, isFound, when }) =>
    isFound
      ? `${at(when)}${when && 'は'}${TURNS[quality]}見込みです。`
      : `${asFor(when)}${TURNS[quality]}見込みはありません。`,
  compareTimes: (sides) => compared(sides, sides.when),
  comparePlaces: (sides) => `${asFor(sides.when)}${compared(sides, sides.place)}`,
};
