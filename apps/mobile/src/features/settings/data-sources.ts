const CC_BY = { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const MIT = { label: 'MIT', url: 'https://opensource.org/license/mit' };

const source = (label: string, url: string, licence = CC_BY) => ({ label, url, licence });
const OPEN_METEO = source('Open-Meteo.com', 'https://open-meteo.com/');

/** Warnings and webcams come from many hands, so each is credited where it is shown. */
export const DATA_SOURCES = [
  { topic: 'forecasts', sources: [OPEN_METEO, source('MET Norway', 'https://www.met.no/en')] },
  { topic: 'air', sources: [source('Copernicus (CAMS)', 'https://atmosphere.copernicus.eu/'), OPEN_METEO] },
  { topic: 'places', sources: [source('GeoNames', 'https://www.geonames.org/')] },
  { topic: 'symbols', sources: [source('Meteocons, Bas Milius', 'https://github.com/basmilius/meteocons', MIT)] },
] as const;
