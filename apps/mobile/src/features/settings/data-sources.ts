const CC_BY = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };

/** Warnings and webcams come from many hands, so each is credited where it is shown. */
export const DATA_SOURCES = [
  {
    topic: 'forecasts',
    links: [
      { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' },
      { name: 'MET Norway', url: 'https://www.met.no/en' },
      CC_BY,
    ],
  },
  {
    topic: 'air',
    links: [
      { name: 'Copernicus Atmosphere Monitoring Service', url: 'https://atmosphere.copernicus.eu/' },
      { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' },
      CC_BY,
    ],
  },
  { topic: 'places', links: [{ name: 'GeoNames', url: 'https://www.geonames.org/' }, CC_BY] },
  {
    topic: 'symbols',
    links: [
      { name: 'Meteocons, Bas Milius', url: 'https://github.com/basmilius/meteocons' },
      { name: 'MIT', url: 'https://opensource.org/license/mit' },
    ],
  },
] as const;
