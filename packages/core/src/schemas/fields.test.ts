import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { HourSchema } from './forecast';

const finished = v.parse(HourSchema, { time: '2027-05-10T09:00+02:00', tempC: 12, humidity: 80 });

function outcomeOf(schema, row) {
  const { success, output, issues } = v.safeParse(schema, row);
  return success ? output : issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
}

test('a table row accepts, fills in, drops and refuses what a plain object schema does', () => {
  const names = fc.constantFrom(...Object.keys(HourSchema.entries), 'stray');
  const values = fc.constantFrom(undefined, null, true, 'text', Number.NaN, -151, -1, 0, 12, 100, 101, 10_001);
  const changed = fc.tuple(names, values, names, fc.boolean()).map(([name, value, lacking, lacksOne]) => {
    const row = { ...finished, [name]: value };
    if (lacksOne) delete row[lacking];
    return row;
  });
  const plain = v.object(HourSchema.entries);
  fc.assert(
    fc.property(fc.oneof(changed, values), (row) => {
      expect(outcomeOf(HourSchema, row)).toStrictEqual(outcomeOf(plain, row));
    }),
    { numRuns: 1000 },
  );
});
