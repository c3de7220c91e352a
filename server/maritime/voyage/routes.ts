import type { Services, WatchingFeature } from '../services';

export async function voyageFeature(_services: Services): Promise<WatchingFeature> {
  // SCAFFOLD
  return { routes: [], watcher: {} };
}
