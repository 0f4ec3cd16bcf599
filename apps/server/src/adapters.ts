import { type AirSource, realAirSource } from './features/air';
import { type ForecastSource, realForecastSources } from './features/forecast';
import { type NowcastSource, realNowcastSource } from './features/nowcast';
import { createPushSender, type PushSender } from './features/push';
import { realTranscriber, type Transcriber } from './features/voice';
import { realWarningSources, type WarningSource } from './features/warnings';
import { realWebcamSources, type WebcamSources } from './features/webcams';
import type { Clock } from './platform/clock';
import type { Log } from './platform/log';
import type { Mailer } from './platform/mail/mailer';
import { createSmtpMailer } from './platform/mail/smtp-mailer';
import { createProviderFetch } from './platform/providers/fetch';
import { userAgentOf } from './platform/providers/settings';
import type { Settings } from './settings';

interface Sources {
  forecastSources: ForecastSource[];
  airSource: AirSource;
  nowcastSource: NowcastSource;
  warningSources: WarningSource[];
  webcams: WebcamSources;
}

/** Everything that reaches outside the server and its database. An entry point hands these in. */
export interface Adapters extends Sources {
  now: Clock;
  mailer: Mailer | undefined;
  pushSender: PushSender;
  transcriber: Transcriber | undefined;
}

export async function realSources(settings: Settings, log: Log): Promise<Sources> {
  const userAgent = userAgentOf(settings);
  const get = createProviderFetch({ userAgent });
  return {
    forecastSources: realForecastSources(settings, get, log),
    airSource: realAirSource(settings, get),
    warningSources: realWarningSources(settings, get, log),
    webcams: realWebcamSources(settings, userAgent, log),
    nowcastSource: realNowcastSource(settings, get),
  };
}

export async function realAdapters(settings: Settings, log: Log): Promise<Adapters> {
  return {
    ...(await realSources(settings, log)),
    now: Date.now,
    mailer: createSmtpMailer(settings, log),
    transcriber: realTranscriber(settings, log),
    pushSender: createPushSender(settings, log, { now: Date.now }),
  };
}
