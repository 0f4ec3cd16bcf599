import * as v from 'valibot';
import { originSetting, urlSetting } from '../../platform/setting-types';

const METEOALARM_FILES = 'https://gitlab.com/meteoalarm-pm-group/documents/-/raw';
const fileSetting = (path: string) => v.optional(urlSetting('https', 'http'), `${METEOALARM_FILES}/${path}`);

export const warningSettings = {
  NWS_URL: v.optional(originSetting, 'https://api.weather.gov'),
  ENVIRONMENT_CANADA_URL: v.optional(originSetting, 'https://api.weather.gc.ca'),
  METEOALARM_URL: v.optional(originSetting, 'https://feeds.meteoalarm.org'),
  // By commit, since a new edition has a new name and may replace the file.
  METEOALARM_REGIONS_URL: fileSetting('b3c9e19227f53f27608d3c25ac69246ef9f0580c/MeteoAlarm_Geocodes_2026_11_13.json'),
  METEOALARM_ALIASES_URL: fileSetting(
    'b6acb3f8de9d2a34692c9409b54c4fae016bdaec/MeteoAlarm_Geocodes-Aliases_2026_11_13.csv',
  ),
};
export type WarningSettings = v.InferOutput<v.ObjectSchema<typeof warningSettings, undefined>>;
