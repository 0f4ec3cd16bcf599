import type { AdviceWords } from '../../assistant/lexicon';
import { adviceWords as shared } from '../../zh/assistant/advice-words';
import { addedTo } from './added-to';

export const adviceWords: AdviceWords = {
  gear: addedTo(shared.gear, {
    umbrella: '(帶|擔|把|雨)遮, 攞遮, 小傘, 摺(|疊)傘',
    raincoat: '雨褸, 兩件式?',
    coat: '羽絨(|衣|外套)?, 發熱衣, (|大|風)褸?, 冷衫?, 帽t?, (加|著多件)衫',
    gloves: '毛帽?, 暖暖包, 頸巾?, 手襪?',
    shorts: '吊嘎?, (夾腳拖|無袖|短t)?',
    clothes: '衫?, 著(咩|乜)(|衫), 洋裝?, 衣(著|物)?, 服裝?, 洋蔥式(|穿法|穿搭), 點著(|衫), 著幾多件',
    sunscreen: '陽傘, 太陽油',
    watering: '淋花',
    windows: '閂窗',
    boots: '水靴, 雪靴, 波鞋?',
  }),
  activities: addedTo(shared.activities, {
    outdoors: '出街, 行街, 逛夜市, 放電, 遶境, 進香, 園遊會, 市集, 賞螢, 看螢火蟲, 看夜景, 看煙火, 影相, 去街',
    walking: '放狗, 健走',
    running: '路跑',
    cycling: '(踩|騎)單車, 鐵馬, (u|you)bike',
    motorbike: '騎車, 電單車, 重機, (跑|送)外送, 歐兜邁, 環島, 騎(|機)車上班, gogoro',
    hiking: '健行, 行山, 郊山, 百岳, 攻頂, 走步道',
    sport: '(打|踢)波, 練球, 壘球, 三鐵, 匹克球',
    barbecue: 'bbq, 燒嘢食',
    beach: '海水浴場, 玩水',
    swimming: '游水',
    watersports: '獨木舟, 立槳, sup, 泛舟, 船河, 搭船, 賞鯨',
    surfing: '風(浪板|帆)',
    kite: '(|放)紙鳶',
    drone: '(|飛)空拍(|機)',
    stargazing: '睇星, 睇(唔睇|)到星',
    driving: '揸車',
    laundry: '(晾|曬|洗)(衫|棉被), 收衫, 乾唔乾, 曬(唔曬|)到衫',
    fishing: '磯釣, 船釣',
    gardening: '採收, 下田, 巡田, 搬屋, 做工, 上工',
    painting: '灌漿, 抓漏, 油油, 曬(菜脯|蘿蔔乾)',
  }),
};
