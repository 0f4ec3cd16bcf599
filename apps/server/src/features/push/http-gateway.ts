import { Agent, type Dispatcher } from 'undici';
import { retryAfterMs } from '../../platform/retry-after';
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

/** What a refusal means when it says nothing against the token. */
export function failureOf(reply: Reply, now: number, reason = `HTTP ${reply.statusCode}`): PushOutcome {
  const isTransient = reply.statusCode === 408 || reply.statusCode === 429 || reply.statusCode >= 500;
  if (!isTransient) return { status: 'fault', reason };
  return { status: 'transient', reason, retryAfterMs: retryAfterMs(reply.headers['retry-after'], now) };
}
