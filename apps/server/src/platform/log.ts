import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/** An error whose message we wrote ourselves, with nothing personal in it. */
export class LoggableError extends Error {}

/** Libraries put addresses, queries and row values in their messages, so only ours are logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: error instanceof LoggableError ? error.message : undefined,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack
      ?.replace(error.message, '')
      .match(/(?<=^\s+at ).*/gm)
      ?.slice(0, 5),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** Log an error as `{ err }`. */
export const createLog = (level: string, destination?: DestinationStream): Log =>
  pino(
    { level, base: null, serializers: { err: describeError, req: () => undefined, res: () => undefined } },
    destination,
  );
