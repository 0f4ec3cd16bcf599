import { setImmediate as letOthersRun } from 'node:timers/promises';
import { JSONParser } from '@streamparser/json';
import { MINUTE } from '@weather/core';
import { parse as parseCsv } from 'csv-parse/sync';
import * as v from 'valibot';
import { ProviderError } from '../../../../platform/providers/errors';
import type { ProviderFetch } from '../../../../platform/providers/fetch';
import { type Outline, OutlineSchema } from '../../outlines';
import type { WarningSettings } from '../../settings';

const DOWNLOAD = { deadlineMs: 2 * MINUTE, mostBytes: 96 * 1024 * 1024 };
const SLICE_BYTES = 32 * 1024;

const RegionSchema = v.object({ properties: v.object({ code: v.string() }), geometry: OutlineSchema });
const AliasesSchema = v.array(v.object({ CODE: v.string(), ALIAS_CODE: v.string(), ALIAS_TYPE: v.string() }));

export interface Regions {
  /** By MeteoAlarm's own code, the EMMA_ID. */
  outlines: Record<string, Outline>;
  /** The regions that another scheme's code stands for, by `scheme:code`. */
  aliases: Record<string, string[]>;
}

/** Region by region: parsed whole, the file's million corners would stall the server and swell its heap. */
async function readOutlines(file: Buffer): Promise<Regions['outlines']> {
  const outlines: Regions['outlines'] = {};
  const parser = new JSONParser({ paths: ['$.features.*'], keepStack: false });
  parser.onValue = ({ value }) => {
    const region = v.safeParse(RegionSchema, value, { abortEarly: true });
    if (region.success) outlines[region.output.properties.code] = region.output.geometry;
  };
  for (let start = 0; start < file.length; start += SLICE_BYTES) {
    parser.write(file.subarray(start, start + SLICE_BYTES));
    await letOthersRun();
  }
  if (!parser.isEnded || Object.keys(outlines).length === 0) throw new ProviderError('The regions are cut or missing');
  return outlines;
}

function readAliases(file: Buffer): Regions['aliases'] {
  const aliases: Regions['aliases'] = {};
  const rows = v.parse(AliasesSchema, parseCsv(file, { bom: true, columns: true, skip_empty_lines: true, trim: true }));
  for (const row of rows) {
    const key = `${row.ALIAS_TYPE}:${row.ALIAS_CODE}`;
    aliases[key] = [...(aliases[key] ?? []), row.CODE];
  }
  return aliases;
}

export async function fetchRegions(settings: WarningSettings, get: ProviderFetch): Promise<Regions> {
  const aliases = readAliases((await get(settings.METEOALARM_ALIASES_URL)).body);
  const outlines = await readOutlines((await get(settings.METEOALARM_REGIONS_URL, DOWNLOAD)).body);
  return { outlines, aliases };
}

/** The scheme matters: FR101 is one region as an EMMA_ID and another as a NUTS3 code. */
export function regionsOfCode({ outlines, aliases }: Regions, scheme: string, code: string): string[] {
  const codes = aliases[`${scheme}:${code}`] ?? (scheme === 'EMMA_ID' ? [code] : []);
  return codes.filter((known) => Object.hasOwn(outlines, known));
}
