import { DAY, HOUR, routes, type WarningReport } from '@weather/core';
import type { Jobs } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import type { Providers } from '../../platform/providers';
import { type Asker, type Reports, SUMMARIES } from '../../platform/providers/asker';
import { serveReports } from '../../platform/providers/reports';
import type { PlaceDirectory, Point } from '../places';
import { createPolling } from './polling';
import { reportOf } from './report';
import type { Bulletin, WarningSource } from './source';

export type { Bulletin, WarningSource } from './source';
export { realWarningSources } from './sources';

const REFERENCE_FRESH_MS = 30 * DAY;

interface Needs {
  places: PlaceDirectory;
  providers: Providers;
  sources: WarningSource[];
}

export function createWarnings(
  platform: Platform,
  { places, providers, sources }: Needs,
): Reports<WarningReport> & { jobs: Jobs } {
  const shelf = providers.openShelf<Bulletin>({ name: 'warnings', keepMs: 3 * HOUR, most: 2000, patienceMs: 5000 });
  const references = providers.openShelf<object>({ name: 'warning-reference', keepMs: 365 * DAY, most: 1 });
  const shelfKey = (source: WarningSource, feed: string) => `${source.terms.name}:${feed}`;

  async function remember<Value extends object>(name: string, load: () => Promise<Value>) {
    const entry = await references.get(name, SUMMARIES, async () => ({
      value: await load(),
      freshForMs: REFERENCE_FRESH_MS,
    }));
    return entry.value as Value;
  }

  async function fetchFeed(source: WarningSource, feed: string, asker: Asker) {
    const gate = providers.gateOf(source.terms);
    const value = await gate.call(asker, () => source.fetch(feed, { now: platform.now(), remember }));
    return { value, freshForMs: source.freshForMs };
  }

  const polling = createPolling(platform, sources, (source, feed) =>
    shelf.renew(shelfKey(source, feed), () => fetchFeed(source, feed, SUMMARIES)),
  );

  function supplyFor(point: Point) {
    const source = sources.find((candidate) => candidate.feedAt(point));
    const feed = source?.feedAt(point);
    if (!source || !feed)
      return { uncovered: { covered: false, warnings: [], fetchedAt: new Date(platform.now()).toISOString() } };
    return {
      key: shelfKey(source, feed),
      fetch(asker: Asker) {
        if (source.polled) polling.begin(source, feed);
        return fetchFeed(source, feed, asker);
      },
    };
  }

  const reports = serveReports(platform, routes.warnings, {
    shelf,
    pointAt: places.pointAt,
    supplyFor,
    present: (entry, point, now) => reportOf(entry, point, now, places),
  });
  return { ...reports, jobs: polling.jobs };
}
