import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceLocale {
  /** BCP-47 tags, the favourite first. */
  languages: string[];
  region: string | null;
  /** The system's own setting, where it has one. */
  temperatureUnit: 'celsius' | 'fahrenheit' | null;
  uses24HourClock: boolean;
}

const writes24Hours = (tag: string) => !new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions().hour12;

export function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ languageTag, regionCode, temperatureUnit, measurementSystem }] = locales;
  return {
    languages: locales.map((locale) => locale.languageTag),
    region: regionCode,
    // A browser has no such settings, and the library's guess gives Cyprus Fahrenheit.
    temperatureUnit: measurementSystem && temperatureUnit,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? (!regionCode || writes24Hours(languageTag)),
  };
}
