import type { Feature } from '../../core/services';
import type { Services } from '../services';

export function basemapFeature(_services: Services): Feature {
  // SCAFFOLD
  return { routes: [] };
}
