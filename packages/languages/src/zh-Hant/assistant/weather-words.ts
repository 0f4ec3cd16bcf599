import type { WeatherWords } from '../../assistant/lexicon';
import { weatherWords as shared } from '../../zh/assistant/weather-words';
import { addedTo } from './added-to';

const WARMER = '轉熱, (熱|暖)啲';
const COOLER = '轉凍, (凍|涼)啲';
const MONSOON_COMES = '東北季風(還會|會|要|什麼時候|何時)(來|報到|南下|增強)';

export const weatherWords: WeatherWords = {
  topics: addedTo(shared.topics, {
    weather: '氣象(報告|署), 天文台?, 預測?, 天氣概況, 天時?, 最好天, 好返(|天), 好啲?, 好天?, 好唔好天',
    temperature: '氣溫幾多',
    low: '下探(|到)(幾|多少)度, 最低幾多度, (冚|蓋)被, 電毯?, (要|使)開電毯',
    hot: `熱唔熱, ${WARMER}, 使唔使開冷氣, (熱|暖)過`,
    cold: `凍唔凍, ${COOLER}, (好|會|幾)凍, 涼唔涼, 凍過, (會|足|真)寒, ${MONSOON_COMES}`,
    rain: `(豪|豪大|驟|西北|微)雨, 有冇雨, 落(緊|大|唔落)雨, 落水?, 鋒面, (滯留|梅雨)鋒(|面), 西南氣流, 水氣?, 雨彈,
      落唔落, 會落?, 下ㄩ, 過雲雨, 落狗屎, 落幾耐?, 落完雨`,
    dry: '(冇|唔落)雨',
    snow: '落緊雪',
    thunder: '行雷',
    frost: '寒害',
    sun: '(大|好)太陽, 出日頭, 露臉?, (先|會|先會)好天',
    cloud: '密雲, 陰陰',
    wind: '季候風, 風勢, 風有幾級, 焚風, 落山風, 颳(|大)風, 大唔大風, 翻風',
    humidity: `(濕|溼)(度|氣|熱), 反潮, 焗?, 除濕?, 抽濕?, 濕黏, 黏黏?, 濕唔濕, 焗唔焗, 使唔使開抽濕機,
      除濕機(要|要不要|需要)開`,
    sunrise: '天光',
    sunset: '日沒',
    daylight: '永(晝|夜)',
    air: '空(品|汙), (|空氣)汙染, (|細)懸浮微粒, 紫爆, 空氣質素, 要開(|空氣)清淨機, 境外(污|汙)染',
    warnings: `警特報, 警告?, 警戒?, 颱風假, 打風, (掛|風)波?, (幾|一|三|八|十)號波, (|一號|三號|八號|十號|8號)風球,
      (黃|紅|黑)(雨|色暴雨), 淹水?, 水浸?, (停班|停班停課|土石流|山泥傾瀉)?, (海|陸)警, 熱帶(|性)低氣壓,
      掛(八|8|三|3|十)號, (高|低)溫(警示|燈號|資訊), 警示?`,
    lacking: '(滿|乾)潮, 浪況, 長浪, 海溫, 藍眼淚, 湧浪',
    high: '最高幾多度, 高溫',
    hail: '落雹',
    uv: '曬唔曬',
    gusts: '(鷹架|棚架|招牌|帆布)?',
  }),
  asks: addedTo(shared.asks, {
    when: '甚麼時候, 咩時(候|間)',
    whichDay: '的日子, 邊(|一)日, 哪(|一)日, 邊(幾|兩)日, 邊天',
    stops: '幾耐, 到幾時, 趨緩, 落幾耐',
    byHour: '逐時, 每個鐘',
    howMuch: '幾(大|多雨|公分|毫米), 累積, 大唔大',
    more: `${WARMER}, ${COOLER}, 好啲, 邊(個|度), 較, 好返(|天), (凍|熱|暖|好)過, ${MONSOON_COMES}`,
    suitable: `看得(到|見), 睇(唔睇|)到, 去(唔去|)得, 啱, 得唔得, 可唔可以, 適唔適合, 好唔好, 使唔使, 曬(唔曬|)到衫,
      睇(唔睇|)到星`,
    outside: '出(面|邊), 街外, 外口',
    why: '點解, 為甚麼, 係咪真, 幾趴',
    followUp: '咁, 噉, 勒, ㄋ',
    without: '唔, 冇, 唔會',
    thatTime: '嗰(日|陣|時), 那陣子',
    best: '最好天',
    than: '(凍|熱|暖|好)過',
    whatTime: '咩時間',
    starts: '報到',
  }),
  units: addedTo(shared.units, { ms: '公尺(|每秒)', millimetres: '公(分|釐)', inches: '(|英)吋', mph: '英哩' }),
};
