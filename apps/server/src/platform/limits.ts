import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';
import type { Clock } from './clock';
import { rateLimited } from './http/errors';

const MOST_CALLERS = 50_000;

export const USUAL_ADDRESS_LIMIT = 1200;

interface Limit {
  uses: number;
  windowMs: number;
}

/** Counts one use, and throws a 429 if it is one too many. */
type Guard = (key: string) => void;

interface Limiter {
  /** Counts one use. Gives 0 if it is allowed, else the seconds until it will be. */
  spend(key: string): number;
}

/** A fixed-window limit in this server's memory. Past `MOST_CALLERS`, the longest silent is forgotten. */
export function createLimiter({ uses, windowMs, now }: Limit & { now: Clock }): Limiter {
  // Bounded by size, since `max` would set aside a megabyte for each limiter at the start.
  const windows = new LRUCache<string, { used: number; endsAt: number }>({
    maxSize: MOST_CALLERS,
    sizeCalculation: () => 1,
  });
  return {
    spend(key) {
      const time = now();
      let window = windows.get(key);
      if (!window || window.endsAt <= time) {
        window = { used: 0, endsAt: time + windowMs };
        windows.set(key, window);
      }
      return ++window.used <= uses ? 0 : Math.ceil((window.endsAt - time) / 1000);
    },
  };
}

export function createGuard(limit: Limit & { now: Clock }): Guard {
  const { spend } = createLimiter(limit);
  return (key) => {
    const waitSeconds = spend(key);
    if (waitSeconds > 0) throw rateLimited(waitSeconds);
  };
}

/** A deployer raises the address limit where many people share an address, so the features' own limits rise with it. */
export function createNetworkLimits(addressLimitPerMinute: number, now: Clock) {
  const factor = Math.max(1, addressLimitPerMinute / USUAL_ADDRESS_LIMIT);
  return ({ uses, windowMs }: Limit) => createGuard({ uses: uses * factor, windowMs, now });
}
export type LimitNetworks = ReturnType<typeof createNetworkLimits>;

/** What counts as one caller: an IPv4 address, or an IPv6 /64, since a household gets a whole one. */
export function networkOf(address: string): string {
  if (!address.includes(':') || !ipaddr.IPv6.isValid(address)) return address;
  const parsed = ipaddr.IPv6.parse(address);
  return parsed.isIPv4MappedAddress() ? parsed.toIPv4Address().toString() : parsed.parts.slice(0, 4).join(':');
}
