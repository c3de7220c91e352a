import type { Log } from './core/log';
import { prepareBasemap } from './maritime/basemap/prepare';
import { prepareShore } from './maritime/ports/shore';
import { openRouter } from './maritime/routing/router';

/** Builds the data that is derived from npm packages, so that no start has to wait for it. */
export async function prepareCaches(cacheDir: string, log: Pick<Log, 'info'>): Promise<void> {
  await prepareBasemap(cacheDir, log);
  await prepareShore(cacheDir);
  await openRouter(cacheDir, log);
}
