import { portMarkersSchema } from '../../../domain/map/portMarkers';
import { fleetMarkersSchema, listMarkersSchema } from '../../../domain/map/vesselMarkers';
import { coverOf, viewportSchema } from '../../../domain/map/viewport';
import { gzippedJsonRoute } from '../../core/http/gzip';
import { route } from '../../core/http/route';
import type { Feature } from '../../core/services';
import { createFleetMarkers } from '../../maritime/markers/fleetMarkers';
import { FleetSnapshot } from '../../maritime/markers/fleetSnapshot';
import { createPortMarkers } from '../../maritime/markers/portMarkers';
import type { Services } from '../../maritime/services';
import { createListMarkers } from './listMarkers';

export function mapFeature(services: Services): Feature {
  const snapshot = new FleetSnapshot(services.vesselIndex);
  const fleetMarkers = createFleetMarkers(services, snapshot);
  const listMarkers = createListMarkers(services, snapshot);
  const portMarkers = createPortMarkers(services.ports);

  const routes = [
    gzippedJsonRoute(
      'GET /map/vessels',
      {
        summary: 'The vessels in a viewport, thinned where they crowd',
        access: 'user',
        cachesSession: true,
        query: viewportSchema,
        answer: fleetMarkersSchema,
      },
      ({ query }) => fleetMarkers(coverOf(query)),
    ),

    gzippedJsonRoute(
      'GET /map/lists',
      {
        summary: "The team's lists that are map layers, with their items in a viewport",
        access: 'member',
        query: viewportSchema,
        answer: listMarkersSchema,
      },
      ({ caller, query }) => listMarkers(caller.teamId, coverOf(query)),
    ),

    route(
      'GET /map/ports',
      {
        summary: 'The ports in a viewport and, close in, their areas',
        access: 'user',
        query: viewportSchema,
        answer: portMarkersSchema,
      },
      ({ query }) => portMarkers(coverOf(query)),
    ),
  ];
  return { routes };
}
