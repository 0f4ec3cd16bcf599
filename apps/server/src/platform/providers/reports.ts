import { type OutputOf, type Position, positionKey, type weatherRoutes } from '@weather/core';
import { LRUCache } from 'lru-cache';
import { HttpError } from '../http/errors';
import { type PreparedReply, prepareReply } from '../http/prepared-reply';
import type { Platform } from '../platform';
import type { Asker, Reports } from './asker';
import { ProviderError } from './errors';
import type { Entry } from './shared-store';
import type { Fetched, Shelf } from './shelf';

const RETRY_AFTER_SECONDS = 30;

type WeatherRoute = (typeof weatherRoutes)[keyof typeof weatherRoutes];

/** A saved value as callers get it. */
export interface Edition<Report> {
  report: Report;
  /** When time alone will have changed it, as midnight does a forecast. */
  until?: number;
}

interface Supply<Value> {
  /** For a value that many points share. Left out, the point has its own. */
  key?: string;
  fetch(asker: Asker, previous: Entry<Value> | undefined): Promise<Fetched<Value>>;
}

interface Definition<Point, Value, Report> {
  shelf: Shelf<Value>;
  pointAt(position: Position): Point;
  /** Where no provider covers the point, the answer itself: it is neither cached nor counted as a miss. */
  supplyFor(point: Point): Supply<Value> | { uncovered: Report };
  /** `undefined` once the value has run out. */
  present(entry: Entry<Value>, point: Point, now: number): Edition<Report> | undefined;
}

/** Serves a route from a shelf, and gives other features the same reports. */
export function serveReports<Route extends WeatherRoute, Point extends Position, Value>(
  { api, now }: Platform,
  route: Route,
  { shelf, pointAt, supplyFor, present }: Definition<Point, Value, OutputOf<Route, 'response'>>,
): Reports<OutputOf<Route, 'response'>> {
  type Served = Edition<OutputOf<Route, 'response'>> & { fetchedAt: number; send?: PreparedReply };
  const editions = new LRUCache<string, Served>({ max: shelf.most });
  const unavailable = () =>
    new HttpError(
      503,
      'unavailable',
      `${route.summary} cannot be had just now. Try again shortly.`,
      RETRY_AFTER_SECONDS,
    );

  async function load(key: string, { fetch }: Supply<Value>, asker: Asker) {
    try {
      return await shelf.get(key, asker, (previous) => fetch(asker, previous));
    } catch (error) {
      throw error instanceof ProviderError ? unavailable() : error;
    }
  }

  async function editionAt(position: Position, asker: Asker): Promise<Served> {
    const point = pointAt(position);
    const supply = supplyFor(point);
    if ('uncovered' in supply) return { report: supply.uncovered, fetchedAt: now() };
    const pointKey = positionKey(point);
    const key = supply.key ?? pointKey;
    const entry = shelf.fresh(key) ?? (await load(key, supply, asker));

    const known = editions.get(pointKey);
    if (known?.fetchedAt === entry.fetchedAt && (known.until === undefined || now() < known.until)) return known;
    const edition = present(entry, point, now());
    if (!edition) throw unavailable();
    const served = { ...edition, fetchedAt: entry.fetchedAt };
    editions.set(pointKey, served);
    return served;
  }

  api.handle<WeatherRoute>(route, async ({ query, network, request, reply }) => {
    const edition = await editionAt(query, network);
    edition.send ??= prepareReply(edition.report);
    return edition.send(request, reply);
  });
  return { at: async (position, asker) => (await editionAt(position, asker)).report };
}
