import type { Services, WatchingFeature } from '../services';

export async function callsFeature(_services: Services): Promise<WatchingFeature> {
  // SCAFFOLD
  return { routes: [], watcher: {} };
}
