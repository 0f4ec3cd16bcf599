import type { Adapters } from './adapters';
import { createService } from './features/service';
import type { Database } from './platform/database';
import { createApi } from './platform/http/api';
import { notFound, sendError } from './platform/http/errors';
import { createHttpServer } from './platform/http/server';
import { serveWebApp } from './platform/http/web-app';
import type { Jobs } from './platform/jobs';
import type { Log } from './platform/log';
import { createMetrics } from './platform/metrics';
import type { Platform } from './platform/platform';
import type { Settings } from './settings';

export interface Dependencies extends Adapters {
  settings: Settings;
  db: Database;
  log: Log;
  /** The folder of the web build. Left out where something else serves it. */
  webRoot?: string;
}

/** Builds each feature and passes it what it needs. Nothing listens or runs yet. */
export async function buildApp({ settings, db, log, webRoot, now, ...adapters }: Dependencies) {
  const { PUBLIC_URL: publicUrl, APP_SECRET: appSecret } = settings;
  const metrics = createMetrics();
  const server = createHttpServer({
    log,
    now,
    trustedProxies: settings.TRUST_PROXY ?? [],
    addressLimitPerMinute: settings.ADDRESS_LIMIT_PER_MINUTE,
  });
  const api = createApi(server, async () => undefined);
  const platform: Platform = { api, db, now, log, metrics, publicUrl, appSecret };

  createService(platform, { email: false, transcription: false, webcams: false, push: [], webPushKey: null });

  if (webRoot) await server.register(serveWebApp, { root: webRoot, publicUrl });
  else server.setNotFoundHandler((_request, reply) => sendError(reply, notFound()));

  const jobs: Jobs[] = [];
  return { server, metrics, jobs, features: {} };
}
export type App = Awaited<ReturnType<typeof buildApp>>;
