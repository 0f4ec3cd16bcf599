import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { at } from '../grammar';
import { FALLS } from './forecast-sentences';

const NOTES: Record<Note, string> = {
  greeting: '안녕하세요! 어떤 날씨가 궁금하세요?',
  thanks: '도움이 되었다니 다행입니다!',
  farewell: '또 찾아 주세요!',
  agreement: '날씨에 대해 더 궁금한 점이 있으세요?',
  help: '저는 날씨 도우미입니다. 이 지역이나 다른 도시의 비, 기온, 바람, 햇빛, 대기질, 기상 특보를 7일 치까지 알려 드립니다. 옷차림이나 외출하기 좋은 시간도 물어보세요.',
  declined: '죄송하지만 날씨에 관한 질문만 도와드릴 수 있습니다.',
  lacking: '죄송하지만 그 정보는 없습니다. 비, 기온, 바람, 햇빛, 대기질, 기상 특보는 알려 드릴 수 있습니다.',
  complaint: '죄송합니다. 예보가 빗나가거나 제가 잘못 알아들을 때가 있습니다. 다른 말로 다시 물어봐 주세요.',
  accuracy: '앞으로 2, 3일까지가 가장 정확합니다.',
  someSun: '해가 가끔 납니다.',
  noSun: '해를 보기 어렵습니다.',
  overLand: '육지의 바람만 알 수 있고, 파도 정보는 없습니다.',
  noSnowDepth: '슬로프에 쌓인 눈의 양은 알 수 없습니다.',
  noHail: '우박 가능성은 낮습니다.',
  maybeHail: '우박이 떨어질 수도 있습니다.',
  warningsNotCovered: '이 지역의 기상 특보는 제가 받지 못하니 현지 기상청에서 확인하세요.',
  pollenNotCovered: '이 지역의 꽃가루 예보는 제공되지 않습니다.',
  warningsUnavailable: '지금은 기상 특보를 확인할 수 없습니다.',
  airUnavailable: '지금은 대기질과 꽃가루 정보를 가져올 수 없습니다.',
  forecastUnavailable: '그 지역의 최신 예보를 가져올 수 없습니다. 잠시 후 다시 시도하세요.',
  nearestTown: '찾으신 곳에서 가장 가까운 지역의 예보입니다.',
  townsOnly: '산이나 넓은 지역의 예보는 없습니다. 가까운 도시로 물어봐 주세요.',
  placeOffline: '오프라인 상태여서 관심 지역의 날씨만 알려 드릴 수 있습니다.',
  dry: '강수 없음.',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `예보는 지금부터 ${last}까지 7일간만 제공됩니다.`,
  partly: ({ last }) => `예보는 7일 치만 있어 ${last} 이후는 아직 알 수 없습니다.`,
  missing: ({ when }) => `${when} 예보에는 그 정보가 없습니다.`,
  unknownPlace: ({ name }) => `‘${name}’ 지역을 찾지 못했습니다. 가까운 큰 도시로 물어봐 주세요.`,
  source: ({ name, updated }) => `${at(updated)} 업데이트된 ${maybe`${name} `}예보를 기준으로 합니다.`,
  otherLanguage: ({ languages }) =>
    `죄송하지만 이해하지 못했습니다. 날씨 질문에 답할 수 있는 언어는 ${languages}입니다.`,
  offline: ({ when }) => `오프라인 상태여서 ${at(when)} 저장된 예보로 답했습니다.`,
  summaryTitle: ({ weekday, place }) => `${place} ${weekday} 날씨`,
  summaryWarning: ({ kinds }) => `${kinds}.`,
  summarySky: ({ sky, temperature }) => `${sky}, ${temperature}.`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${maybe`${hours} `}${FALLS[what]} ${isLikely ? '예상' : '가능성'}${maybe`(${chance})`}.`,
  summaryWind: ({ force, speed }) => `풍력 ${force}(${speed}).`,
};

export const suggestions: Suggestions = {
  andTomorrow: '그럼 내일은?',
  andWeekend: '그럼 주말은?',
  andWind: '그럼 바람은?',
  rain: '비 올까?',
  temperature: '기온은 몇 도야?',
  clothes: '뭐 입을까?',
  sunscreen: '선크림 발라야 해?',
  rainStops: '비 언제 그쳐?',
  umbrellaToday: '오늘 우산 필요해?',
  weatherTomorrow: '내일 날씨 어때?',
  weatherWeekend: '주말 날씨 어때?',
  frostTonight: '오늘 밤에 서리 내려?',
  windToday: '오늘 바람 많이 불어?',
  bestDayOut: '산책하기 가장 좋은 날은?',
  warnings: '기상 특보 있어?',
};
