import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toAsciiDigits } from './digits';
import { fold } from './fold';
import { SIMPLIFIED_PAIRS } from './simplified-pairs';

test.each([
  ['  Aix-en-Provence ', 'aix en provence'],
  ['Łódź', 'lodz'],
  ['BODØ', 'bodo'],
  ['Gießen', 'giessen'],
  ['Đà Nẵng', 'da nang'],
  ['İSTANBUL ıspartA', 'istanbul isparta'],
  ['St. John’s', 'st johns'],
  ['Орёл', 'орел'],
  ['الْقَاهِـرَة', 'القاهره'],
  ['إسكندرية؟', 'اسكندريه'],
  ['Ｔｏｋｙｏ　２０', 'tokyo 20'],
  ['ﾊﾟﾘ', 'パリ'],
  ['\u200fدبي\u200e', 'دبي'],
  ['臺灣後天會下雨嗎', '台湾后天会下雨吗'],
  ['這週的天氣怎麼樣', '这周的天气怎么样'],
  ['rain☔️today', 'rain today'],
])('folds %s to %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test.each([
  ['パリ', 'バリ'],
  ['कल', 'काल'],
  ['서울', '서운'],
])('keeps %s and %s apart', (one, other) => {
  expect(fold(one)).not.toBe(fold(other));
});

test('reads the digits of other scripts', () => {
  expect(toAsciiDigits('٠٩ ۴ ७ ３')).toBe('09 4 7 3');
});

test('leaves folded Chinese as it is', () => {
  expect(fold(fold(SIMPLIFIED_PAIRS))).toBe(fold(SIMPLIFIED_PAIRS));
});

test('gives composed and decomposed text the same single-spaced form, which folds to itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const folded = fold(text);
      expect(fold(text.normalize('NFD'))).toBe(folded);
      expect(fold(folded)).toBe(folded);
      expect(folded).not.toMatch(/^ | {2}| $/);
    }),
  );
});
