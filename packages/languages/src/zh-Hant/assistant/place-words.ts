import type { PlaceWords } from '../../assistant/lexicon';
import { placeWords as shared } from '../../zh/assistant/place-words';

export const placeWords: PlaceWords = {
  ...shared,
  countries: ['TW', 'HK', 'MO'],
  placeCues: `喺?, <嘅?, <鄉, <(待會|今日|聽日|而家|是|空氣品質|降雨)?, ${shared.placeCues}`,
  placeNicknames: `(北市|雙北|天龍國|北台灣|內湖|士林|北投|南港|西門町|信義區|大安區|萬華|天母)>台北, (淡水|三重|新莊|中和|永和|汐止|林口|新店|土城|蘆洲)>new taipei,
    (桃園|桃園市|中壢|桃園中壢)>taoyuan city, 雲林>斗六, 澎湖>馬公, 金門>金城, (羅東|礁溪)>宜蘭, 鹿港>彰化, 日月潭>埔里, 峇里(|島)>denpasar, 元朗>yuen long, (尖沙咀|旺角|觀塘|深水埗|黃大仙)>九龍, 將軍澳>tseung kwan o,
    (中市|豐原|逢甲)>台中, (高市|南台灣|鳳山|左營)>高雄, 竹科>新竹, 墾丁>恆春, (本港|港島|新界|銅鑼灣)>香港, 雪梨>sydney, 三藩市>san francisco,
    ${shared.placeNicknames}`,
  here: `呢(度|邊|頭), 屋企, 在地, 住家, 我家, 我(|們)(|的)(|這個)(區域|地區|位置|城市), 目前位置, ${shared.here}`,
  spots: `河濱公園, 國(小|中), 高中, 園區, 漁港, 山區, 平地, 郊野公園, 屋苑, 街市, 地盤, 捷運站, 營區, 社區, 國道,
    ${shared.spots}`,
};
