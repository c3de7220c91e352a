import type { Feature } from '../../core/services';
import type { Services } from '../../maritime/services';

export function sheetsFeature(_services: Services): Feature {
  // SCAFFOLD
  return { routes: [] };
}
