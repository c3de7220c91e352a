import { portMarkersSchema } from '../../../domain/map/portMarkers';
import { fleetMarkersSchema, listMarkersSchema } from '../../../domain/map/vesselMarkers';
import { coverOf, viewportSchema } from '../../../domain/map/viewport';
import { JSON_TYPE, sendGzipped, withResponseSchema } from '../../core/http/gzip';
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
    withResponseSchema(
      fleetMarkersSchema,
      route(
        'GET /map/vessels',
        {
          summary: 'The vessels in a viewport, thinned where they crowd',
          access: 'user',
          cachesSession: true,
          query: viewportSchema,
          gives: JSON_TYPE,
        },
        async ({ query, response }) =>
          sendGzipped(response, JSON_TYPE, await fleetMarkers(coverOf(query))),
      ),
    ),

    withResponseSchema(
      listMarkersSchema,
      route(
        'GET /map/lists',
        {
          summary: "The team's lists that are map layers, with their items in a viewport",
          access: 'member',
          query: viewportSchema,
          gives: JSON_TYPE,
        },
        async ({ caller, query, response }) =>
          sendGzipped(response, JSON_TYPE, await listMarkers(caller.teamId, coverOf(query))),
      ),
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
