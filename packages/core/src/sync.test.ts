import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stampAfter, winningEdit } from './sync';

const NOW = Date.parse('2027-01-11T12:00:00Z');
const stampedAt = (time) => ({ updatedAt: new Date(time).toISOString() });
const pastTime = fc.integer({ min: 0, max: NOW });

test('past edits settle on the latest, in any order and however often they are sent', () => {
  fc.assert(
    fc.property(fc.array(pastTime, { minLength: 1 }), (times) => {
      const edits = [...times, ...times].map(stampedAt);
      const settled = edits.reduce((standing, edit) => winningEdit(standing, edit, NOW) ?? standing, null);
      expect(settled).toEqual(stampedAt(Math.max(...times)));
    }),
  );
});

test('an edit beats the version that it changed, and is not stored ahead of now, whatever the clock that stamped it', () => {
  fc.assert(
    fc.property(pastTime, fc.integer({ min: 0, max: 2 * NOW }), (changedAt, deviceNow) => {
      const changed = stampedAt(changedAt);
      const storedAt = Date.parse(winningEdit(changed, { updatedAt: stampAfter(changed, deviceNow) }, NOW).updatedAt);
      expect(storedAt).toBeGreaterThan(changedAt);
      expect(storedAt).toBeLessThanOrEqual(NOW + 1);
    }),
  );
});

test('stamps are compared as instants, whatever their offsets', () => {
  const standing = { updatedAt: '2027-01-11T10:00:00Z' };
  expect(winningEdit(standing, { updatedAt: '2027-01-11T11:00:00+02:00' }, NOW)).toBeUndefined();
  expect(winningEdit(standing, { updatedAt: '2027-01-11T06:00:00-05:00' }, NOW)).toEqual({
    updatedAt: '2027-01-11T11:00:00.000Z',
  });
});
