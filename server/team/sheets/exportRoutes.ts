import { idParamsSchema } from '../../../domain/input';
import { listOrderSchema } from '../../../domain/lists';
import { vesselSearchSchema } from '../../../domain/vessels/search';
import { vesselParamsSchema, vesselTitle } from '../../../domain/vessels/vessel';
import { type Route, route } from '../../core/http/route';
import { sendCsv } from '../../core/tables';
import { streamInSlices } from '../../core/timeSlices';
import { describePoint, readTrackWindow, trackWindowSchema } from '../../maritime/history/describe';
import type { Services } from '../../maritime/services';
import { describeVessel, requireVessel } from '../../maritime/vessels/describe';
import { inOrder } from '../../maritime/vessels/order';
import { selectSlots } from '../../maritime/vessels/select';
import { listFields } from '../fields/queries';
import { getOrderedIds } from '../lists/itemPages';
import { itemDescriber } from '../lists/items';
import { requireList } from '../lists/lists';
import { itemColumns, TRACK_COLUMNS } from './csvColumns';

const gives = 'text/csv';

/** A search may answer the whole fleet, which is too many sea routes to work out. */
const NO_FORECAST = { forecast: false };

export function exportRoutes(services: Services): Route[] {
  const { db, now } = services;
  return [
    route(
      'GET /lists/:id/export.csv',
      {
        summary: "A list as a table, with the team's fields",
        access: 'member',
        params: idParamsSchema,
        query: listOrderSchema,
        gives,
      },
      async ({ caller, params, query, response }) => {
        const list = await requireList(db, caller.teamId, params.id);
        const columns = itemColumns(list.type, await listFields(db, caller.teamId, list.type));
        const ids = await getOrderedIds(services, list, query);
        const describe = await itemDescriber(services, caller.teamId, list.type, ids);
        await sendCsv(response, list.name, columns, streamInSlices(ids, describe));
      },
    ),

    route(
      'GET /vessels/search/export.csv',
      {
        summary: "Every result of a search as a table, with the team's fields",
        access: 'viewer',
        query: vesselSearchSchema,
        gives,
      },
      async ({ caller: { teamId }, query, response }) => {
        const fields = teamId ? await listFields(db, teamId, 'vessel') : [];
        const describe = await itemDescriber(services, teamId, 'vessel');
        const selection = await selectSlots(services, teamId, query);
        const { sort, order } = query;
        const found = inOrder(services.vesselIndex, selection, { sort, order, now: now() });
        const rows = streamInSlices(found, ({ vessel }) => describe(vessel.id, NO_FORECAST));
        await sendCsv(response, 'Vessels', itemColumns('vessel', fields, NO_FORECAST), rows);
      },
    ),

    route(
      'GET /vessels/:imo/track.csv',
      {
        summary: "A vessel's track as a table",
        access: 'user',
        params: vesselParamsSchema,
        query: trackWindowSchema,
        gives,
      },
      async ({ params, query, response }) => {
        const vessel = requireVessel(services.fleet, params.imo);
        const name = `${vesselTitle(describeVessel(vessel, now()))} track`;
        const track = await readTrackWindow(services, vessel, query);
        await sendCsv(response, name, TRACK_COLUMNS, track.map(describePoint));
      },
    ),
  ];
}
