import * as v from 'valibot';
import { wholeNumberSetting } from '../setting-types';

export const providerSettings = {
  PROVIDER_CONTACT: v.optional(v.pipe(v.string(), v.regex(/^[!-~]+$/, 'must be one email or web address'))),
  ADDRESS_MISSES_PER_HOUR: v.optional(wholeNumberSetting(1), '100'),
};

/** Providers' terms ask for the app's name and a way to reach whoever runs it. */
export const userAgentOf = (settings: { PUBLIC_URL: string; PROVIDER_CONTACT?: string }) =>
  `WeatherForecastChatbot/1.0 (${settings.PROVIDER_CONTACT ?? settings.PUBLIC_URL})`;
