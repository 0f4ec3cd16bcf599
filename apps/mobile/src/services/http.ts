import { ErrorBodySchema, type InputOf, type OutputOf, type Route } from '@weather/core';
import * as v from 'valibot';

export type Failure =
  | { kind: 'offline' }
  | { kind: 'timeout' }
  /** The server failed, or its reply could not be read. */
  | { kind: 'unavailable' }
  | { kind: 'busy'; code: string; retryAfterS: number }
  | { kind: 'refused'; status: number; code: string };

export type Input<R extends Route> = { [Part in keyof R & ('params' | 'query' | 'body')]: InputOf<R, Part> } & Extras;
export type Reply<R extends Route> = R extends { response: unknown } ? OutputOf<R, 'response'> : null;
export type Result<Data> = { data: Data; error?: undefined } | { error: Failure; data?: undefined };

interface Extras {
  headers?: Record<string, string>;
  /** Sent as it is, in place of JSON. */
  rawBody?: BodyInit;
}

interface Parts extends Extras {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
}

export interface RequestOptions {
  token?: string | null;
  deadlineMs?: number;
  onServerTime?(time: number): void;
}

const DEFAULT_DEADLINE_MS = 15_000;

function pathOf(route: Route, { params, query = {} }: Parts): string {
  const path = route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params?.[name] ?? ''));
  const given = Object.entries(query).filter((entry): entry is [string, string] => entry[1] !== undefined);
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}

function initOf(route: Route, { body, rawBody, headers }: Parts, token: RequestOptions['token']): RequestInit {
  return {
    method: route.method,
    credentials: 'omit',
    // The page's address may name a place.
    referrerPolicy: 'strict-origin',
    body: body === undefined ? rawBody : JSON.stringify(body),
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && route.access !== 'anonymous' && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  };
}

function refusalOf({ status, headers }: Response, body: unknown): Failure {
  const code = v.is(ErrorBodySchema, body) ? body.error.code : undefined;
  if (status === 429) return { kind: 'busy', code: code ?? '', retryAfterS: Number(headers.get('retry-after')) || 0 };
  return code && status < 500 ? { kind: 'refused', status, code } : { kind: 'unavailable' };
}

function resultOf<R extends Route>(route: R, response: Response, body: unknown): Result<Reply<R>> {
  if (!response.ok) return { error: refusalOf(response, body) };
  if (!route.response) return { data: null as Reply<R> };
  const reply = v.safeParse(route.response, body);
  return reply.success ? { data: reply.output as Reply<R> } : { error: { kind: 'unavailable' } };
}

/** A reply that a cache may have kept carries the time at which it was first sent. */
function serverTimeOf({ headers }: Response): number | undefined {
  const mayBeOld = /max-?age=[1-9]/.test(headers.get('cache-control') ?? '');
  return mayBeOld ? undefined : Date.parse(headers.get('date') ?? '') || undefined;
}

/** Calls a route of our server. It never throws: a failure is part of the result. */
export async function request<R extends Route>(
  serverUrl: string,
  route: R,
  input: Input<R>,
  { token, deadlineMs = DEFAULT_DEADLINE_MS, onServerTime }: RequestOptions = {},
): Promise<Result<Reply<R>>> {
  const deadline = new AbortController();
  const { signal } = deadline;
  const timer = setTimeout(() => deadline.abort(), deadlineMs);
  try {
    const response = await fetch(serverUrl + pathOf(route, input), { ...initOf(route, input, token), signal });
    const serverTime = serverTimeOf(response);
    if (serverTime) onServerTime?.(serverTime);
    const body: unknown = await response.json().catch(() => undefined);
    return signal.aborted ? { error: { kind: 'timeout' } } : resultOf(route, response, body);
  } catch {
    return { error: { kind: signal.aborted ? 'timeout' : 'offline' } };
  } finally {
    clearTimeout(timer);
  }
}
