import which from 'which';
import { StartupError } from '../apps/server/src/platform/startup';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const path = (CHROMIUM_PATH ? [CHROMIUM_PATH] : NAMES)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!path)
    throw new StartupError('Chromium was not found. Put it on your PATH, or set CHROMIUM_PATH to its program.');
  return path;
}

/** No name but localhost resolves, so the browser reaches no other machine. */
export const chromiumOptions = (...args: string[]) => ({
  executablePath: findChromium(),
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    '--disable-gpu',
    '--disable-quic',
    ...args,
  ],
});
