import * as z from 'zod';
import { newRegionSchema, regionSchema, regionSummarySchema } from '../../../domain/alerts/regions';
import { pageOf, pageQuerySchema } from '../../../domain/paging';
import { forbidden } from '../../core/errors';
import type { Member } from '../../core/http/access';
import { route } from '../../core/http/route';
import { PAGE_LIMIT, readCursor, toPage } from '../../core/paging';
import type { Feature } from '../../core/services';
import type { Services } from '../../maritime/services';
import * as queries from './queries';
import { REGION_CHANGED, requireRegion, searchRegions } from './regions';

const params = z.object({ id: z.string().max(200) });

export function regionsFeature(services: Services): Feature {
  const { db, signals, rooms } = services;

  async function requireEditable(caller: Member, id: string) {
    const region = await requireRegion(services, caller.teamId, id);
    if (region.source !== 'team') throw forbidden('A built-in region cannot be changed');
    if (region.createdBy !== caller.userId && caller.role !== 'admin') {
      throw forbidden("Only the region's creator or an admin can change or delete it");
    }
    return region;
  }

  async function announce({ teamId }: Member, id: string) {
    await signals.send(REGION_CHANGED, id);
    rooms.toTeam(teamId, 'region:changed', { id });
  }

  const routes = [
    route(
      'GET /regions',
      {
        summary: "The team's regions, the built-in sea areas and the layers' areas",
        access: 'member',
        query: pageQuerySchema.extend({ q: z.string().trim().max(100).default('') }),
        answer: pageOf(regionSummarySchema),
      },
      async ({ caller, query }) => {
        const start = readCursor(query.cursor, z.int().min(0)) ?? 0;
        const found = await searchRegions(services, caller.teamId, query.q);
        return toPage(found.slice(start, start + PAGE_LIMIT), last => found.indexOf(last) + 1);
      },
    ),

    route(
      'POST /regions',
      { summary: 'Draw a region', access: 'member', body: newRegionSchema, answer: regionSchema },
      async ({ caller, body }) => {
        const region = await queries.insertRegion(db, caller, body);
        await announce(caller, region.id);
        return region;
      },
    ),

    route(
      'GET /regions/:id',
      { summary: 'A region, with its outline', access: 'member', params, answer: regionSchema },
      ({ caller, params: { id } }) => requireRegion(services, caller.teamId, id),
    ),

    route(
      'PUT /regions/:id',
      {
        summary: 'Rename or redraw a region',
        access: 'member',
        params,
        body: newRegionSchema,
        answer: regionSchema,
      },
      async ({ caller, params: { id }, body }) => {
        const region = await requireEditable(caller, id);
        await queries.updateRegion(db, region.id, body);
        await announce(caller, region.id);
        return { ...region, ...body };
      },
    ),

    route(
      'DELETE /regions/:id',
      { summary: 'Delete a region, which disables its rules', access: 'member', params },
      async ({ caller, params: { id } }) => {
        const region = await requireEditable(caller, id);
        await queries.deleteRegion(db, region.id);
        await announce(caller, region.id);
      },
    ),
  ];
  return { routes };
}
