import * as z from 'zod';
import { pageOf, pageQuerySchema } from '../paging';
import { unlessBlank } from '../vessels/filters';
import { sortOrderSchema } from '../vessels/search';
import { vesselSchema } from '../vessels/vessel';
import { type PortCall, portCallSchema } from './calls';

export const DEPARTURE_DAYS = 7;

/** The particulars by which any table of a port's ships can be sorted. */
export const SHIP_SORTS = ['name', 'segment', 'subSegment', 'dwt'] as const;
export type ShipSort = (typeof SHIP_SORTS)[number];

export const sortingBy = <Key extends string>(...keys: Key[]) => ({
  ...pageQuerySchema.shape,
  sort: unlessBlank(z.enum([...SHIP_SORTS, ...keys])),
  order: sortOrderSchema,
});

export const trafficViewSchema = z.enum(['in-port', 'departures', 'anchorage']);
export type TrafficView = z.infer<typeof trafficViewSchema>;

export const TRAFFIC_LABELS: Record<TrafficView, string> = {
  'in-port': 'In port',
  departures: 'Departures',
  anchorage: 'At anchorage',
};

export const trafficQuerySchema = z.object({
  view: trafficViewSchema.default('in-port'),
  serviceCraft: z.stringbool().default(false).describe('Include tugs, fishing boats and yachts'),
  stale: z.stringbool().default(false).describe('List the ships with a stale position instead'),
  ...sortingBy('arrivedAt', 'departedAt', 'stay'),
});
export type TrafficQuery = z.output<typeof trafficQuerySchema>;

const trafficRowSchema = portCallSchema.extend({ vessel: vesselSchema });
export type TrafficRow = z.infer<typeof trafficRowSchema>;

export const trafficSchema = pageOf(trafficRowSchema).extend({
  total: z.number(),
  serviceCraftCount: z.number(),
  staleCount: z.number(),
});
export type Traffic = z.infer<typeof trafficSchema>;

/** How long a call lasted, or has lasted by `until`. */
export const stayMs = (call: Pick<PortCall, 'arrivedAt' | 'departedAt'>, until: number): number =>
  Math.max(0, (call.departedAt ? Date.parse(call.departedAt) : until) - Date.parse(call.arrivedAt));
