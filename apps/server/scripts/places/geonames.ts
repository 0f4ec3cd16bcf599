import { join } from 'node:path';
import { UNKNOWN_ELEVATION } from '../../src/features/places/list-file';
import { CORRECTED_POPULATIONS } from './corrected-populations';
import { CORRECTED_REGIONS, regionKeyOf, TAIWAN_REGIONS } from './corrected-regions';
import { readRows } from './rows';

// The columns are described in https://download.geonames.org/export/dump/readme.txt

export interface TaggedName {
  /** A language, `abbr`, or empty. */
  tag: string;
  name: string;
  preferred: boolean;
  short: boolean;
  /** A nickname or a former name: searched, but never shown. */
  informal: boolean;
}

export interface Named {
  id: number;
  name: string;
  countryCode: string;
  untagged: string[];
  tagged: TaggedName[];
}
export type Town = ReturnType<typeof toTown>;
export type Region = ReturnType<typeof toRegion>;
export type Country = ReturnType<typeof toCountry>;
export interface Dump {
  towns: Town[];
  regions: Region[];
  countries: Country[];
}

const LEAST_POPULATION = 1000;
const ADMINISTRATIVE_SEAT = /^PPL(A\d?|C|G)$/;
/** Here main names carry scholars' marks that no road sign has: Hyderābād. */
const PLAINLY_SPELT = ['IN', 'PK', 'BD', 'NP'];
/** Longer tags mark links, postcodes, airport codes and the like. */
const NAME_TAG = /^([a-z]{2,3}(-\w+)?|abbr|)$/;

function named(id = '', name = '', countryCode = '', untagged: string[] = []): Named {
  return { id: Number(id), name, countryCode, untagged: untagged.filter(Boolean), tagged: [] };
}

function toTown(row: string[]) {
  const [id, name, ascii = '', aliases = '', lat, lon, , feature = '', countryCode = '', , region, county] = row;
  const [population, surveyedElevation, modelledElevation, zone = ''] = row.slice(14);
  return {
    ...named(id, PLAINLY_SPELT.includes(countryCode) ? ascii : name, countryCode, [ascii, ...aliases.split(',')]),
    lat: Number(lat),
    lon: Number(lon),
    feature,
    regionKey: CORRECTED_REGIONS[Number(id)] ?? regionKeyOf(countryCode, region, county),
    population: CORRECTED_POPULATIONS[Number(id)] ?? Number(population),
    elevation: Number(surveyedElevation || modelledElevation || UNKNOWN_ELEVATION),
    zone,
  };
}

function toRegion([key = '', name, ascii = '', id]: string[]) {
  const [countryCode, code = ''] = key.split('.');
  return { ...named(id, name, countryCode, [ascii]), key, codes: /^[A-Z]{2,}$/.test(code) ? [code] : [] };
}

function toCountry(row: string[]) {
  const [code = '', longCode = '', , , name] = row;
  const [locales = '', id] = row.slice(15);
  const languages = locales.split(',').map((locale) => locale.replace(/-.*/, ''));
  return { ...named(id, name, code), key: code, codes: [code, longCode], languages: languages.filter(Boolean) };
}

async function addTaggedNames(path: string, places: Map<number, Named>): Promise<void> {
  const rows = await readRows(path, ([, id, tag = '']) => places.has(Number(id)) && NAME_TAG.test(tag));
  for (const [, id, tag = '', name = '', preferred, short, colloquial, historic] of rows) {
    const flags = { preferred: Boolean(preferred), short: Boolean(short), informal: Boolean(colloquial || historic) };
    places.get(Number(id))?.tagged.push({ tag, name: name.trim(), ...flags });
  }
}

export async function readDump(folder: string): Promise<Dump> {
  const towns = (await readRows(join(folder, 'cities500.txt')))
    .map(toTown)
    .filter((town) => town.population >= LEAST_POPULATION || ADMINISTRATIVE_SEAT.test(town.feature));
  const inhabited = new Set(towns.flatMap((town) => [town.countryCode, town.regionKey]));
  const isInhabited = ({ key }: { key: string }) => inhabited.has(key);
  const regionRows = await readRows(join(folder, 'admin1CodesASCII.txt'));
  const regions = [...regionRows, ...TAIWAN_REGIONS].map(toRegion).filter(isInhabited);
  const countries = (await readRows(join(folder, 'countryInfo.txt'))).map(toCountry).filter(isInhabited);

  const places = new Map([...countries, ...regions, ...towns].map((place) => [place.id, place]));
  for (const { key } of countries) await addTaggedNames(join(folder, 'alternatenames', `${key}.txt`), places);
  return { towns, regions, countries };
}
