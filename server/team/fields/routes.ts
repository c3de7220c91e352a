import type { Feature } from '../../core/services';
import type { Services } from '../../maritime/services';

export function fieldsFeature(_services: Services): Feature {
  // SCAFFOLD
  return { routes: [] };
}
