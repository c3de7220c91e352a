import { randomUUID } from 'node:crypto';
import { certainShare, type Ets, etsOf } from '../../../domain/routes/ets';
import { figuresOf, type Sailing, toNearestKilo } from '../../../domain/routes/figures';
import {
  type RouteRequest,
  routeRequestSchema,
  type RouteResult,
  routeResultSchema,
  type RouteVariant,
} from '../../../domain/routes/route';
import { isoTime } from '../../../domain/time';
import { route } from '../../core/http/route';
import type { Feature } from '../../core/services';
import type { LayerIndex } from '../layers/layerIndex';
import type { Services } from '../services';
import { toPolyline } from './polyline';
import type { SeaRoute } from './router';
import { resolveVoyage } from './voyage';

function variantOf(found: SeaRoute, sailing: Sailing, ets: Ets, layers: LayerIndex): RouteVariant {
  const distanceNm = Math.round(found.distanceNm * 100) / 100;
  const figures = figuresOf(distanceNm, sailing);
  const owedShare = certainShare(ets, 'owedShare');
  return {
    distanceNm,
    ...figures,
    etsShare: certainShare(ets, 'share'),
    allowancesT: owedShare === null ? null : toNearestKilo(owedShare * figures.co2eT),
    ...layers.alongRoute(found.points, sailing.departAt, sailing.speedKn),
    via: found.via,
    polyline: toPolyline(found.points),
  };
}

async function calculate(services: Services, request: RouteRequest): Promise<RouteResult> {
  const voyage = await resolveVoyage(services, request);
  const { vessel, ship, from, to, speedKn, consumptionTPerDay, grade } = voyage;
  const { avoid, allow } = request;
  const { routes, leftOut } = services.router.alternatives(from, to, { avoid, allow, ship });
  const ets = etsOf({ ...voyage, ship: vessel?.particulars });
  return {
    id: randomUUID(),
    imo: vessel?.imo ?? null,
    vesselId: vessel?.id ?? null,
    fromLocode: voyage.origin?.locode ?? null,
    destLocode: voyage.destination?.locode ?? null,
    lastPortLocode: voyage.lastPort?.locode ?? null,
    departUtc: isoTime(voyage.departAt),
    speedKn,
    consumptionTPerDay,
    grade,
    variants: routes.map(found => variantOf(found, voyage, ets, services.layers)),
    leftOut,
    ets,
  };
}

export const routingFeature = (services: Services): Feature => ({
  routes: [
    route(
      'POST /routes',
      {
        summary: 'Up to three sea routes, with distance, ETA, fuel, CO₂ and EU ETS',
        access: 'user',
        body: routeRequestSchema,
        answer: routeResultSchema,
      },
      ({ body }) => calculate(services, body),
    ),
  ],
});
