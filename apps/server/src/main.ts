import { fileURLToPath } from 'node:url';
import { realAdapters } from './adapters';
import { createLog } from './platform/log';
import { runEntry } from './platform/startup';
import { serve } from './serve';
import { readSettings } from './settings';

await runEntry(async () => {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  await serve({ settings, log, webRoot, ...(await realAdapters(settings, log)) });
});
