import { type Capabilities, routes } from '@weather/core';
import { sql } from 'kysely';
import { openApiDocument } from '../../platform/http/open-api';
import type { Platform } from '../../platform/platform';

/** The routes by which the server describes itself. */
export function createService({ api, db, publicUrl }: Platform, capabilities: Capabilities) {
  const document = openApiDocument(routes, publicUrl);
  api.handle(routes.openApi, () => document);
  api.handle(routes.capabilities, () => capabilities);
  api.handle(routes.health, () => ({ status: 'ok' as const }));
  api.handle(routes.ready, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' as const };
  });
}
