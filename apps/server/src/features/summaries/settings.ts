import * as v from 'valibot';
import { portSetting } from '../../platform/setting-types';

export const summarySettings = {
  BOUNCE_SMTP_PORT: v.optional(portSetting),
  BOUNCE_DOMAIN: v.optional(v.pipe(v.string(), v.regex(/^[\w.-]+$/, 'must be a domain name'))),
};

export interface SummarySettings {
  HOST: string;
  ADDRESS_MISSES_PER_HOUR: number;
  BOUNCE_SMTP_PORT?: number;
  BOUNCE_DOMAIN?: string;
}
