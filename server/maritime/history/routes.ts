import type { Feature } from '../../core/services';
import type { Services } from '../services';

export function historyFeature(_services: Services): Feature {
  // SCAFFOLD
  return { routes: [] };
}
