import {
  type CronItem,
  Logger,
  makeWorkerUtils,
  parseCronItems,
  type Runner,
  run,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';
import type { Log } from './log';
import { StartupError } from './startup';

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

/** The library keeps for ever a job that has failed its last attempt. */
const queueUpkeep = (pool: pg.Pool, log: Log): Jobs => ({
  tasks: {
    async 'forget-failed-jobs'() {
      const queue = await makeWorkerUtils({ pgPool: pool, logger: jobLogger(log) });
      await queue.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] }).finally(queue.release);
    },
  },
  cron: [{ task: 'forget-failed-jobs', match: '41 2 * * *' }],
});

/** A runner whose first look fails remembers the failure, and would never take a job. */
const firstLookForWork = ({ events }: Runner) =>
  new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', () =>
      reject(new StartupError('PostgreSQL was lost while starting. Try again.')),
    );
  });

/**
 * The runner reconnects by itself. If it cannot record a job's end, it leaves that rejection unhandled,
 * which the process must survive; the job is then run again four hours later.
 */
export async function startJobs(pool: pg.Pool, log: Log, featureJobs: Jobs[]) {
  const jobs = [...featureJobs, queueUpkeep(pool, log)];
  const runner = await run({
    pgPool: pool,
    logger: jobLogger(log),
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    forbiddenFlags: () => jobs.flatMap((feature) => feature.refusedFlags?.() ?? []),
    taskList: Object.assign({}, ...jobs.map((feature) => feature.tasks)),
    parsedCronItems: parseCronItems(jobs.flatMap((feature) => feature.cron ?? [])),
  });
  await firstLookForWork(runner);
  return runner;
}
