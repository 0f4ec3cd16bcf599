import { expect, test } from 'vitest';
import { MINUTE } from '../time';
import { canGiveAllClear, warningIn, warningsBetween } from './warnings';

const at = (hour) => `2027-05-03T${hour}:00:00+02:00`;
const warnings = [
  { id: 'fog', severity: 'minor', startsAt: at('06'), endsAt: null, expiresAt: at('10') },
  { id: 'heat', severity: 'severe', startsAt: at('12'), endsAt: at('20'), expiresAt: at('08') },
];
const idsBetween = (from, to?) =>
  warningsBetween(warnings, Date.parse(at(from)), to && Date.parse(at(to))).map(({ id }) => id);

test('a warning lasts until its event ends or, with no end, until its message expires', () => {
  expect(['09', '10', '20'].map((hour) => idsBetween(hour))).toEqual([['heat', 'fog'], ['heat'], []]);
  expect(idsBetween('07', '12')).toEqual(['fog']);
});

test('only a recent report that covers the place gives an all-clear', () => {
  const report = { covered: true, warnings: [], fetchedAt: at('10') };
  const now = Date.parse(at('10'));
  expect(canGiveAllClear(report, now + 30 * MINUTE)).toBe(true);
  expect(canGiveAllClear(report, now + 31 * MINUTE)).toBe(false);
  expect(canGiveAllClear({ ...report, covered: false }, now)).toBe(false);
});

test("a warning is shown in the reader's language if its issuer wrote it in that", () => {
  const warning = { id: 'a', lang: 'en-GB', event: 'Wind', translations: [{ lang: 'es-ES', event: 'Viento' }] };
  expect(warningIn('es', warning)).toMatchObject({ id: 'a', event: 'Viento' });
  expect(warningIn('ar', warning).event).toBe('Wind');
});

test('lines that were broken for a teleprinter are joined, and paragraphs and lists are kept', () => {
  const long = 'Heavy snow is expected over the hills, with drifts in exposed';
  const { description } = warningIn('en', {
    lang: 'en',
    description: `${long}\n${long}\nplaces.\n\nWhen:\n${long}\n- roads`,
  });
  expect(description).toBe(`${long} ${long} places.\n\nWhen:\n${long}\n- roads`);
});
