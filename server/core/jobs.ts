import { Logger, parseCronItems, run } from 'graphile-worker';
import { DAY } from '../../domain/time';
import type { Db, Pool } from './database';
import type { Log } from './log';

/** Work that one of the server processes runs, on a schedule or when queued. */
export interface Job {
  name: string;
  /** A cron pattern in UTC. A run missed while every server was down is made up. */
  schedule?: string;
  run(payload: unknown, helpers: { abortSignal: AbortSignal }): Promise<void>;
}

export const jobLogger = (log: Log) =>
  new Logger(() => (level, message) => log[level === 'error' ? 'error' : 'debug'](message));

/** Queues a job, unless the same one is already waiting. */
export async function queueJob(db: Db, name: string, payload: object = {}): Promise<void> {
  const json = JSON.stringify(payload);
  await db.query(
    'SELECT graphile_worker.add_job($1, $2::json, job_key := md5($3), max_attempts := 5)',
    [name, json, name + json],
  );
}

export async function runJobs(pgPool: Pool, log: Log, jobs: Job[]): Promise<() => Promise<void>> {
  const scheduled = jobs.flatMap(({ name, schedule }) =>
    schedule
      ? [{ task: name, match: schedule, options: { backfillPeriod: DAY, jobKey: name } }]
      : [],
  );
  const runner = await run({
    pgPool,
    concurrency: 2,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 500,
    logger: jobLogger(log),
    taskList: Object.fromEntries(jobs.map(job => [job.name, job.run])),
    parsedCronItems: parseCronItems(scheduled),
  });
  return () => runner.stop();
}
