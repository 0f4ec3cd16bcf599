import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, resolve } from 'node:path';
import { StartupError } from '../apps/server/src/platform/startup';

export const ROOT = resolve(import.meta.dirname, '..');
export const MOBILE = resolve(ROOT, 'apps/mobile');

/** Keeps Expo's tools from calling their maker or announcing themselves on the network. */
export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs one of the project's tools to its end, and fails if it does. */
export async function run(command: string, args: string[], { cwd = ROOT, env = {} } = {}): Promise<void> {
  const PATH = [resolve(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const child = spawn(command, args, { cwd, stdio: 'inherit', env: { ...process.env, PATH, ...env } });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new StartupError(`"${command} ${args.join(' ')}" failed.`);
}
