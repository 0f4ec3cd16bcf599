import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { DAY, HOUR, MINUTE } from '@weather/core';
import { startLoopback } from './loopback';

const MEGABYTE = 1024 * 1024;

/** Starts as a JPEG does, and differs with each name. */
export const picture = (name) => Buffer.concat([Buffer.from('ffd8ffe000104a46494600', 'hex'), Buffer.from(name)]);

/** Each kind of camera, as its reply. `at` is when the cameras were started. */
const KINDS = {
  fresh: ({ id, at }) => ({ body: picture(id), modifiedAt: at - 5 * MINUTE }),
  recent: ({ id, at }) => ({ body: picture(id), modifiedAt: at - 40 * MINUTE }),
  old: ({ id, at }) => ({ body: picture(id), modifiedAt: at - 3 * HOUR }),
  offline: ({ id, at }) => ({ body: picture(id), modifiedAt: at - 3 * DAY }),
  abandoned: ({ id, at }) => ({ body: picture(id), modifiedAt: at - 2000 * DAY }),
  running: ({ id, now }) => ({ body: picture(`${id} ${now}`), modifiedAt: now - MINUTE }),
  undated: ({ id }) => ({ body: picture(id) }),
  from1970: ({ id }) => ({ body: picture(id), modifiedAt: 0 }),
  fromTomorrow: ({ id, at }) => ({ body: picture(id), modifiedAt: at + DAY }),
  /** One picture for ever, dated by each request. */
  frozen: ({ id, now }) => ({ body: picture(id), modifiedAt: now }),
  /** One picture for ever, in a file that is written again and again. */
  rewritten: ({ id, now }) => ({ body: picture(id), modifiedAt: now - 2 * MINUTE }),
  card: ({ street, at }) => ({ body: picture(`unavailable in ${street}`), modifiedAt: at - MINUTE }),
  knownCard: ({ id }) => ({ body: Buffer.concat([picture(id)], 15_136) }),
  missing: ({ id }) => ({ status: 404, body: picture(id) }),
  hanging: () => undefined,
  endless: ({ id, at }) => ({ body: picture(id), modifiedAt: at - MINUTE, neverEnds: true }),
  huge: ({ id, at }) => ({ body: Buffer.concat([picture(id)], 6 * MEGABYTE), modifiedAt: at - MINUTE }),
  hugeUnzipped: ({ id }) => ({
    body: gzipSync(Buffer.concat([picture(id)], 6 * MEGABYTE)),
    headers: { 'content-encoding': 'gzip' },
  }),
  page: ({ id, at }) => ({ body: `<html>${id}</html>`, modifiedAt: at - MINUTE }),
  drawing: ({ id, at }) => ({ body: `<svg xmlns="http://www.w3.org/2000/svg" id="${id}"/>`, modifiedAt: at - MINUTE }),
  empty: ({ at }) => ({ body: '', modifiedAt: at - MINUTE }),
};

/**
 * Serves cameras on loopback, and writes their list. Each street is out of the others' reach, and names its cameras
 * from the nearest on, by kind or by a function like those above. A camera's id is "street:index".
 */
export async function startCameras(streets, now = Date.now) {
  const at = now();
  const requests = [];
  const server = await startLoopback((request, response) => {
    const id = decodeURIComponent(request.url.slice(1));
    requests.push({ id, headers: request.headers });
    const [street, index] = id.split(':');
    const camera = streets[street][index];
    const reply = (KINDS[camera] ?? camera)({ id, street, at, now: now() });
    if (!reply) return;
    response.writeHead(reply.status ?? 200, {
      'content-type': 'image/jpeg',
      date: new Date(now()).toUTCString(),
      ...(reply.modifiedAt !== undefined && { 'last-modified': new Date(reply.modifiedAt).toUTCString() }),
      ...reply.headers,
    });
    response[reply.neverEnds ? 'write' : 'end'](reply.body);
  });

  const lonOf = (street) => Object.keys(streets).indexOf(street) * 2;
  const rows = Object.entries(streets).flatMap(([street, cameras]) =>
    cameras.map((_, index) => ({
      id: `${street}:${index}`,
      title: `Camera ${index}`,
      lat: 48 + (index + 1) / 100,
      lon: lonOf(street),
      operator: 'Town hall',
      imageUrl: `${server.url}/${street}:${index}`,
    })),
  );
  const folder = mkdtempSync(join(tmpdir(), 'cameras-'));
  const list = join(folder, 'cameras.jsonl');
  writeFileSync(list, rows.map((row) => JSON.stringify(row)).join('\n'));

  return {
    at,
    url: server.url,
    env: { WEBCAM_OPERATORS: 'none', WEBCAM_LIST: list },
    nearestPath: (street) => `/webcams/nearest?lat=48&lon=${lonOf(street)}`,
    requestsTo: (id) => requests.filter((request) => request.id === id),
    async close() {
      rmSync(folder, { recursive: true });
      await server.close();
    },
  };
}
