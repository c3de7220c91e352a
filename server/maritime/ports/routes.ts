import type { Feature } from '../../core/services';
import type { Services } from '../services';

export function portsFeature(_services: Services): Feature {
  // SCAFFOLD
  return { routes: [] };
}
