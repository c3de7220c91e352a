import type { Log } from '../../core/log';

/** Builds whatever the base map keeps in the cache folder, if it is missing or outdated. */
export async function prepareBasemap(_cacheDir: string, _log: Pick<Log, 'info'>): Promise<void> {
  // SCAFFOLD
}
