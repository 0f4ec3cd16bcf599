import type { TimeWords } from '../../assistant/lexicon';
import { timeWords as shared } from '../../zh/assistant/time-words';
import { addedTo } from './added-to';

export const timeWords: TimeWords = {
  ...shared,
  numbers: `20 廿, 30 卅, ${shared.numbers}`,
  days: `0 今(朝|朝早|仔日), 1 聽(日|朝|朝早|晚), 1 明仔載, 3 大後日, 0 (今仔|今暗), 1 明仔(|早|暗), ${shared.days}`,
  holidays: `228 (二二八|和平紀念日), 404 兒童節, 928 教師節, 1010 雙十(|節|國慶), 1010 國慶(|日|節), 1224 (耶|聖)誕夜,
    1225 耶誕(|節), 1231 跨年夜, ${shared.holidays}`,
  parts: addedTo(shared.parts, {
    morning: '朝早, 上晝, (今|聽)朝(|早)',
    midday: '晏晝',
    afternoon: '下晝, 下晡',
    evening: '晚餐時間, 食完飯',
    night: '晚黑, 入夜後, 暗時',
    daytime: '日頭, 日間',
    earlyMorning: '上班時段, 返工(時間|嗰陣), 透早, 晨早, 通勤時(間|段)',
    lateAfternoon: '放工, 收工, 挨晚, 下班時段',
  }),
  timeUnits: addedTo(shared.timeUnits, {
    minute: '30 半個鐘',
    hour: '個鐘',
    day: '3 (呢|嚟緊)幾日',
  }),
  periods: addedTo(shared.periods, {
    now: '而家, 依家, 宜家, 家陣, 現時, 即時, 此時, 當下, 落緊(雨|雪)?',
    soon: '等等, 一陣(|間), 陣間, 等陣, 就快, 轉頭',
    later: '遲(啲|些), 晏啲',
    weekend: '假日, 週休(|二日), 這六日',
    workweek: '平日, 週間, 上班日',
    past: '(琴|尋|噚)(日|晚), 前日, 舊年',
    beyond: '出年, 農曆(新年|年), 颱風季, 尾牙, 中元(|節)',
  }),
  links: addedTo(shared.links, {
    this: '今個, 呢個, 呢',
    next: '嚟緊, 之後(的|這), 往後',
    and: '同, 同埋, 定, 定係, 或是, 以及',
    from: '<過後, 由',
    not: '唔係',
  }),
  weekdays: `3 小週末, 57 五六日, 1 拜一, 2 拜二, 3 拜三, 4 拜四, 5 拜五, 6 拜六, ${shared.weekdays}`,
};
