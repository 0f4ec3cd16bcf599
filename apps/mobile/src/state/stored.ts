import * as v from 'valibot';
import type { Storage } from '../services/storage';

/** Part of every key. A release that changes a format reads the old key and writes a new one. */
const FORMAT = 'v1';

export const storageKey = (name: string) => `${FORMAT}/${name}`;

export interface StoredSlice {
  name: string;
  schema: v.GenericSchema;
}

/** Marks a slice as outliving a restart. What is read back must pass the schema. */
export const stored = <State>(
  { name }: { name: string; getInitialState(): State },
  schema: v.GenericSchema<unknown, NoInfer<State>>,
): StoredSlice => ({ name, schema });

/** A list that loses only its damaged items. */
export const soundItems = <Item extends v.GenericSchema>(item: Item) =>
  v.pipe(
    v.array(v.unknown()),
    v.transform((items) => items.filter((each) => v.is(item, each)).map((each) => v.parse(item, each))),
  );

/** `undefined` for a record that is missing, unreadable or damaged. */
export async function readStored<Schema extends v.GenericSchema>(storage: Storage, key: string, schema: Schema) {
  try {
    const text = await storage.getItem(key);
    return text === null ? undefined : v.parse(schema, JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Says whether the record was written. */
export const writeStored = (storage: Storage, key: string, value: unknown): Promise<boolean> =>
  storage.setItem(key, JSON.stringify(value)).then(
    () => true,
    () => false,
  );
