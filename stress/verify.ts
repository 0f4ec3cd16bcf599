import { setTimeout as sleep } from 'node:timers/promises';

/** Prints whether a claim holds, beside what was seen. One that does not fails the run. */
export function verify(claim, holds, seen = '') {
  const detail = typeof seen === 'string' ? seen : JSON.stringify(seen);
  console.log(`  ${holds ? 'holds ' : 'FAILED'}  ${claim}${detail && `: ${detail}`}`);
  if (!holds) process.exitCode = 1;
}

export function countBy(items, keyOf = (item) => item) {
  const counts = {};
  for (const key of items.map(keyOf)) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

/** Whether the condition comes to hold in that time. */
export async function eventually(ms, condition, intervalMs = 200) {
  const deadline = Date.now() + ms;
  while (!(await condition())) {
    if (Date.now() > deadline) return false;
    await sleep(intervalMs);
  }
  return true;
}
