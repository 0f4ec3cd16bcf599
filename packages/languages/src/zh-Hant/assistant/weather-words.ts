import type { WeatherWords } from '../../assistant/lexicon';
import { weatherWords as shared } from '../../zh/assistant/weather-words';
import { addedTo } from './added-to';

const WARMER = '轉熱, (熱|暖)啲';
const COOLER = '轉凍, (凍|涼)啲';

export const weatherWords: WeatherWords = {
  topics: addedTo(shared.topics, {
    weather: '氣象(報告|署), 天文台?, 天色?, 預測?',
    temperature: '幾多度',
    low: '下探(|到)(幾|多少)度',
    hot: `熱唔熱, ${WARMER}`,
    cold: `涼意, 凍唔凍, ${COOLER}`,
    rain: '(豪|豪大|驟|西北|微)雨, 雨勢, 有冇雨, 落(緊|大|唔落)雨, 落水?',
    dry: '(冇|唔落)雨',
    snow: '落緊雪',
    thunder: '行雷, 雷擊, 落雹',
    frost: '寒害',
    sun: '(大|好)太陽, 好曬',
    cloud: '密雲, 天陰, 陰陰',
    wind: '季候風, 風勢, 風有幾級, 焚風, 落山風, 颳(|大)風, 大唔大風',
    humidity: '(濕|溼)(度|氣|熱), 潮溼, 反潮, 焗?',
    sunrise: '天光',
    sunset: '日沒',
    daylight: '永(晝|夜)',
    air: '空(品|汙), (|空氣)汙染, (|細)懸浮微粒, 紫爆, 空氣質素',
    warnings:
      '警特報, 警告?, 警戒?, 颱風假, 打風, (掛|風)波?, (幾|一|三|八|十)號波, (|一號|三號|八號|十號|8號)風球, (黃|紅|黑)(雨|色暴雨), 淹水?, 水浸?',
    lacking: '(滿|乾)潮, 浪況, 長浪, 海溫, 鋒面',
  }),
  asks: addedTo(shared.asks, {
    when: '甚麼時候, 咩時(候|間)',
    whichDay: '的日子, 邊(|一)日, 哪(|一)日',
    stops: '幾耐, 到幾時, 趨緩',
    byHour: '逐時, 每個鐘',
    howMuch: '幾(大|多雨|公分|毫米), 累積',
    more: `${WARMER}, ${COOLER}, 好啲, 邊(個|度), 較`,
    suitable: '看得(到|見), 睇(唔睇|)到, 去(唔去|)得, 啱, 得唔得, 可唔可以, 適唔適合, 好唔好, 使唔使',
    outside: '出(面|邊), 街外',
    why: '點解, 為甚麼',
    followUp: '咁, 噉',
  }),
  units: addedTo(shared.units, { ms: '公尺(|每秒)', millimetres: '公(分|釐)', inches: '(|英)吋', mph: '英哩' }),
};
