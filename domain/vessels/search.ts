import * as z from 'zod';
import { pageOf, pageQuerySchema } from '../paging';
import { countOf } from '../text';
import { type Hidden, hiddenSchema, unlessBlank, vesselFilterSchema } from './filters';
import { statusLabel } from './status';
import { type Vessel, vesselSchema } from './vessel';

export const VESSEL_SORTS = [
  'name',
  'imo',
  'flag',
  'segment',
  'subSegment',
  'loaM',
  'beamM',
  'draftM',
  'dwt',
  'yearBuilt',
  'status',
] as const;
export type VesselSort = (typeof VESSEL_SORTS)[number];

export const vesselSortValue = (vessel: Vessel, key: VesselSort) =>
  key === 'status' ? statusLabel(vessel.position) : vessel[key];

export const sortOrderSchema = unlessBlank(z.enum(['asc', 'desc']));

export const vesselSearchSchema = vesselFilterSchema.safeExtend({
  ...pageQuerySchema.shape,
  sort: unlessBlank(z.enum(VESSEL_SORTS)).describe('Without it: best match first, then by name'),
  order: sortOrderSchema,
});
export type VesselSearch = z.output<typeof vesselSearchSchema>;

export const vesselResultsSchema = pageOf(vesselSchema).extend({
  total: z.number(),
  hidden: hiddenSchema,
});
export type VesselResults = z.infer<typeof vesselResultsSchema>;

/** "1 vessel hidden: year built unknown". */
export const describeHidden = ({ count, unknown }: Hidden): string | undefined =>
  count > 0 ? `${countOf(count, 'vessel')} hidden: ${unknown.join(' or ')} unknown` : undefined;
