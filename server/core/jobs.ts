import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, SECOND } from '../../domain/time';
import type { Db, Pool } from './database';
import type { Log } from './log';

const RESTART_DELAY_MS = 2 * SECOND;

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

function startRunner(pgPool: Pool, log: Log, jobs: Job[]): Promise<Runner> {
  const scheduled = jobs.flatMap(({ name, schedule }) =>
    schedule
      ? [{ task: name, match: schedule, options: { backfillPeriod: DAY, jobKey: name } }]
      : [],
  );
  return run({
    pgPool,
    concurrency: 2,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 500,
    logger: jobLogger(log),
    taskList: Object.fromEntries(jobs.map(job => [job.name, job.run])),
    parsedCronItems: parseCronItems(scheduled),
    // Without batching, a failed write of a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs jobs until the returned function is called. A runner that exits on a database error is restarted. */
export async function runJobs(pgPool: Pool, log: Log, jobs: Job[]): Promise<() => Promise<void>> {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  const shutdownRequested = once(signal, 'abort');
  const logFailure = (err: unknown) => void log.warn({ err }, 'job runner failed');

  async function superviseRunner(runner: Runner | undefined) {
    for (;;) {
      await Promise.race([runner?.promise.catch(logFailure), shutdownRequested]);
      await Promise.race([sleep(RESTART_DELAY_MS, undefined, { ref: false }), shutdownRequested]);
      if (signal.aborted) break;
      runner = await startRunner(pgPool, log, jobs).catch(logFailure);
    }
    await runner?.stop().catch(logFailure);
  }

  const supervisor = superviseRunner(await startRunner(pgPool, log, jobs));
  return () => {
    shutdown.abort();
    return supervisor;
  };
}
