import type { Feature } from '../../core/services';
import type { Services } from '../../maritime/services';
import { contactRoutes } from './contactRoutes';
import { documentRoutes } from './documentRoutes';

export const recordsFeature = (services: Services): Feature => ({
  routes: [...documentRoutes(services), ...contactRoutes(services)],
});
