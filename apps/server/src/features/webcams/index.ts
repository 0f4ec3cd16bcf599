import type { Jobs } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import { timeIn } from '../../platform/zones';
import type { PlaceDirectory } from '../places';
import { createCatalogue } from './catalogue';
import { createImportJob } from './catalogue/import-job';
import { serveNearest } from './nearest';
import type { WebcamParts } from './parts';
import { createPictureFetcher } from './pictures/picture-fetcher';
import { createTimelapses } from './pictures/timelapses';
import { createWatch } from './pictures/watch';
import { serveRelay } from './relay';
import { createSites } from './site';
import { hasWebcams, type WebcamSources } from './sources';
import { createWindy } from './windy';

export { realWebcamSources, type WebcamSources } from './sources';

interface Needs {
  places: PlaceDirectory;
  sources: WebcamSources;
}

export function createWebcams(platform: Platform, { places, sources }: Needs): { available: boolean; jobs: Jobs } {
  const catalogue = createCatalogue(platform, sources);
  const fetcher = createPictureFetcher(platform, sources.download);
  const siteOf = createSites(sources.download, platform.now);
  const parts: WebcamParts = {
    cameras: async () => sources.cameras ?? catalogue.current(),
    watch: createWatch(platform, fetcher, siteOf),
    timelapses: createTimelapses(platform, fetcher, siteOf),
    windy: sources.windy && createWindy(platform, siteOf(sources.windy)),
    localTime: (camera, instant) => timeIn(places.pointAt(camera).timezone, instant),
  };
  serveNearest(platform, parts);
  serveRelay(platform, parts);

  const jobs = createImportJob(platform, sources, async () => {
    await catalogue.reload();
    await parts.watch.forgetOld();
  });
  return { available: hasWebcams(sources), jobs };
}
