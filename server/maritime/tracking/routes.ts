import type { Feature } from '../../core/services';
import type { Services } from '../services';
import type { Watcher } from './watcher';

export async function trackingFeature(_services: Services, _watchers: Watcher[]): Promise<Feature> {
  // SCAFFOLD
  return { routes: [] };
}
