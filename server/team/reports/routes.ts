import type { Feature } from '../../core/services';
import type { Services } from '../../maritime/services';

export function reportsFeature(_services: Services): Feature {
  // SCAFFOLD
  return { routes: [] };
}
