import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Log } from './core/log';
import { prepareShore } from './maritime/ports/shore';
import { openRouter } from './maritime/routing/router';

async function buildBasemapInChildProcess(cacheDir: string): Promise<void> {
  const [exitCode] = await once(fork('server/buildBasemap.ts', [cacheDir]), 'exit');
  if (exitCode !== 0) throw new Error(`server/buildBasemap.ts exited with code ${exitCode}`);
}

/** Builds the data that is derived from npm packages, so that no start has to wait for it. */
export async function prepareCaches(cacheDir: string, log: Pick<Log, 'info'>): Promise<void> {
  await Promise.all([
    buildBasemapInChildProcess(cacheDir),
    prepareShore(cacheDir),
    openRouter(cacheDir, log),
  ]);
}
