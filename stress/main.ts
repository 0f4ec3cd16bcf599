import { MINUTE } from '@weather/core';
import { runEntry } from '../apps/server/src/platform/startup';
import { unlessLate } from '../apps/server/src/platform/within';
import { run } from '../scripts/run';
import { startFleet } from './fleet';
import { outages } from './outages';
import { overload } from './overload';
import { shutdown } from './shutdown';
import { allSummariesArrive } from './summaries';
import { sweeps } from './sweeps';
import { verify } from './verify';

const LONGEST_RUN_MS = 10 * MINUTE;

// In this order: the outages kill one server, and the rest is asked of the other, which is never restarted.
const PARTS = {
  'One caller sweeps': sweeps,
  'Outages under a mixed load': outages,
  'Ten times the load': overload,
  'The summaries that fell due in the outages': allSummariesArrive,
  SIGTERM: shutdown,
};

async function runParts(fleet) {
  for (const [title, part] of Object.entries(PARTS)) {
    console.log(`\n${title}`);
    await part(fleet);
  }
  return true;
}

await runEntry(async () => {
  if (!process.env.BUILD_FOLDER) await run('tsx', ['scripts/build.ts']);
  const fleet = await startFleet();
  const finished = await unlessLate(LONGEST_RUN_MS, runParts(fleet)).finally(fleet.close);
  verify('the run ends in its time', finished);
  process.exit();
});
