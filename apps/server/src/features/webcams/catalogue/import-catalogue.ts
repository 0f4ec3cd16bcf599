import { DAY } from '@weather/core';
import * as v from 'valibot';
import type { Database } from '../../../platform/database';
import { LoggableError } from '../../../platform/log';
import { type Entry, EntrySchema, type OpenOperator } from '../camera';
import { catalogueSite, rowsOf } from '../site';
import type { WebcamSources } from '../sources';

const ROWS_PER_INSERT = 1000;
/** A catalogue that halves is taken for a fault, until it has stayed so for this long. */
const DOUBT_LASTS_MS = 7 * DAY;

/** Catalogues give this position to a camera whose place they do not know. */
const isPlaced = ({ lat, lon }: Entry) => lat !== 0 || lon !== 0;

function replaceRows(db: Database, operator: string, entries: Entry[], now: number) {
  return db.transaction().execute(async (transaction) => {
    const record = { operator, imported_at: new Date(now), cameras: entries.length };
    // This locks the operator's record, so two imports at once take turns.
    await transaction
      .insertInto('webcam_imports')
      .values(record)
      .onConflict((conflict) => conflict.column('operator').doUpdateSet(record))
      .execute();
    await transaction.deleteFrom('webcams').where('operator', '=', operator).execute();
    const rows = entries.map(({ imageUrl, ...entry }) => ({ ...entry, operator, image_url: imageUrl }));
    while (rows.length > 0) await transaction.insertInto('webcams').values(rows.splice(0, ROWS_PER_INSERT)).execute();
  });
}

/** Replaces an operator's rows and gives their number. If it throws, the old rows stand. */
export async function importCatalogue(
  operator: OpenOperator,
  { db, now, sources, signal }: { db: Database; now: number; sources: WebcamSources; signal?: AbortSignal },
): Promise<number> {
  const bundled = sources.bundled.filter((camera) => camera.operator === operator);
  const found = await operator.catalogue(catalogueSite(operator.site, sources.download, signal), { bundled, now });
  const valid = v.parse(rowsOf(EntrySchema), found).filter(isPlaced);
  const entries = [...new Map(valid.map((entry) => [entry.key, entry])).values()];
  if (entries.length === 0) throw new LoggableError('The catalogue holds no usable camera');

  const last = await db
    .selectFrom('webcam_imports')
    .selectAll()
    .where('operator', '=', operator.slug)
    .executeTakeFirst();
  if (last && entries.length < last.cameras / 2 && now - last.imported_at.getTime() < DOUBT_LASTS_MS)
    throw new LoggableError(`The catalogue fell from ${last.cameras} cameras to ${entries.length}`);

  await replaceRows(db, operator.slug, entries, now);
  return entries.length;
}
