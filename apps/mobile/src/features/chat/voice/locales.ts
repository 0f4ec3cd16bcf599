import type { Lang } from '@weather/core';

/** The regions in which speech engines know a language, the usual one first. Most have just their own: `pl-PL`. */
const REGIONS: Record<string, readonly [string, ...string[]]> = {
  en: ['US', 'GB', 'AU', 'CA', 'IE', 'IN', 'NZ', 'PH', 'SG', 'ZA'],
  es: ['ES', 'MX', 'US', 'AR', 'CL', 'CO', 'PE', 'VE'],
  ar: ['SA', 'AE', 'DZ', 'EG', 'IQ', 'JO', 'KW', 'LB', 'MA', 'QA', 'TN'],
  zh: ['CN'],
  'zh-Hant': ['TW', 'HK'],
  fr: ['FR', 'BE', 'CA', 'CH'],
  de: ['DE', 'AT', 'CH'],
  pt: ['BR', 'PT'],
  nl: ['NL', 'BE'],
  ja: ['JP'],
  ko: ['KR'],
  hi: ['IN'],
};

/** The language with the device's region, where it is spoken there, and then with its usual one. */
export function localesOf(lang: Lang, deviceRegion: string | null): [string, ...string[]] {
  const [usual, ...others] = REGIONS[lang] ?? [lang.toUpperCase()];
  const localeIn = (region: string) => `${lang.split('-')[0]}-${region}`;
  return deviceRegion && others.includes(deviceRegion) ? [localeIn(deviceRegion), localeIn(usual)] : [localeIn(usual)];
}
