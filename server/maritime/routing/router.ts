import type { Log } from '../../core/log';

// SCAFFOLD
export type SeaRouter = object;

/** Loads the sea graph from the cache folder, building it first if it is missing or outdated. */
export async function openRouter(_cacheDir: string, _log: Pick<Log, 'info'>): Promise<SeaRouter> {
  return {};
}
