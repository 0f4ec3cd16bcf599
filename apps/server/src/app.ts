import type { Adapters } from './adapters';
import { createAccounts, createSessions } from './features/accounts';
import { createAir } from './features/air';
import { createChat } from './features/chat';
import { createForecast } from './features/forecast';
import { createNowcast } from './features/nowcast';
import { createPlaces } from './features/places';
import { createPush } from './features/push';
import { createService } from './features/service';
import { createSummaries } from './features/summaries';
import { createSync } from './features/sync';
import { createVoice } from './features/voice';
import { createWarnings } from './features/warnings';
import { createWebcams } from './features/webcams';
import type { Database } from './platform/database';
import { createApi } from './platform/http/api';
import { createHttpServer } from './platform/http/server';
import { refuseUnknownRoute } from './platform/http/unknown-route';
import { serveWebApp } from './platform/http/web-app';
import type { Jobs } from './platform/jobs';
import { createNetworkLimits } from './platform/limits';
import type { Log } from './platform/log';
import { createMetrics } from './platform/metrics';
import type { Platform } from './platform/platform';
import { createProviders } from './platform/providers';
import type { Settings } from './settings';

export interface Dependencies extends Adapters {
  settings: Settings;
  db: Database;
  log: Log;
  /** The folder of the web build. Left out where something else serves it. */
  webRoot?: string;
  /** Aborted once the server has been asked to stop. */
  stopping?: AbortSignal;
}

/** Builds each feature and passes it what it needs. Nothing listens or runs yet. */
export async function buildApp({ settings, db, log, webRoot, stopping, now, ...adapters }: Dependencies) {
  const { PUBLIC_URL: publicUrl, APP_SECRET: appSecret } = settings;
  const metrics = createMetrics();
  const server = createHttpServer({
    log,
    now,
    publicUrl,
    trustedProxies: settings.TRUST_PROXY ?? [],
    addressLimitPerMinute: settings.ADDRESS_LIMIT_PER_MINUTE,
  });
  const sessions = createSessions({ db, now, appSecret });
  const api = createApi(server, sessions.authenticate);
  const limitNetworks = createNetworkLimits(settings.ADDRESS_LIMIT_PER_MINUTE, now);
  const platform: Platform = { api, db, now, log, metrics, limitNetworks, publicUrl, appSecret };

  const places = createPlaces(platform);
  const providers = createProviders(platform, settings.ADDRESS_MISSES_PER_HOUR);
  const forecasts = createForecast(platform, { places, providers, sources: adapters.forecastSources });
  const air = createAir(platform, { places, providers, source: adapters.airSource });
  const nowcast = createNowcast(platform, { places, providers, source: adapters.nowcastSource });
  const warnings = createWarnings(platform, { places, providers, sources: adapters.warningSources });
  const { assistant } = createChat(platform, { places, forecasts, warnings, air, nowcast });
  createVoice(platform, { transcriber: adapters.transcriber, settings });
  const webcams = createWebcams(platform, { places, sources: adapters.webcams });

  const { mailer, pushSender } = adapters;
  const accounts = createAccounts(platform, { sessions, mailer, settings });
  const sync = createSync(platform);
  createPush(platform, { pushSender });
  const summaries = createSummaries(platform, {
    settings,
    places,
    forecasts,
    warnings,
    air,
    assistant,
    pushSender,
    mailer,
  });

  const capabilities = {
    email: mailer !== undefined,
    transcription: adapters.transcriber !== undefined,
    webcams: webcams.available,
    push: pushSender.platforms,
    webPushKey: pushSender.webPushKey,
  };
  createService(platform, capabilities, stopping);

  if (webRoot) await server.register(serveWebApp, { root: webRoot });
  else server.setNotFoundHandler(refuseUnknownRoute);

  const jobs: Jobs[] = [providers.jobs, warnings.jobs, accounts.jobs, sync.jobs, webcams.jobs, summaries.jobs];
  return { server, metrics, jobs, features: { places, providers, forecasts, air, nowcast, warnings } };
}
export type App = Awaited<ReturnType<typeof buildApp>>;
