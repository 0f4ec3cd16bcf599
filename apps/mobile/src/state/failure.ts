import type { Failure } from '../services/http';

export type { Failure };

const isFailure = (error: unknown): error is Failure => typeof error === 'object' && error !== null && 'kind' in error;

/** What went wrong in a query or mutation. A fault of our own counts as the service being unavailable. */
export const failureOf = (error: unknown): Failure => (isFailure(error) ? error : { kind: 'unavailable' });
