import * as v from 'valibot';
import { ProviderError, ProviderOutage, ProviderRefusal, ProviderTimeout } from './errors';

export const PROVIDER_DEADLINE_MS = 4000;
const MOST_BYTES = 4 * 1024 * 1024;
export const NOT_MODIFIED = 304;

interface Options {
  /** For the whole reply, not only its headers. */
  deadlineMs?: number;
  /** After decompression. */
  mostBytes?: number;
  headers?: Record<string, string>;
}

interface ProviderReply {
  status: number;
  headers: Headers;
  body: Buffer;
}

/** For addresses from the settings alone: it does not keep away from private networks. */
export type ProviderFetch = (url: string, options?: Options) => Promise<ProviderReply>;

async function readBody({ body }: Response, mostBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > mostBytes) throw new ProviderError('The reply is too large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export function createProviderFetch({ userAgent }: { userAgent: string }): ProviderFetch {
  return async (url, { deadlineMs = PROVIDER_DEADLINE_MS, mostBytes = MOST_BYTES, headers } = {}) => {
    const signal = AbortSignal.timeout(deadlineMs);
    try {
      const response = await fetch(url, { signal, headers: { 'user-agent': userAgent, ...headers } });
      if (!response.ok && response.status !== NOT_MODIFIED) {
        await response.body?.cancel();
        throw new ProviderRefusal(response.status, response.headers.get('retry-after'));
      }
      return { status: response.status, headers: response.headers, body: await readBody(response, mostBytes) };
    } catch (cause) {
      if (cause instanceof ProviderError) throw cause;
      if (signal.aborted) throw new ProviderTimeout('The provider did not answer in time');
      throw new ProviderOutage('The provider cannot be reached', { cause });
    }
  };
}

export function readJson<Schema extends v.GenericSchema>(schema: Schema, reply: ProviderReply): v.InferOutput<Schema> {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), reply.body.toString(), { abortEarly: true });
  if (result.success) return result.output;
  throw new ProviderError(`The reply cannot be read at ${v.getDotPath(result.issues[0]) ?? 'all'}`);
}

/** Parameters with no value are left out. */
export function withQuery(address: string, query: Record<string, string | number | null | undefined>): string {
  const url = new URL(address);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined && value !== null) url.searchParams.set(name, String(value));
  }
  return url.href;
}
