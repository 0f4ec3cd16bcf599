import type { Credit } from '@weather/core';

export const CC_BY = { licence: 'CC BY 4.0', licenceUrl: 'https://creativecommons.org/licenses/by/4.0/' };

export const OPEN_METEO_CREDIT: Credit = { name: 'Open-Meteo.com', url: 'https://open-meteo.com/', ...CC_BY };
export const MET_NORWAY_CREDIT: Credit = { name: 'MET Norway', url: 'https://www.met.no/en', ...CC_BY };
