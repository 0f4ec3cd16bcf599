import * as v from 'valibot';
import { DEFAULT_LANG, matchLang } from '../lang';

// Whatever matches these, Date.parse reads.
const DATE = String.raw`\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])`;
const CLOCK = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;
const ISO_TIME = new RegExp(String.raw`^${DATE}T${CLOCK}(?::[0-5]\d(?:\.\d{1,9})?)?(?:Z|[+-]${CLOCK})$`);
const ISO_DATE = new RegExp(`^${DATE}$`);

const calendarText = (shape: RegExp, message: string) => v.pipe(v.string(message), v.regex(shape, message));

export const timestamp = calendarText(ISO_TIME, 'must be an ISO 8601 time with an offset');
export const localDate = calendarText(ISO_DATE, 'must be a date such as 2027-03-28');

export const shortText = (most: number) =>
  v.pipe(v.string('must be text'), v.maxLength(most, `must be at most ${most} characters`));

const NO_RANGE = { least: Infinity, most: -Infinity };
const ranges = new WeakMap<v.GenericSchema, typeof NO_RANGE>();

export function between(least: number, most: number) {
  const message = `must be a number from ${least} to ${most}`;
  const schema = v.pipe(v.number(message), v.minValue(least, message), v.maxValue(most, message));
  ranges.set(schema, { least, most });
  return schema;
}

function columnOf(schema: v.GenericSchema & { wrapped?: v.GenericSchema }) {
  const { least, most } = ranges.get(schema.wrapped ?? schema) ?? NO_RANGE;
  return { schema, least, most, isAlwaysSet: schema.type !== 'optional' || v.getDefault(schema) !== undefined };
}

/**
 * `v.object` for rows that come by the hundred, and whose entries transform nothing. A row with nothing to refuse, drop
 * or fill in passes as it is, several times as fast. Any other takes the usual way, and so gets the usual messages.
 */
export function tableRow<Entries extends Record<string, v.GenericSchema>>(entries: Entries) {
  const usual = v.object(entries);
  const columns = new Map(Object.entries(entries).map(([name, schema]) => [name, columnOf(schema)]));
  const alwaysSet = [...columns.values()].filter(({ isAlwaysSet }) => isAlwaysSet).length;

  function isFinished(row: unknown): row is v.InferOutput<typeof usual> {
    if (typeof row !== 'object') return false;
    let set = 0;
    for (const name in row) {
      const value = (row as Record<string, unknown>)[name];
      const column = columns.get(name);
      if (!column || value === undefined) return false;
      const isInRange = typeof value === 'number' && value >= column.least && value <= column.most;
      if (!isInRange && !v.is(column.schema, value)) return false;
      if (column.isAlwaysSet) set++;
    }
    return set > 0 && set === alwaysSet;
  }

  const run: (typeof usual)['~run'] = (dataset, config) =>
    isFinished(dataset.value) ? { typed: true, value: dataset.value } : usual['~run'](dataset, config);
  return { ...usual, '~run': run };
}

/** A value that its source may lack. Leaving it out means the same as `null`. */
export const orNull = <Schema extends v.GenericSchema>(schema: Schema) => v.nullish(schema, null);

export const webAddress = v.pipe(shortText(2000), v.regex(/^https?:\/\//, 'must be an http or https address'));

export const latitude = between(-90, 90);
export const longitude = between(-180, 180);

const DECIMAL = 'must be a decimal number such as 52.37';
const queryNumber = v.pipe(v.string(DECIMAL), v.trim(), v.decimal(DECIMAL), v.transform(Number));

export const positionQuery = {
  lat: v.pipe(queryNumber, latitude),
  lon: v.pipe(queryNumber, longitude),
};

/** Any BCP-47 tag. One that we do not speak becomes English. */
export const langTag = v.pipe(
  shortText(35),
  v.transform((tag) => matchLang(tag) ?? DEFAULT_LANG),
);
export const optionalLangTag = v.optional(langTag, DEFAULT_LANG);
