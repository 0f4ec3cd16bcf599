import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCameraList } from './camera-list';

const PIER = {
  id: 'pier',
  title: 'Pier',
  lat: 52.1,
  lon: 4.3,
  operator: 'Harbour',
  imageUrl: 'https://a.example/1.jpg',
};
const row = (changes) => JSON.stringify({ ...PIER, ...changes });

test('a list saved with a byte order mark, CRLF, empty rows and quoted numbers reads as a clean one', () => {
  const clean = parseCameraList(`${row()}\n${row({ id: '7' })}`);
  const saved = parseCameraList(`\uFEFF${row({ lat: ' 52.1', title: ' Pier ' })}\r\n\r\n  \r\n${row({ id: 7 })}\r\n`);
  expect(clean.entries).toHaveLength(2);
  expect(saved).toEqual(clean);
});

test('a bad row is named by its line, and the rest are kept', () => {
  const { entries, faults } = parseCameraList(
    [
      row(),
      '',
      '{"id": "cut off',
      row({ id: 'a', lat: 91 }),
      row({ id: 'b', lon: '4,3' }),
      row({ id: 'c', imageUrl: 'ftp://a.example/1.jpg' }),
      row({ id: 'd', title: undefined }),
      row(),
      'null',
      row({ id: 'e' }),
    ].join('\n'),
  );
  expect(entries.map(({ key }) => key)).toEqual(['pier', 'e']);
  expect(faults).toEqual([
    'line 3: the row is not JSON',
    'line 4: lat must be a number from -90 to 90',
    'line 5: lon must be a decimal number such as 52.37',
    'line 6: imageUrl must be an address that starts with https:// or http://',
    'line 7: title is missing',
    'line 8: id is already used by an earlier row',
    'line 9: the row must be a JSON object',
  ]);
});

test('every line that holds anything is either kept or named', () => {
  const damaged = fc.dictionary(fc.constantFrom(...Object.keys(PIER)), fc.jsonValue()).map(row);
  fc.assert(
    fc.property(fc.array(fc.oneof(damaged, fc.json(), fc.string())), (lines) => {
      const { entries, faults } = parseCameraList(lines.join('\n'));
      expect(entries.length + faults.length).toBe(lines.filter((line) => line.trim()).length);
    }),
  );
});
