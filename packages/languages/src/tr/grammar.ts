type Endings = readonly [at: string, to: string];

const ZERO: Endings = ['da', 'a'];

/** A suffix follows the sound of a number's last word: bir, iki, üç … on, yirmi, otuz, kırk, elli. */
const ENDINGS: Record<number, Endings> = {
  1: ['de', 'e'],
  2: ['de', 'ye'],
  3: ['te', 'e'],
  4: ['te', 'e'],
  5: ['te', 'e'],
  6: ['da', 'ya'],
  7: ['de', 'ye'],
  8: ['de', 'e'],
  9: ['da', 'a'],
  10: ['da', 'a'],
  20: ['de', 'ye'],
  30: ['da', 'a'],
  40: ['ta', 'a'],
  50: ['de', 'ye'],
};

/** A whole hour is read without its minutes. */
function endingsOf(time: string): Endings {
  const [hour = 0, minute = 0] = (time.match(/\d+/g) ?? []).map(Number);
  const last = minute || hour;
  return ENDINGS[last % 10 || last] ?? ZERO;
}

/** "13:00’te", "19:30’da" */
export const atTime = (time: string) => `${time}’${endingsOf(time)[0]}`;

/** "16:00’ya kadar" */
export const untilTime = (time: string) => `${time}’${endingsOf(time)[1]} kadar`;

/** A label as it stands inside a sentence, with Turkish dotted and dotless i. */
export const lower = (label: string) => label.replaceAll('İ', 'i').replaceAll('I', 'ı').toLowerCase();
