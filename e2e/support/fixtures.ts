import { resolve } from 'node:path';
import { test as base } from '@playwright/test';
import { freePort } from '../../apps/server/test/loopback';
import { startTestApp } from '../../apps/server/test/test-app';

export { expect } from '@playwright/test';

export const WEB_ROOT = resolve(process.env.BUILD_FOLDER ?? resolve(import.meta.dirname, '../../dist'), 'web');

/** The production web build, served by the whole server with its stand-ins. Takes `startTestApp`'s options. */
export async function startSite({ env, ...options } = {}) {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const app = await startTestApp({ webRoot: WEB_ROOT, ...options, env: { PUBLIC_URL: url, ...env } });
  await app.server.listen({ host: 'localhost', port });
  function close() {
    app.server.server.closeAllConnections();
    return app.close();
  }
  return { ...app, url, close };
}

export const test = base.extend({
  siteOptions: [{}, { option: true }],
  site: async ({ siteOptions }, use) => {
    const site = await startSite(siteOptions);
    await use(site);
    await site.close();
  },
  baseURL: ({ site }, use) => use(site.url),
});
