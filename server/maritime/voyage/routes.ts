import type { Services, WatchingFeature } from '../services';
import { learnHabits } from './learning';
import { voyagesOf } from './voyages';
import { voyageWatcher } from './watcher';

export async function voyageFeature(services: Services): Promise<WatchingFeature> {
  const { resolve, habits, destinationIndex } = voyagesOf(services);
  return {
    routes: [],
    watcher: voyageWatcher(resolve),
    ...learnHabits(services, habits, destinationIndex),
  };
}
