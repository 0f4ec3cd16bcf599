import { type OutputOf, type Position, positionKey, type weatherRoutes } from '@weather/core';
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

interface Definition<Point, Value, Report> {
  shelf: Shelf<Value>;
  pointAt(position: Position): Point;
  /** The answer for a point that no provider covers, which is neither cached nor counted as a miss. */
  uncovered?(point: Point): Report | undefined;
  fetch(point: Point, asker: Asker, previous: Entry<Value> | undefined): Promise<Fetched<Value>>;
  /** `undefined` once the value has run out. */
  present(entry: Entry<Value>, point: Point, now: number): Edition<Report> | undefined;
}

/** Serves a route from a shelf, and gives other features the same reports. */
export function serveReports<Route extends WeatherRoute, Point extends Position, Value>(
  { api, now }: Platform,
  route: Route,
  { shelf, pointAt, uncovered, fetch, present }: Definition<Point, Value, OutputOf<Route, 'response'>>,
): Reports<OutputOf<Route, 'response'>> {
  type Served = Edition<OutputOf<Route, 'response'>> & { send?: PreparedReply };
  const editions = new WeakMap<Entry<Value>, Served>();
  const unavailable = () =>
    new HttpError(
      503,
      'unavailable',
      `${route.summary} cannot be had just now. Try again shortly.`,
      RETRY_AFTER_SECONDS,
    );

  async function load(point: Point, asker: Asker) {
    try {
      return await shelf.get(positionKey(point), asker, (previous) => fetch(point, asker, previous));
    } catch (error) {
      throw error instanceof ProviderError ? unavailable() : error;
    }
  }

  async function editionAt(position: Position, asker: Asker): Promise<Served> {
    const point = pointAt(position);
    const report = uncovered?.(point);
    if (report) return { report };
    const entry = shelf.fresh(positionKey(point)) ?? (await load(point, asker));
    const known = editions.get(entry);
    if (known && (known.until === undefined || now() < known.until)) return known;
    const edition = present(entry, point, now());
    if (!edition) throw unavailable();
    editions.set(entry, edition);
    return edition;
  }

  api.handle<WeatherRoute>(route, async ({ query, network, request, reply }) => {
    const edition = await editionAt(query, network);
    edition.send ??= prepareReply(edition.report);
    return edition.send(request, reply);
  });
  return { at: async (position, asker) => (await editionAt(position, asker)).report };
}
