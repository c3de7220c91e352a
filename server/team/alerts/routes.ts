import type { Services, WatchingFeature } from '../../maritime/services';

export async function alertsFeature(_services: Services): Promise<WatchingFeature> {
  // SCAFFOLD
  return { routes: [], watcher: {} };
}
