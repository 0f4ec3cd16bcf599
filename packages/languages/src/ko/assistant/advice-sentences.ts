import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { asFor } from '../grammar';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: '우산을 챙기세요.', maybe: '혹시 모르니 우산을 챙기세요.', no: '우산은 필요 없습니다.' },
  raincoat: { yes: '비옷을 입으세요.', maybe: '혹시 모르니 비옷을 챙기세요.', no: '비옷은 필요 없습니다.' },
  boots: {
    yes: '장화나 방수 신발을 신으세요.',
    maybe: '젖어도 괜찮은 신발이 좋겠습니다.',
    no: '평소 신던 신발이면 됩니다.',
  },
  coat: {
    yes: '따뜻한 외투를 입으세요.',
    maybe: '재킷이나 카디건 정도의 겉옷이 알맞습니다.',
    no: '겉옷은 필요 없습니다.',
  },
  gloves: {
    yes: '모자와 장갑까지 단단히 챙기세요.',
    maybe: '모자와 장갑이 있으면 좋겠습니다.',
    no: '방한용품은 필요 없습니다.',
  },
  shorts: {
    yes: '여름옷을 입어도 좋습니다.',
    maybe: '여름옷도 괜찮지만 겉옷을 하나 챙기세요.',
    no: '여름옷을 입기에는 쌀쌀합니다.',
  },
  sunscreen: {
    yes: '선크림을 바르세요.',
    maybe: '밖에 오래 계신다면 선크림을 바르세요.',
    no: '선크림은 바르지 않아도 됩니다.',
  },
  sunglasses: { yes: '선글라스를 챙기세요.', maybe: '선글라스가 있으면 좋겠습니다.', no: '선글라스는 필요 없습니다.' },
  watering: {
    yes: '흙이 말랐다면 물을 주세요.',
    maybe: '물은 조금만 주면 됩니다.',
    no: '비가 오니 물은 주지 않아도 됩니다.',
  },
  windows: {
    yes: '창문은 닫아 두는 게 좋겠습니다.',
    maybe: '자리를 비울 때는 창문을 닫으세요.',
    no: '창문을 열어 두어도 됩니다.',
  },
  windscreen: {
    yes: '차 앞유리에 성에가 끼겠습니다.',
    maybe: '차 앞유리에 성에가 낄 수 있습니다.',
    no: '차 앞유리에 성에는 끼지 않겠습니다.',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: '패딩을 입고 모자와 장갑도 챙기세요.',
  cold: '스웨터에 따뜻한 외투를 입으세요.',
  cool: '재킷이나 스웨터를 입으세요.',
  mild: '긴팔이나 얇은 겉옷이면 충분합니다.',
  warm: '반팔이면 충분합니다.',
  hot: '얇고 헐렁한 옷을 입고 물을 챙기세요.',
};

const ACTIVITIES: Record<Activity, string> = {
  outdoors: '야외 활동하기',
  walking: '산책하기',
  running: '달리기',
  cycling: '자전거 타기',
  motorbike: '오토바이 타기',
  hiking: '등산하기',
  sport: '밖에서 운동하기',
  picnic: '소풍 가기',
  barbecue: '바비큐 하기',
  camping: '캠핑하기',
  beach: '해변에 가기',
  swimming: '야외에서 수영하기',
  sailing: '요트 타기',
  watersports: '수상 레저를 즐기기',
  surfing: '윈드서핑하기',
  fishing: '낚시하기',
  skiing: '스키 타기',
  kite: '연 날리기',
  drone: '드론 날리기',
  stargazing: '별 보기',
  driving: '운전하기',
  gardening: '밖에서 일하기',
  painting: '페인트칠이나 건조 작업을 하기',
  spraying: '약을 치기',
  laundry: '빨래를 밖에 널기',
  carWash: '세차하기',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: '기상 특보가 있어',
  thunder: '낙뢰 위험이 있어',
  ice: '길이 얼 수 있어',
  fog: '안개가 끼어',
  heat: '기온이 높아',
  cold: '기온이 낮아',
  calm: '바람이 약해서',
  cloud: '구름이 많아서',
  dark: '어두워서',
  light: '하늘이 밝아서',
  rainAfter: '이후에 비 소식이 있어',
};

/** 더 or 가장 goes between the two. */
const QUALITIES: Record<Quality, [subject: string, predicate: string]> = {
  warm: ['기온이', '높습니다'],
  cold: ['기온이', '낮습니다'],
  wet: ['비가', '많이 옵니다'],
  dry: ['비가', '적습니다'],
  windy: ['바람이', '강합니다'],
  calm: ['바람이', '약합니다'],
  sunny: ['하늘이', '맑습니다'],
  cloudy: ['구름이', '많습니다'],
  fine: ['날씨가', '좋습니다'],
};

const TURNS: Record<Quality, string> = {
  warm: '따뜻해지',
  cold: '기온이 내려가',
  wet: '비가 잦아지',
  dry: '비가 잦아들',
  windy: '바람이 강해지',
  calm: '바람이 약해지',
  sunny: '맑아지',
  cloudy: '흐려지',
  fine: '날씨가 좋아지',
};

const RATINGS = { good: ' 좋은 날씨입니다', fair: '에 썩 좋지는 않습니다', poor: '에 좋지 않습니다' };

const verdict = ({ quality, gap }: Comparison, first: string) =>
  quality ? `${first} ${QUALITIES[quality].join(` ${maybe`${gap} `}더 `)}` : '큰 차이가 없습니다';

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `${maybe`${obstacle && OBSTACLES[obstacle]} `}${ACTIVITIES[activity]}${RATINGS[rating]}.`,
  goodHours: ({ activity, hours }) => `${ACTIVITIES[activity]}에는 ${hours}가 좋겠습니다.`,
  bestTime: ({ activity, when }) => `${ACTIVITIES[activity]}에 가장 좋은 때는 ${when || '그때'}입니다.`,
  extreme: ({ quality, when, best, figure }) =>
    `${asFor(when)} ${best} ${QUALITIES[quality].join(' 가장 ')}. 예보는 ${figure}입니다.`,
  turn: ({ quality, isFound, when }) => `${asFor(when)} ${TURNS[quality]}${isFound ? '' : '지 않'}겠습니다.`,
  compareTimes: (sides) =>
    `${verdict(sides, sides.when)}. ` +
    `${asFor(sides.when)} ${sides.figure}, ${asFor(sides.other)} ${sides.otherFigure}입니다.`,
  comparePlaces: (sides) =>
    `${asFor(sides.when)} ${verdict(sides, `${sides.place} 쪽이`)}. ` +
    `${sides.place} ${sides.figure}, ${sides.other} ${sides.otherFigure}입니다.`,
};
