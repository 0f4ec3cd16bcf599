import { expect, test } from 'vitest';
import { MINUTE, toLocalTime } from '../time';
import { QUARTER_MS, rainSoon } from './rain-soon';

const fetched = Date.parse('2027-05-03T10:00Z');
const MM = { '.': 0, r: 0.4, s: 0.4, '?': null };

/** One letter for each quarter hour. */
const nowcastOf = (letters) => ({
  covered: true,
  fetchedAt: toLocalTime(fetched, 0),
  quarters: [...letters].map((letter, index) => ({
    time: toLocalTime(fetched + index * QUARTER_MS, 120),
    precipMm: MM[letter],
    snow: letter === 's',
  })),
});

test.each([
  ['..rr......', 0, { change: 'starts', inMinutes: 30, snow: false }],
  ['..ss......', 11, { change: 'starts', inMinutes: 20, snow: true }],
  ['.r........', 14, { change: 'starts', inMinutes: 5 }],
  ['rrr.......', 0, { change: 'stops', inMinutes: 45 }],
  ['rrrrrrrrrr', 5, { change: 'continues' }],
  ['........rr', 0, { change: 'dry' }],
  ['..........', -1, { change: 'dry' }],
])('%s is counted from now, %d minutes on', (letters, minutes, outlook) => {
  expect(rainSoon(nowcastOf(letters), fetched + minutes * MINUTE)).toMatchObject(outlook);
});

test.each([
  ['is over 15 minutes old', nowcastOf('...........'), 16],
  ['starts a while from now', nowcastOf('..........'), -3],
  ['has a gap', nowcastOf('....?.....'), 0],
  ['ends within two hours', nowcastOf('........'), 5],
  ['is not truly by the quarter hour', { ...nowcastOf('..........'), covered: false }, 0],
])('nothing is said from data that %s', (_, nowcast, minutes) => {
  expect(rainSoon(nowcast, fetched + minutes * MINUTE)).toBeUndefined();
});
