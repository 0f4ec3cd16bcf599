import { type Capabilities, routes } from '@weather/core';
import { openApiDocument } from '../../platform/http/open-api';
import { PreparedReply } from '../../platform/http/prepared-reply';
import type { Platform } from '../../platform/platform';
import { handleProbes } from './probes';

/** The routes by which the server describes itself. */
export function createService(platform: Platform, capabilities: Capabilities, stopping?: AbortSignal) {
  const { api, publicUrl } = platform;
  const document = new PreparedReply(openApiDocument(routes, publicUrl));
  api.handle(routes.openApi, ({ request, reply }) => document.send(request, reply));
  api.handle(routes.capabilities, () => capabilities);
  handleProbes(platform, stopping);
}
