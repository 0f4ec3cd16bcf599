import ipaddr from 'ipaddr.js';
import * as v from 'valibot';
import { accountSettings } from './features/accounts/settings';
import { forecastSettings } from './features/forecast/settings';
import { pushSettings } from './features/push/settings';
import { summarySettings } from './features/summaries/settings';
import { voiceSettings } from './features/voice/settings';
import { warningSettings } from './features/warnings/settings';
import { webcamSettings } from './features/webcams/settings';
import { USUAL_ADDRESS_LIMIT } from './platform/limits';
import { mailSettings } from './platform/mail/settings';
import { providerSettings } from './platform/providers/settings';
import { listSetting, originSetting, portSetting, urlSetting, wholeNumberSetting } from './platform/setting-types';
import { parseSettings } from './platform/startup';

const proxyAddress = v.pipe(
  v.string(),
  v.check((text) => ipaddr.isValid(text) || ipaddr.isValidCIDR(text), 'must be an IP address or range, or none'),
);

const SettingsSchema = v.pipe(
  v.object({
    DATABASE_URL: urlSetting('postgres', 'postgresql'),
    PUBLIC_URL: v.pipe(
      originSetting,
      v.transform((url) => new URL(url).origin),
    ),
    APP_SECRET: v.pipe(v.string(), v.minLength(32, 'must have 32 or more characters, as from "openssl rand -hex 32"')),
    TRUST_PROXY: v.optional(listSetting(proxyAddress)),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(portSetting, '3000'),
    METRICS_HOST: v.optional(v.string(), '127.0.0.1'),
    METRICS_PORT: v.optional(portSetting),
    DRAIN_SECONDS: v.optional(wholeNumberSetting(0, 300), '0'),
    ADDRESS_LIMIT_PER_MINUTE: v.optional(wholeNumberSetting(1), String(USUAL_ADDRESS_LIMIT)),
    LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'), 'info'),
    ...providerSettings,
    ...forecastSettings,
    ...warningSettings,
    ...mailSettings,
    ...accountSettings,
    ...webcamSettings,
    ...pushSettings,
    ...summarySettings,
    ...voiceSettings,
  }),
  v.check(
    (settings) => settings.TRUST_PROXY !== undefined || !settings.PUBLIC_URL.startsWith('https:'),
    "With an https PUBLIC_URL, set TRUST_PROXY to your proxy's addresses, or to none",
  ),
);
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const readSettings = (env: NodeJS.ProcessEnv): Settings => parseSettings(SettingsSchema, env);
