import { Agent, type Dispatcher } from 'undici';
import { GATEWAY_DEADLINE_MS, type PushOutcome } from './push-sender';

const MOST_REPLY_BYTES = 64 * 1024;

export const createGatewayAgent = (ca?: string) =>
  new Agent({
    connect: { ca },
    headersTimeout: GATEWAY_DEADLINE_MS,
    bodyTimeout: GATEWAY_DEADLINE_MS,
    maxResponseSize: MOST_REPLY_BYTES,
  });

export type Reply = Pick<Dispatcher.ResponseData, 'statusCode' | 'headers'>;

/** `Retry-After` holds either seconds or a date. */
export function retryAfterMs({ headers }: Reply, now: number): number | undefined {
  const text = String(headers['retry-after']);
  const wait = /^\d+$/.test(text) ? Number(text) * 1000 : Date.parse(text) - now;
  return wait > 0 ? wait : undefined;
}

/** What a refusal means when it says nothing against the token. */
export function failureOf(reply: Reply, now: number, reason = `HTTP ${reply.statusCode}`): PushOutcome {
  const passes = reply.statusCode === 408 || reply.statusCode === 429 || reply.statusCode >= 500;
  return passes ? { status: 'transient', reason, retryAfterMs: retryAfterMs(reply, now) } : { status: 'fault', reason };
}
