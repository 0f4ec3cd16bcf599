import type { OtherWords } from '../../assistant/lexicon';
import { NOT_IN_JAPANESE, otherWords as shared } from '../../zh/assistant/other-words';
import { addedTo } from './added-to';

/** Common characters that Japanese writes otherwise, and 周, which would else count only for the neighbours. */
const TRADITIONAL = [
  '周寫傳檢讀邊覺學國體氣嗎麼這會溫帶點樣說沒們關樂聽幫號發來對應鬧裡裏禮曬颱灣臺從將當與讓啟燈綠變戰舉顯斷經錄',
  '雜數獸擇轉價兩內刪區參單圖團夠媽實專廣廳彈戲戶擊據條樓權歐歡歲歷涼淨滿營狀獎產畫碼稱總繼續聲腦腳臉舊萬藝藥處',
  '裝褲觀證譯賣賽輕辦遲鄉錢鐵閒隨險雙雞靜顏餘驗麵黃亂亞兒囉妳喔欸覆',
].join('');
const CANTONESE = '嘅唔冇咗喺啲嚟咁咩乜嘢哋睇嗰';

export const otherWords: OtherWords = {
  ...shared,
  scripts: ['han', 'traditional'],
  letters: TRADITIONAL + CANTONESE + NOT_IN_JAPANESE,
  how: `點樣, ${shared.how}`,
  courtesies: addedTo(shared.courtesies, {
    greeting: '哈囉, 安安, 午安, 妳好, 早晨呀, 哩賀',
    thanks: '唔該(|晒), 感恩, 多謝晒, 甘溫, 感謝你, 謝囉, 好棒, 揪甘心',
    farewell: '掰(|掰), 早抖, 聽日見',
    agreement: '了解, 瞭解, 好(喔|啊|啦|呀), 是喔, 明晒, 讚, 好(哦|唷|嘅), 得(啦|喇), 知道(喇|囉)',
    complaint: '唔(準|啱), 亂講, 好爛, 騙我',
    source: '準唔準, 資料(|是)(|從)哪(|裡)',
    help: '你(識|可以)做(咩|乜|啲咩), 你係邊個, 點用, 使用說明',
  }),
  offTopic: `email, 行事曆, 簡訊, 訊息?, 電(郵|子郵件), 信(箱|件), 寄?, 臉書, 推文, 貼文, 聯絡(|人), 影片, 節目?, 頻道,
    歌曲, 曲?, 喇叭, 聲音?, 除濕機, 電(扇|鍋), 焗爐, 吸塵器, 掃地, 塞車?, 新增, 移除, 加入?, 客訴, 投訴, 抱怨,
    美(元|金), 台幣, 總統, 全球暖化, 氣候變遷, 料理?, 形容?, 歷史?, 顏色?, 亮度, 地址?, 路(線|徑)?, 照片?, 超級市場,
    落在?, (而|依)家幾點?, 雪花冰, 剉冰, 涼拌, 氣炸鍋, 吹風機, 清淨機, 電暖(器|爐), (po|post)(|文), 說明?, 叫外送,
    發票, 樂透, 六合彩, 恆指, 台股, 熄(燈|機), 嗌, 嘉年華?, 有(咩|乜)(做|玩|食), 雪櫃, kkbox, line?, 收件匣,
    (|應用)程式?, 人工智慧?, 計算機, 早午餐?, 倒數?, ${shared.offTopic}`,
  filler: `妳, 喔, 耶, 欸, 囉, 唷, 齁, 捏, 滿, 超, 甚麼, 預(估|期), 資料, 細節, 現況, 指標, 游泳池, 連假, 出國, 搜尋,
    國小, 簡報, 撐, 鞋, 校外教學, 畢業(|典禮|旅行), 下課, 夜市, 猜, 係, 唔, 冇, 嘅, 咗, 緊, 喺, 啲, 嚟, 咩, 乜, 嘢, 㗎,
    喎, 啩, 未, 仲, 幾多, 點樣, 我哋, 使, 洗唔洗, 駛, 睇, 吓, 話, 俾, 畀, 知, 搽, 返(工|學), 掛, 成日, 著, 咧, 嘞, 吼,
    餒, 還好, 還蠻, 會否, 係咪, 有冇, 會唔會, 使唔使, 阿(嬤|公), 細路(|仔), ㄇ, ㄋ, ㄚ, 搭, 回診, 補習, 安親班, 長輩,
    毛小孩, 小孩子, 阿(姨|伯), 北上, 南下, 返鄉, 請教, 想說, 這樣子, 有夠, 好煩, 拜託, 甘會, 敢會, 攞, 食飯, 佢, 嗰,
    喇, 囖, 呀嘛, 好似, 想知, 阿(媽|爸|仔|女), 湊(仔|女), 收入嚟, 瞓覺, 爆表, 便當, 教學, ㄉ, ${shared.filler}`,
  occasions: `班機, 捷運, 公車, 巴士, 飲茶, 喜酒, 計程車, 的士, 台鐵, 外(送|帶), 晚會, ${shared.occasions}`,
};
