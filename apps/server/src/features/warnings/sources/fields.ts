import { orNull, SEVERITIES, type Warning, webAddress } from '@weather/core';
import * as v from 'valibot';

export const text = orNull(
  v.pipe(
    v.string(),
    v.transform((words) => words.trim() || null),
  ),
);

/** Anything but a web address, such as a script, is dropped. */
export const link = v.fallback(orNull(webAddress), null);

export const severity = v.fallback(v.pipe(v.string(), v.toLowerCase(), v.picklist(SEVERITIES)), 'unknown');

const COLOURS = { yellow: 'moderate', orange: 'severe', red: 'extreme' } as const;

/** For a level that names its colour, such as "3; orange; Severe". */
export const severityOfColour = (level: string | null | undefined): Warning['severity'] | undefined =>
  Object.entries(COLOURS).find(([colour]) => level?.toLowerCase().includes(colour))?.[1];

/** One malformed message must neither hide the others nor pass unnoticed. */
export const readableOnes = <Item extends v.GenericSchema<unknown, object>>(item: Item) =>
  v.pipe(
    v.array(v.unknown()),
    v.transform((all) => {
      const results = all.map((one) => v.safeParse(item, one, { abortEarly: true }));
      const items = results.flatMap((result): v.InferOutput<Item>[] => (result.success ? [result.output] : []));
      return { items, complete: items.length === all.length };
    }),
  );
