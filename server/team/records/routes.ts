import type { Feature } from '../../core/services';
import type { Services } from '../../maritime/services';

export function recordsFeature(_services: Services): Feature {
  // SCAFFOLD
  return { routes: [] };
}
