import http from 'node:http';
import https from 'node:https';
import axios from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

interface DownloadOptions {
  /** The deployer named this address, so its origin may be a private one. No other origin ever may. */
  trusted?: boolean;
  mostBytes: number;
  signal: AbortSignal;
  headers?: Record<string, string>;
}

export interface Downloaded {
  body: Buffer;
  /** The reply's Last-Modified and Date. */
  modifiedAt: number | null;
  sentAt: number | null;
}

export type Download = (url: string, options: DownloadOptions) => Promise<Downloaded>;

const MOST_REDIRECTS = 3;
const POOL = { keepAlive: true, timeout: 5000 };

function timeOf(header: unknown): number | null {
  const time = Date.parse(String(header));
  return Number.isNaN(time) ? null : time;
}

/** The filtering agents judge the address that a name resolves to, as they connect to it. */
export function createDownload(userAgent: string): Download {
  const publicOnly = { http: new RequestFilteringHttpAgent(POOL), https: new RequestFilteringHttpsAgent(POOL) };
  const anywhere = { http: new http.Agent(POOL), https: new https.Agent(POOL) };

  return async (url, { trusted, mostBytes, signal, headers = {} }) => {
    const agentsFor = (hop: string) => (trusted && new URL(hop).origin === new URL(url).origin ? anywhere : publicOnly);
    const reply = await axios.get<Buffer>(url, {
      httpAgent: agentsFor(url).http,
      httpsAgent: agentsFor(url).https,
      beforeRedirect(next) {
        next.agents = agentsFor(next.href);
      },
      // A proxy would connect on our behalf, past the agents.
      proxy: false,
      maxRedirects: MOST_REDIRECTS,
      maxContentLength: mostBytes,
      responseType: 'arraybuffer',
      headers: { accept: '*/*', 'user-agent': userAgent, ...headers },
      sensitiveHeaders: Object.keys(headers),
      signal,
    });
    return {
      body: reply.data,
      modifiedAt: timeOf(reply.headers['last-modified']),
      sentAt: timeOf(reply.headers.date),
    };
  };
}
