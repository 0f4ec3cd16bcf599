import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: '記得帶傘。', maybe: '帶把傘比較保險。', no: '不用帶傘。' },
  raincoat: { yes: '記得穿雨衣。', maybe: '帶著雨具比較保險。', no: '用不到雨具。' },
  boots: { yes: '最好穿雨鞋或防水的鞋子。', maybe: '穿不怕濕的鞋子比較保險。', no: '穿平常的鞋子就可以了。' },
  coat: { yes: '要穿保暖的外套。', maybe: '穿件薄外套或毛衣就夠了。', no: '不用穿外套。' },
  gloves: { yes: '注意保暖，帽子和手套都要戴。', maybe: '戴上帽子和手套會比較舒服。', no: '用不到禦寒衣物。' },
  shorts: { yes: '可以穿夏天的衣服。', maybe: '可以穿夏天的衣服，但最好帶件外套。', no: '只穿夏天的衣服還不夠暖。' },
  sunscreen: { yes: '記得擦防曬。', maybe: '在戶外待比較久的話，要擦防曬。', no: '不用擦防曬。' },
  sunglasses: { yes: '記得帶太陽眼鏡。', maybe: '太陽眼鏡可能用得到。', no: '不用帶太陽眼鏡。' },
  watering: { yes: '土乾了就該澆水。', maybe: '稍微澆一點水就好。', no: '不用澆水，交給雨水就好。' },
  windows: { yes: '窗戶最好關著。', maybe: '窗戶別開太大，沒人顧的時候最好關上。', no: '窗戶可以開著。' },
  windscreen: { yes: '擋風玻璃很可能會結霜。', maybe: '擋風玻璃有機會結霜。', no: '擋風玻璃應該不會結霜。' },
};

const CLOTHES: Record<Feel, string> = {
  freezing: '建議穿羽絨外套，戴上帽子和手套。',
  cold: '建議穿毛衣加厚外套。',
  cool: '建議穿夾克或毛衣。',
  mild: '穿長袖或薄外套就夠了。',
  warm: '穿短袖就可以了。',
  hot: '建議穿得輕薄透氣，記得補充水分。',
};

const ACTIVITIES: Record<Activity, string> = {
  outdoors: '戶外活動',
  walking: '散步',
  running: '跑步',
  cycling: '騎單車',
  motorbike: '騎機車',
  hiking: '爬山健行',
  sport: '戶外運動',
  picnic: '野餐',
  barbecue: '烤肉',
  camping: '露營',
  beach: '去海邊',
  swimming: '在戶外游泳',
  sailing: '玩帆船',
  watersports: '水上活動',
  surfing: '玩風浪板或衝浪',
  fishing: '釣魚',
  skiing: '滑雪',
  kite: '放風箏',
  drone: '飛空拍機',
  stargazing: '看星星',
  driving: '開車',
  gardening: '在戶外工作',
  painting: '露天作業',
  spraying: '噴藥',
  laundry: '晾曬',
  carWash: '洗車',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: '有官方警特報',
  thunder: '可能會打雷',
  ice: '路面可能結冰',
  fog: '有霧',
  heat: '氣溫偏高',
  cold: '氣溫偏低',
  calm: '風太小',
  cloud: '雲太多',
  dark: '天色太暗',
  light: '天還亮著',
  rainAfter: '之後可能會下雨',
};

/** 比較 or 最 goes between the two. */
const QUALITIES: Record<Quality, [subject: string, adjective: string]> = {
  warm: ['氣溫', '高'],
  cold: ['', '冷'],
  wet: ['雨', '多'],
  dry: ['雨', '少'],
  windy: ['風', '大'],
  calm: ['風', '小'],
  sunny: ['', '晴朗'],
  cloudy: ['雲', '多'],
  fine: ['天氣', '好'],
};

/** 會 or 不會 goes between the two. */
const TURNS: Record<Quality, [subject: string, verb: string]> = {
  warm: ['', '回暖'],
  cold: ['', '降溫'],
  wet: ['降雨', '增加'],
  dry: ['降雨', '減少'],
  windy: ['風勢', '增強'],
  calm: ['風勢', '減弱'],
  sunny: ['天氣', '轉晴'],
  cloudy: ['雲量', '增多'],
  fine: ['天氣', '好轉'],
};

const RATINGS = { good: '很適合', fair: '不太適合', poor: '不適合' };

function compared({ quality, gap, figure, other, otherFigure }: Comparison, first: string) {
  const verdict = quality ? `${first}${QUALITIES[quality].join('比較')}${maybe`，差了${gap}`}` : '兩者差不多';
  return `${verdict}：${first}${figure}，${other}${otherFigure}。`;
}

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `${maybe`${obstacle && OBSTACLES[obstacle]}，`}${RATINGS[rating]}${ACTIVITIES[activity]}。`,
  goodHours: ({ activity, hours }) => `${ACTIVITIES[activity]}的話，${hours}比較適合。`,
  bestTime: ({ activity, when }) => `${when}最適合${ACTIVITIES[activity]}。`,
  extreme: ({ quality, when, best, figure }) => `${when}${QUALITIES[quality].join('最')}的是${best}（${figure}）。`,
  turn: ({ quality, isFound, when }) => `${when}${TURNS[quality].join(isFound ? '會' : '不會明顯')}。`,
  compareTimes: (sides) => compared(sides, sides.when),
  comparePlaces: (sides) => `${sides.when}${compared(sides, sides.place)}`,
};
