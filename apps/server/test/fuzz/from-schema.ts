import fc from 'fast-check';
import * as v from 'valibot';
import { anyText, garbage, misspelt, ODD_NUMBERS, PLAUSIBLE_TEXTS } from './values';

const requirementOf = (schema, type) => schema.pipe?.find((action) => action.type === type)?.requirement;
const entriesOf = (schema) => Object.entries(schema.entries).map(([name, entry]) => [name, validFor(entry)]);
const orAbsent = (nil) => (schema) => fc.option(validFor(schema.wrapped), { nil });

const BY_TYPE = {
  boolean: () => fc.boolean(),
  literal: (schema) => fc.constant(schema.literal),
  picklist: (schema) => fc.constantFrom(...schema.options),
  union: (schema) => fc.oneof(...schema.options.map(validFor)),
  optional: orAbsent(undefined),
  nullable: orAbsent(null),
  nullish: orAbsent(null),
  object: (schema) => fc.record(Object.fromEntries(entriesOf(schema)), { noNullPrototype: true }),
  array: (schema) => fc.array(validFor(schema.item), { minLength: v.is(schema, []) ? 0 : 1, maxLength: 4 }),
  number(schema) {
    const [min, max] = [requirementOf(schema, 'min_value'), requirementOf(schema, 'max_value')];
    const numbers = fc.oneof(fc.constantFrom(min, max, ...ODD_NUMBERS), fc.double({ min, max }));
    return numbers.filter((number) => v.is(schema, number));
  },
  string(schema) {
    const fits = (text) => v.is(schema, text);
    if (!PLAUSIBLE_TEXTS.some(fits))
      throw new Error(`Add a plausible text that ${v.safeParse(schema, '').issues[0].message}`);
    return anyText.filter(fits);
  },
};

/** Values that the schema accepts, with a taste for its edges. */
export const validFor = (schema) => BY_TYPE[schema.type](schema);

/** The value with one of its parts, at any depth, replaced by what `replacementFor` gives for it. */
function withOneChange(schema, value, replacementFor) {
  const { entries, item } = schema.wrapped ?? schema;
  const keys = value && (entries || item) ? Object.keys(entries ?? value) : [];
  if (keys.length === 0) return replacementFor(schema, value);
  const changedInside = fc
    .constantFrom(...keys)
    .chain((key) =>
      withOneChange(item ?? entries[key], value[key], replacementFor).map((part) =>
        Object.assign(item ? [] : {}, value, { [key]: part }),
      ),
    );
  return fc.nat(5).chain((roll) => (roll === 5 ? replacementFor(schema, value) : changedInside));
}

/** Valid, nearly valid and senseless values. `examples` are realistic ones, which chance would never put together. */
export function inputsFor(schema, examples = validFor(schema)) {
  const changed = (replacementFor) => examples.chain((value) => withOneChange(schema, value, replacementFor));
  return fc.oneof(
    { weight: 1, arbitrary: examples },
    { weight: 2, arbitrary: validFor(schema) },
    { weight: 2, arbitrary: changed((_schema, value) => misspelt(typeof value === 'string' ? value : '')) },
    { weight: 3, arbitrary: changed(validFor) },
    { weight: 2, arbitrary: changed(() => garbage) },
  );
}
