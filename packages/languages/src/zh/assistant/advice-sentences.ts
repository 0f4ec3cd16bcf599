import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: '记得带伞。', maybe: '最好带把伞，以防万一。', no: '不用带伞。' },
  raincoat: { yes: '记得穿雨衣。', maybe: '最好备上雨具。', no: '用不着雨具。' },
  boots: { yes: '最好穿雨靴或防水的鞋。', maybe: '穿双不怕湿的鞋比较稳妥。', no: '穿平常的鞋就行。' },
  coat: { yes: '要穿厚外套。', maybe: '穿件薄外套或毛衣就行。', no: '不用穿外套。' },
  gloves: {
    yes: '注意保暖，戴好帽子和手套。',
    maybe: '戴上帽子和手套会舒服些。',
    no: '用不着帽子、手套这些御寒衣物。',
  },
  shorts: { yes: '可以穿夏装。', maybe: '可以穿夏装，但最好带件外套。', no: '只穿夏装还不够暖。' },
  sunscreen: { yes: '记得涂防晒。', maybe: '在户外待得久就涂点防晒。', no: '不用涂防晒。' },
  sunglasses: { yes: '记得带墨镜。', maybe: '墨镜可能用得上。', no: '不用带墨镜。' },
  watering: { yes: '土干了就该浇水。', maybe: '少浇一点水就行。', no: '不用浇水，雨水足够了。' },
  windows: { yes: '最好把窗户关上。', maybe: '窗户别开太大，没人照看时最好关上。', no: '可以开着窗户。' },
  windscreen: { yes: '挡风玻璃多半会结霜。', maybe: '挡风玻璃可能会结霜。', no: '挡风玻璃应该不会结霜。' },
};

const CLOTHES: Record<Feel, string> = {
  freezing: '建议穿羽绒服，戴好帽子和手套。',
  cold: '建议穿毛衣加厚外套。',
  cool: '建议穿夹克或毛衣。',
  mild: '穿长袖或薄外套就行。',
  warm: '穿短袖就行。',
  hot: '建议穿得轻薄宽松些，记得带水。',
};

const ACTIVITIES: Record<Activity, string> = {
  outdoors: '户外活动',
  walking: '散步',
  running: '跑步',
  cycling: '骑车',
  motorbike: '骑摩托车',
  hiking: '爬山',
  sport: '户外运动',
  picnic: '野餐',
  barbecue: '烧烤',
  camping: '露营',
  beach: '去海边',
  swimming: '户外游泳',
  sailing: '玩帆船',
  watersports: '水上活动',
  surfing: '玩帆板或冲浪',
  fishing: '钓鱼',
  skiing: '滑雪',
  kite: '放风筝',
  drone: '飞无人机',
  stargazing: '看星星',
  driving: '开车',
  gardening: '在户外干活',
  painting: '露天作业',
  spraying: '打药',
  laundry: '晾晒',
  carWash: '洗车',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: '有官方预警',
  thunder: '有雷雨',
  ice: '可能结冰',
  fog: '有雾',
  heat: '气温偏高',
  cold: '气温偏低',
  calm: '风太小',
  cloud: '云太多',
  dark: '天色太暗',
  light: '天还亮着',
  rainAfter: '之后可能有雨',
};

const QUALITIES: Record<Quality, [more: string, most: string]> = {
  warm: ['气温更高', '气温最高'],
  cold: ['更冷', '最冷'],
  wet: ['降水更多', '降水最多'],
  dry: ['降水更少', '降水最少'],
  windy: ['风更大', '风最大'],
  calm: ['风更小', '风最小'],
  sunny: ['更晴朗', '最晴朗'],
  cloudy: ['云更多', '云最多'],
  fine: ['天气更好', '天气最好'],
};

/** 会 or 不会 goes between the two. */
const TURNS: Record<Quality, [subject: string, verb: string]> = {
  warm: ['', '升温'],
  cold: ['', '降温'],
  wet: ['降水', '增多'],
  dry: ['降水', '减少'],
  windy: ['风力', '增强'],
  calm: ['风力', '减弱'],
  sunny: ['天气', '转晴'],
  cloudy: ['云量', '增多'],
  fine: ['天气', '好转'],
};

const RATINGS = { good: '很适合', fair: '不太适合', poor: '不适合' };

const more = ({ quality, gap }: Comparison, winner: string) =>
  quality ? `${winner}${QUALITIES[quality][0]}${maybe`，相差${gap}`}` : '差别不大';

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `${maybe`${obstacle && OBSTACLES[obstacle]}，`}${RATINGS[rating]}${ACTIVITIES[activity]}。`,
  goodHours: ({ activity, hours }) => `${ACTIVITIES[activity]}的话，${hours}比较合适。`,
  bestTime: ({ activity, when }) => `${when}最适合${ACTIVITIES[activity]}。`,
  extreme: ({ quality, when, best, figure }) => `${when}${QUALITIES[quality][1]}的是${best}（${figure}）。`,
  turn: ({ quality, isFound, when }) => `${when}${TURNS[quality].join(isFound ? '会' : '不会明显')}。`,
  compareTimes: (sides) =>
    `${more(sides, sides.when)}：${sides.when}${sides.figure}，${sides.other}${sides.otherFigure}。`,
  comparePlaces: (sides) =>
    `${sides.when}${more(sides, sides.place)}：${sides.place}${sides.figure}，${sides.other}${sides.otherFigure}。`,
};
