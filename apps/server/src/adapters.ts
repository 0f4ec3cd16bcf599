import type { Clock } from './platform/clock';
import type { Log } from './platform/log';
import type { Settings } from './settings';

/** Everything that reaches outside the server and its database. An entry point hands these in. */
export interface Adapters {
  now: Clock;
}

export async function realAdapters(_settings: Settings, _log: Log): Promise<Adapters> {
  return { now: Date.now };
}
