import * as z from 'zod';
import {
  newPerformanceSchema,
  newRatesSchema,
  performanceSchema,
  ratesSchema,
} from '../../../domain/costs/teamFigures';
import { vesselParamsSchema } from '../../../domain/vessels/vessel';
import { route } from '../../core/http/route';
import type { Feature } from '../../core/services';
import type { Services } from '../../maritime/services';
import { requireVessel } from '../../maritime/vessels/describe';
import * as queries from './queries';
import { quoteRoutes } from './quoteRoutes';

export function costsFeature(services: Services): Feature {
  const { db, fleet, rooms } = services;
  const idOf = ({ imo }: { imo: string }) => requireVessel(fleet, imo).id;

  const routes = [
    ...quoteRoutes(services),

    route(
      'GET /vessels/:imo/performance',
      {
        summary: "The team's own speed and consumption for a ship",
        access: 'member',
        params: vesselParamsSchema,
        answer: z.object({ performance: performanceSchema.nullable() }),
      },
      async ({ caller, params }) => ({
        performance: (await queries.findPerformance(db, caller.teamId, idOf(params))) ?? null,
      }),
    ),

    route(
      'PUT /vessels/:imo/performance',
      {
        summary: "Set the team's speed and consumption for a ship",
        access: 'member',
        params: vesselParamsSchema,
        body: newPerformanceSchema,
        answer: performanceSchema,
      },
      async ({ caller, params, body }) => {
        const saved = await queries.savePerformance(db, caller.teamId, idOf(params), body);
        rooms.toTeam(caller.teamId, 'cost:changed', {});
        return saved;
      },
    ),

    route(
      'DELETE /vessels/:imo/performance',
      {
        summary: "Go back to a ship's default figures",
        access: 'member',
        params: vesselParamsSchema,
      },
      async ({ caller, params }) => {
        await queries.deletePerformance(db, caller.teamId, idOf(params));
        rooms.toTeam(caller.teamId, 'cost:changed', {});
      },
    ),

    route(
      'GET /allowance-rates',
      {
        summary: "The team's EU allowance price and euro exchange rate",
        access: 'member',
        answer: z.object({ rates: ratesSchema.nullable() }),
      },
      async ({ caller }) => ({ rates: (await queries.findRates(db, caller.teamId)) ?? null }),
    ),

    route(
      'PUT /allowance-rates',
      {
        summary: "Set the team's EU allowance price and euro exchange rate",
        access: 'member',
        body: newRatesSchema,
        answer: ratesSchema,
      },
      async ({ caller, body }) => {
        const saved = await queries.saveRates(db, caller.teamId, body);
        rooms.toTeam(caller.teamId, 'cost:changed', {});
        return saved;
      },
    ),
  ];
  return { routes };
}
