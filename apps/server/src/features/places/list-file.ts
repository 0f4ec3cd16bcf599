import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Deserializer, Serializer } from 'node:v8';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import { DATA_FOLDER } from '../../data-folder';
import type { NameColumns } from './name-index';

/** A region or a country. */
export interface Area {
  kind: 'region' | 'country';
  countryCode: string;
  label: string;
  /** Of its listed towns together. */
  population: number;
  mainTown: number;
}

/** A town is a row number in these columns. The most populous comes first. */
interface TownColumns {
  id: Uint32Array;
  lat: Int32Array;
  lon: Int32Array;
  population: Uint32Array;
  elevation: Int16Array;
  role: Uint8Array;
  /** Into `zones`. */
  zone: Uint16Array;
  /** Both into `areas`. A town without a region has its country as one. */
  region: Uint16Array;
  country: Uint16Array;
  /** Of each town's part of `labels`. */
  labelLength: Uint16Array;
  labels: string;
}

/** The bundled list. It is kept in columns, which load without parsing and cost the collector nothing. */
export interface PlaceList {
  towns: TownColumns;
  areas: Area[];
  zones: string[];
  townNames: NameColumns;
  areaNames: NameColumns;
}

export const Role = { town: 0, capital: 1, neighbourhood: 2 } as const;
export const STEPS_PER_DEGREE = 10_000;
export const UNKNOWN_ELEVATION = -9999;

const FILE = fileURLToPath(new URL('places.bin.br', DATA_FOLDER));
const PACKING_QUALITY = 10;
/** Room for the whole list in one piece, which goes back to the system afterwards as small pieces would not. */
const UNPACKED_BYTES = 48 * 2 ** 20;

export function readList(): PlaceList {
  // Unlike `v8.deserialize`, this copies the columns out and so lets go of the unpacked file.
  const reader = new Deserializer(brotliDecompressSync(readFileSync(FILE), { chunkSize: UNPACKED_BYTES }));
  reader.readHeader();
  return reader.readValue();
}

export function writeList(list: PlaceList): void {
  const writer = new Serializer();
  writer.writeHeader();
  writer.writeValue(list);
  const params = { [constants.BROTLI_PARAM_QUALITY]: PACKING_QUALITY };
  writeFileSync(`${FILE}.new`, brotliCompressSync(writer.releaseBuffer(), { params }));
  renameSync(`${FILE}.new`, FILE);
}
