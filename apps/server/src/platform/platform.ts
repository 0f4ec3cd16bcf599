import type { Clock } from './clock';
import type { Database } from './database';
import type { Api } from './http/api';
import type { LimitNetworks } from './limits';
import type { Log } from './log';
import type { Metrics } from './metrics';

/** What every feature is built on. */
export interface Platform {
  api: Api;
  db: Database;
  now: Clock;
  log: Log;
  metrics: Metrics;
  /** Gives a guard that holds each network address to a limit. */
  limitNetworks: LimitNetworks;
  /** An origin, with no last slash. */
  publicUrl: string;
  appSecret: string;
}
