import { MINUTE } from '@weather/core';
import * as v from 'valibot';
import type { Clock } from '../../platform/clock';
import { createLimiter } from '../../platform/limits';
import { LoggableError } from '../../platform/log';
import { createSingleFlight } from '../../platform/single-flight';
import type { Operator, Site } from './camera';
import type { Download, Downloaded } from './download';

const MOST_CATALOGUE_BYTES = 24 * 1024 * 1024;
const CATALOGUE_DEADLINE_MS = 2 * MINUTE;
const MOST_ANSWER_BYTES = 2 * 1024 * 1024;
const ANSWER_DEADLINE_MS = 4000;
const USUAL_CALLS_PER_MINUTE = 120;

/** A list whose rows are kept only if they fit, so that one odd row does not fail a whole catalogue. */
export const rowsOf = <Row>(row: v.GenericSchema<unknown, Row>) =>
  v.pipe(
    v.unknown(),
    // XML gives a lone row in place of a list of one.
    v.transform((rows) =>
      [rows].flat().flatMap((candidate) => {
        const result = v.safeParse(row, candidate);
        return result.success ? [result.output] : [];
      }),
    ),
  );

async function parseXml(text: string): Promise<unknown> {
  // Only imports read XML, so a server that runs none is spared the parser's memory.
  const { XMLParser } = await import('fast-xml-parser');
  const options = { removeNSPrefix: true, ignoreAttributes: false, attributeNamePrefix: '', parseTagValue: false };
  return new XMLParser(options).parse(text);
}

function siteAt(origin: string, get: (url: string) => Promise<{ body: Buffer }>): Site {
  const text = async (path: string) => new TextDecoder().decode((await get(origin + path)).body);
  return {
    origin,
    text,
    json: async (path, schema) => v.parse(schema, JSON.parse(await text(path))),
    xml: async (path, schema) => v.parse(schema, await parseXml(await text(path))),
  };
}

/** For an import, which may read much and take its time. */
export function catalogueSite(
  { origin, headers }: NonNullable<Operator['site']>,
  download: Download,
  stop?: AbortSignal,
) {
  return siteAt(origin, (url) => {
    // Node 20 can collect an `AbortSignal.timeout` that only `any` refers to, and it then never fires.
    const deadline = new AbortController();
    setTimeout(() => deadline.abort(), CATALOGUE_DEADLINE_MS).unref();
    const signal = stop ? AbortSignal.any([deadline.signal, stop]) : deadline.signal;
    return download(url, { trusted: true, mostBytes: MOST_CATALOGUE_BYTES, headers, signal });
  });
}

/** For questions that a caller waits on: brief, shared while in flight, and within each operator's rate. */
export function createSites(download: Download, now: Clock): (operator: Operator) => Site {
  const sites = new WeakMap<Operator, Site>();

  function open({ site }: Operator): Site {
    const calls = createLimiter({ uses: site?.callsPerMinute ?? USUAL_CALLS_PER_MINUTE, windowMs: MINUTE, now });
    const inFlight = createSingleFlight<Downloaded>();
    async function ask(url: string) {
      if (calls.spend('all')) throw new LoggableError("A webcam operator's rate limit is reached");
      const signal = AbortSignal.timeout(ANSWER_DEADLINE_MS);
      return download(url, { trusted: true, mostBytes: MOST_ANSWER_BYTES, headers: site?.headers, signal });
    }
    return siteAt(site?.origin ?? '', (url) => inFlight.run(url, () => ask(url)));
  }

  return (operator) => {
    const site = sites.get(operator) ?? open(operator);
    sites.set(operator, site);
    return site;
  };
}
export type Sites = ReturnType<typeof createSites>;
