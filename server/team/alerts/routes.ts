import type { Services, WatchingFeature } from '../../maritime/services';
import { AlertMail } from './events/mail';
import { relayEvents } from './events/relay';
import { eventRoutes } from './events/routes';
import { alertWatcher } from './matching/watcher';
import { ruleRoutes } from './rules/routes';

export async function alertsFeature(services: Services): Promise<WatchingFeature> {
  const mail = new AlertMail(services);
  relayEvents(services);
  return {
    routes: [...eventRoutes(services), ...ruleRoutes(services)],
    watcher: alertWatcher(services, mail),
    stop: () => mail.close(),
  };
}
