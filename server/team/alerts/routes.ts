import type { Services, WatchingFeature } from '../../maritime/services';
import { AlertMail } from './events/mail';
import { eventRoutes } from './events/routes';
import { alertWatcher } from './matching/watcher';
import { ruleRoutes } from './rules/routes';

export async function alertsFeature(services: Services): Promise<WatchingFeature> {
  const mail = new AlertMail(services);
  return {
    routes: [...eventRoutes(services), ...ruleRoutes(services)],
    watcher: alertWatcher(services, ({ event, ownerId, email }) => {
      services.rooms.toUser(ownerId, 'alert:event', event);
      if (email) mail.add(ownerId, event);
    }),
    stop: () => mail.close(),
  };
}
