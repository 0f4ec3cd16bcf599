import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NameIndex } from './name-index';

const LETTERS = ['a', 'b', 'c'];
const word = (minLength) => fc.string({ unit: fc.constantFrom(...LETTERS), minLength, maxLength: 6 });
const sortedNames = fc.array(word(1), { maxLength: 80, size: 'max' }).map((names) => names.sort());

function find(names, match, text) {
  const index = new NameIndex({
    names: names.join(''),
    length: Uint8Array.from(names, (name) => name.length),
    owner: Uint32Array.from(names.keys()),
    use: new Uint32Array(names.length),
  });
  const found = { all: new Set(), whole: new Set() };
  index[match](text, (owner, _use, whole) => {
    found.all.add(names[owner]);
    if (whole) found.whole.add(names[owner]);
  });
  return found;
}

function scan(names, texts) {
  return {
    all: new Set(names.filter((name) => texts.some((text) => name.startsWith(text)))),
    whole: new Set(names.filter((name) => texts.includes(name))),
  };
}

function typosOf(text) {
  return Array.from({ length: text.length + 1 }, (_, at) => {
    const [head, tail] = [text.slice(0, at), text.slice(at)];
    const withLetters = LETTERS.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]);
    return [head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2), ...withLetters];
  }).flat();
}

test('finds by prefix what a scan of all names finds', () => {
  fc.assert(
    fc.property(sortedNames, word(1), (names, text) => {
      expect(find(names, 'startingWith', text)).toEqual(scan(names, [text]));
      expect(find(names, 'equalTo', text).all).toEqual(scan(names, [text]).whole);
    }),
  );
});

test('finds by typo what trying every possible typo finds', () => {
  fc.assert(
    fc.property(sortedNames, word(2), (all, text) => {
      const names = all.filter((name) => name !== text);
      expect(find(names, 'oneTypoFrom', text)).toEqual(scan(names, typosOf(text)));
    }),
  );
});
