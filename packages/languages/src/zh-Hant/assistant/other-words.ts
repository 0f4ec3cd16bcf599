import type { OtherWords } from '../../assistant/lexicon';
import { otherWords as shared } from '../../zh/assistant/other-words';
import { addedTo } from './added-to';

export const otherWords: OtherWords = {
  ...shared,
  scripts: ['han', 'traditional'],
  letters: '氣嗎麼這會溫帶點樣說沒們關樂聽幫號發來對應鬧裡裏禮曬颱灣臺從將當與讓嘅唔冇咗喺啲嚟咁咩乜嘢哋睇',
  placeCues: `喺?, <嘅?, <鄉, ${shared.placeCues}`,
  placeNicknames: `(北市|雙北|天龍國|北台灣)>台北, 中市>台中, (高市|南台灣)>高雄, 竹科>新竹, 墾丁>恆春, (本港|港島)>香港, 雪梨>sydney, 三藩市>san francisco,
    ${shared.placeNicknames}`,
  here: `呢(度|邊|頭), 屋企, 在地, 住家, 我家, 我(|們)(|的)(|這個)(區域|地區|位置|城市), 目前位置, ${shared.here}`,
  courtesies: addedTo(shared.courtesies, {
    greeting: '哈囉, 安安, 午安, 妳好',
    thanks: '唔該(|晒), 感恩, 謝啦, 3q',
    farewell: '掰(|掰), 早抖, 聽日見',
    agreement: '了解, 瞭解, 好(喔|啊|啦|呀), 是喔, 明晒, 讚',
    complaint: '唔(準|啱), 亂講, 好爛, 騙我',
    source: '準唔準, 資料(|是)(|從)哪(|裡)',
    help: '你(識|可以)做(咩|乜|啲咩), 你係邊個, 點用, 使用說明',
  }),
  offTopic: `行事曆, 簡訊, 訊息?, 電(郵|子郵件), 信(箱|件), 寄?, 回覆, 臉書, 推文, 貼文, 聯絡(|人), 影片, 節目?, 頻道, 歌曲, 曲?, 靜音, 喇叭, 聲音?,
    除濕機, 電(扇|鍋), 雪(櫃|糕|茄), 焗爐, 吸塵器, 掃地, 機器人, 外(送|帶), 計程車?, 的士?, 捷運?, 高鐵?, 台鐵?, 公車?, 巴士?, 塞車?, 班機?,
    預(約|訂)?, 約會?, 開會?, 待辦, 新增, 移除, 加入?, 客訴, 投訴, 抱怨, 美(元|金), 台幣, 總統, 全球暖化, 氣候變遷, 料理?, 烤?, 解釋?, (而|依)家幾點?, ${shared.offTopic}`,
  filler: `妳, 喔, 耶, 欸, 囉, 唷, 齁, 捏, 蠻, 滿, 超, 甚麼, 機會, 預(估|期), 資料, 概況, 細節, 現況, 指標, 區域, 山區, (北|中|南|東)部, 連假, 出國, 需不需要, 會不會, 有沒有, 用不用, 攜帶, 隨身, 準備, 擔心, 注意, 持續, 檢查, 搜尋, 曉得, 建議, 等於, 發(布|佈), 舒(服|適), 玩, 小孩, 國小,
    係, 唔, 冇, 嘅, 咗, 緊, 喺, 啲, 嚟, 咩, 乜, 嘢, 㗎, 喎, 啩, 呀, 未, 仲, 幾多, 點樣, 我哋, 使, 洗唔洗, 駛, 睇, 吓, 話, 俾, 畀, 知, 搽, 返(工|學), 掛, 成日, 著, ${shared.filler}`,
};
