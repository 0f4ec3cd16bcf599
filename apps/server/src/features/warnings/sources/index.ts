import type { Log } from '../../../platform/log';
import type { ProviderFetch } from '../../../platform/providers/fetch';
import type { ForecastSettings } from '../../forecast';
import type { WarningSettings } from '../settings';
import type { WarningSource } from '../source';
import { environmentCanadaSource } from './environment-canada';
import { metAlertsSource } from './met-norway';
import { meteoAlarmSource } from './meteoalarm/source';
import { nwsSource } from './nws';

export const realWarningSources = (
  settings: WarningSettings & ForecastSettings,
  get: ProviderFetch,
  log: Log,
): WarningSource[] => [
  nwsSource(settings.NWS_URL, get),
  environmentCanadaSource(settings.ENVIRONMENT_CANADA_URL, get),
  metAlertsSource(settings.MET_NORWAY_URL, get),
  meteoAlarmSource(settings, get, log),
];
