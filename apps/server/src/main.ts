import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { realAdapters } from './adapters';
import { createLog } from './platform/log';
import { runEntry, StartupError } from './platform/startup';
import { serve } from './serve';
import { readSettings } from './settings';

await runEntry(async () => {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  if (!existsSync(webRoot)) throw new StartupError('The build has no web app. Run "npm run build" to its end.');
  await serve({ settings, log, webRoot, ...(await realAdapters(settings, log)) });
});
