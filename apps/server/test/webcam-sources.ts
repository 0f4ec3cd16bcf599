import { realWebcamSources } from '../src/features/webcams';

/** For `startTestApp`: the real webcam sources. Every address in their settings must be on loopback. */
export const realWebcams = ({ settings, log }) => ({ webcams: realWebcamSources(settings, 'Tests/1.0', log) });

/**
 * The real operators on a made-up internet. `pages` maps an address to JSON, text, or `{ body, modifiedAt }` with
 * a picture's bytes. Any other address fails.
 */
export function createFakeInternet(pages = {}) {
  const asked = [];
  async function download(url, options) {
    asked.push({ url, ...options });
    const page = pages[url];
    if (page === undefined) throw new Error('No such page');
    if (page.body) return { modifiedAt: null, sentAt: null, ...page };
    return {
      body: Buffer.from(typeof page === 'string' ? page : JSON.stringify(page)),
      modifiedAt: null,
      sentAt: null,
    };
  }
  return { pages, asked, download, adapters: (app) => ({ webcams: { ...realWebcams(app).webcams, download } }) };
}
