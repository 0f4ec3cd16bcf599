import { type CronItem, Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Log } from './log';

/** A feature's background work. Payloads carry ids only. `cron` is in UTC and fires on one server. */
export interface Jobs {
  tasks: TaskList;
  cron?: CronItem[];
  /** The flags of jobs that this server has no room for just now. They wait, or another server takes them. */
  refusedFlags?(): string[];
}

const CONCURRENT_JOBS = 6;

/** The library's messages quote errors and payloads, so only the fact and our view of the error pass. */
export const jobLogger = (log: Log) =>
  new Logger(({ taskIdentifier }) => (level, _message, meta) => {
    if (level === 'error') log.error({ task: taskIdentifier, err: meta?.error }, 'Background work failed');
  });

export function startJobs(pool: pg.Pool, log: Log, jobs: Jobs[]) {
  return run({
    pgPool: pool,
    logger: jobLogger(log),
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    forbiddenFlags: () => jobs.flatMap((feature) => feature.refusedFlags?.() ?? []),
    taskList: Object.assign({}, ...jobs.map((feature) => feature.tasks)),
    parsedCronItems: parseCronItems(jobs.flatMap((feature) => feature.cron ?? [])),
  });
}
