import type { Adapters } from '../src/adapters';
import type { Clock } from '../src/platform/clock';
import { createFakeMailer } from './fake-mailer';
import { createFakePushSender } from './fake-push-sender';
import { fakeTranscriber } from './fake-transcriber';
import { sampleAirSource } from './weather/air-source';
import { sampleForecastSource } from './weather/forecast-source';
import { sampleNowcastSource } from './weather/nowcast-source';
import { sampleWarningSource } from './weather/warning-source';
import { sampleWebcam } from './webcam/sample-webcam';

/** Adapters that need no key and no internet, for the dev server and the tests. */
export function createStandIns(now: Clock) {
  return {
    now,
    forecastSources: [sampleForecastSource(now)],
    airSource: sampleAirSource(now),
    nowcastSource: sampleNowcastSource(now),
    warningSources: [sampleWarningSource(now)],
    webcams: sampleWebcam(now),
    pushSender: createFakePushSender(),
    mailer: createFakeMailer(),
    transcriber: fakeTranscriber,
  } satisfies Adapters;
}
