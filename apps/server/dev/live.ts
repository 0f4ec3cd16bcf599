import { realSources } from '../src/adapters';
import { runEntry } from '../src/platform/startup';
import { startDevServer } from './dev-server';

await runEntry(() => startDevServer(realSources));
