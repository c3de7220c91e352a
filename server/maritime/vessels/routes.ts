import { vesselResultsSchema, vesselSearchSchema } from '../../../domain/vessels/search';
import { vesselDetailSchema, vesselParamsSchema } from '../../../domain/vessels/vessel';
import { route } from '../../core/http/route';
import { PAGE_LIMIT, readCursor, toPage } from '../../core/paging';
import type { Feature } from '../../core/services';
import type { Services } from '../services';
import { describeVessel, requireVessel } from './describe';
import { describeDetail } from './detail';
import { inOrder, standingSchema } from './order';
import { selectSlots } from './select';

export function vesselsFeature(services: Services): Feature {
  const routes = [
    route(
      'GET /vessels/search',
      {
        summary: 'Find vessels by name, IMO or MMSI, and by their particulars',
        access: 'viewer',
        query: vesselSearchSchema,
        answer: vesselResultsSchema,
      },
      async ({ caller, query }) => {
        const { sort, order } = query;
        const after = readCursor(query.cursor, standingSchema);
        const selection = await selectSlots(services, caller.teamId, query);
        const now = services.now();
        const wanted = { sort, order, now, after, limit: PAGE_LIMIT };
        const found = inOrder(services.vesselIndex, selection, wanted);
        const { items, next } = toPage(found, ({ vessel, ...standing }) => standing);
        return {
          items: items.map(({ vessel }) => describeVessel(vessel, now)),
          next,
          total: selection.slots.length,
          hidden: selection.hidden,
        };
      },
    ),

    route(
      'GET /vessels/:imo',
      {
        summary: 'A vessel, with her position and voyage',
        access: 'user',
        params: vesselParamsSchema,
        answer: vesselDetailSchema,
      },
      ({ params }) => describeDetail(services, requireVessel(services.fleet, params.imo)),
    ),
  ];
  return { routes };
}
