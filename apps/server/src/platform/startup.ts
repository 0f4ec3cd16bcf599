import * as v from 'valibot';

/** A reason not to start, worded as the one line that tells its reader what to do. */
export class StartupError extends Error {}

/** Runs an entry point. A `StartupError` ends the process with its line and no stack trace. */
export async function runEntry(start: () => Promise<unknown>): Promise<void> {
  try {
    await start();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

/** A setting that is empty counts as not set. Values are never echoed, since some are secret. */
export function parseSettings<Schema extends v.GenericSchema>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): v.InferOutput<Schema> {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const result = v.safeParse(schema, Object.fromEntries(given), { abortPipeEarly: true });
  if (result.success) return result.output;
  const faults = result.issues.map((issue) =>
    `${v.getDotPath(issue) ?? ''} ${issue.input === undefined ? 'must be set' : issue.message}`.trim(),
  );
  throw new StartupError(`${faults.join('; ')}. The settings are listed in docs/deploying.md.`);
}

export function explainListenFailure(error: unknown, port: number, setting: string): unknown {
  const { code, syscall } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE')
    return new StartupError(`Port ${port} is busy. Stop what is using it, or set ${setting} to a free port.`);
  if (code === 'EACCES')
    return new StartupError(`This user may not open port ${port}. Set ${setting} to one above 1023.`);
  if (syscall === 'listen' || syscall === 'getaddrinfo')
    return new StartupError(`HOST is not an address of this machine (${code}). Set it to one, or to 0.0.0.0 for all.`);
  return error;
}
