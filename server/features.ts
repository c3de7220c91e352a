import type { Feature } from './core/services';
import { arrivalsFeature } from './maritime/arrivals/routes';
import { basemapFeature } from './maritime/basemap/routes';
import { bunkersFeature } from './maritime/bunkers/routes';
import { callsFeature } from './maritime/calls/routes';
import { healthFeature } from './maritime/health/routes';
import { historyFeature } from './maritime/history/routes';
import { layersFeature } from './maritime/layers/routes';
import { portsFeature } from './maritime/ports/routes';
import { routingFeature } from './maritime/routing/routes';
import type { Services } from './maritime/services';
import { sourcesFeature } from './maritime/sources/routes';
import { trackingFeature } from './maritime/tracking/routes';
import { vesselsFeature } from './maritime/vessels/routes';
import { voyageFeature } from './maritime/voyage/routes';
import { accountsFeature } from './team/accounts/routes';
import { alertsFeature } from './team/alerts/routes';
import { costsFeature } from './team/costs/routes';
import { fieldsFeature } from './team/fields/routes';
import { listsFeature } from './team/lists/routes';
import { mapFeature } from './team/map/routes';
import { mediaFeature } from './team/media/routes';
import { membersFeature } from './team/members/routes';
import { watchMerges } from './team/merges/watcher';
import { notesFeature } from './team/notes/routes';
import { offlineFeature } from './team/offline/routes';
import { recordsFeature } from './team/records/routes';
import { regionsFeature } from './team/regions/routes';
import { reportsFeature } from './team/reports/routes';
import { sheetsFeature } from './team/sheets/routes';
import { supportFeature } from './team/support/routes';
import { tasksFeature } from './team/tasks/routes';

const INDEPENDENT: ((services: Services) => Feature | Promise<Feature>)[] = [
  // Express tries routes in order, and clients poll the map.
  mapFeature,
  healthFeature,
  basemapFeature,
  vesselsFeature,
  historyFeature,
  portsFeature,
  arrivalsFeature,
  routingFeature,
  layersFeature,
  bunkersFeature,
  sourcesFeature,
  mediaFeature,
  notesFeature,
  recordsFeature,
  offlineFeature,
  tasksFeature,
  reportsFeature,
  fieldsFeature,
  sheetsFeature,
  costsFeature,
  regionsFeature,
  supportFeature,
  accountsFeature,
  membersFeature,
  listsFeature,
];

/** In starting order. Tracking starts last and stops first, so its watchers miss nothing. */
export async function createFeatures(services: Services): Promise<Feature[]> {
  // Each report reaches the watchers in this order.
  const watching = [
    await callsFeature(services),
    await voyageFeature(services),
    await alertsFeature(services),
  ];
  const watchers = [...watching.map(feature => feature.watcher), watchMerges(services)];
  return [
    ...(await Promise.all(INDEPENDENT.map(create => create(services)))),
    ...watching,
    await trackingFeature(services, watchers),
  ];
}
