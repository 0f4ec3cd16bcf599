import { MINUTE, type OutputOf, type Position, positionKey, type weatherRoutes } from '@weather/core';
import { LRUCache } from 'lru-cache';
import { HttpError } from '../http/errors';
import { PreparedReply } from '../http/prepared-reply';
import type { Platform } from '../platform';
import type { Asker, Reports } from './asker';
import type { Entry } from './entry';
import { ProviderError } from './errors';
import type { Fetched, Shelf } from './shelf';

const RETRY_AFTER_SECONDS = 30;

type WeatherRoute = (typeof weatherRoutes)[keyof typeof weatherRoutes];
type ReportOf<Route extends WeatherRoute> = OutputOf<Route, 'response'> & object;

/** A saved value as callers get it. */
export interface Edition<Report> {
  report: Report;
  /** When time alone will have changed it, as midnight does a forecast. */
  until?: number;
}

interface Supply<Value extends object> {
  /** For a value that many points share. Left out, the point has its own. */
  key?: string;
  fetch(asker: Asker, previous: Entry<Value> | undefined): Promise<Fetched<Value>>;
}

interface Definition<Point, Value extends object, Report> {
  shelf: Shelf<Value>;
  pointAt(position: Position): Point;
  /** Where no provider covers the point, the answer that all such points get. It costs no miss. */
  supplyFor(point: Point): Supply<Value> | { uncovered: Report };
  /** `undefined` once the value has run out. */
  present(entry: Entry<Value>, point: Point, now: number): Edition<Report> | undefined;
}

const unavailable = ({ summary }: WeatherRoute) =>
  new HttpError(503, 'unavailable', `${summary} cannot be had just now. Try again shortly.`, RETRY_AFTER_SECONDS);

/** Serves a route from a shelf, and gives other features the same reports. */
export function serveReports<Route extends WeatherRoute, Point extends Position, Value extends object>(
  { api, now }: Platform,
  route: Route,
  { shelf, pointAt, supplyFor, present }: Definition<Point, Value, ReportOf<Route>>,
): Reports<ReportOf<Route>> {
  type Reply = PreparedReply<ReportOf<Route>>;
  const editions = new LRUCache<string, { reply: Reply; version: number; until: number }>({ max: shelf.most });

  async function load(key: string, { fetch }: Supply<Value>, asker: Asker) {
    try {
      return await shelf.get(key, asker, (previous) => fetch(asker, previous));
    } catch (error) {
      throw error instanceof ProviderError ? unavailable(route) : error;
    }
  }

  function prepared(key: string, version: number, edit: () => Edition<ReportOf<Route>> | undefined): Reply {
    const known = editions.get(key);
    if (known?.version === version && now() < known.until) return known.reply;
    const edition = edit();
    if (!edition) throw unavailable(route);
    const reply = new PreparedReply(edition.report);
    editions.set(key, { reply, version, until: edition.until ?? Number.POSITIVE_INFINITY });
    return reply;
  }

  async function replyAt(position: Position, asker: Asker): Promise<Reply> {
    const point = pointAt(position);
    const supply = supplyFor(point);
    if ('uncovered' in supply)
      return prepared('uncovered', Math.floor(now() / MINUTE), () => ({ report: supply.uncovered }));
    const pointKey = positionKey(point);
    const key = supply.key ?? pointKey;
    const entry = shelf.fresh(key) ?? (await load(key, supply, asker));
    return prepared(pointKey, entry.fetchedAt, () => present(entry, point, now()));
  }

  function lastKnown(position: Position) {
    const point = pointAt(position);
    const supply = supplyFor(point);
    const entry = 'uncovered' in supply ? undefined : shelf.lastGood(supply.key ?? positionKey(point));
    return entry && present(entry, point, now())?.report;
  }

  api.handle<WeatherRoute>(route, async ({ query, network, request, reply }) =>
    (await replyAt(query, network)).send(request, reply),
  );
  return { at: async (position, asker) => (await replyAt(position, asker)).body.value(), lastKnown };
}
