import * as z from 'zod';
import { decimalBetween, timeSchema } from '../input';
import { LAYER_KINDS } from './kinds';

export const layerKindSchema = z.enum(LAYER_KINDS, `The layers are ${LAYER_KINDS.join(', ')}`);

export const layerStatusSchema = z.object({
  kind: layerKindSchema,
  origin: z.enum(['builtIn', 'loaded', 'none']),
  source: z.string().nullable(),
  edition: z.string().nullable(),
  updatedAt: timeSchema.nullable().describe('The date of the data, not of its import'),
  outdated: z.boolean(),
  shades: z.array(z.string()).describe('The entries of the legend that are in use today'),
  version: z.string().describe('Changes whenever the tiles do'),
});
export type LayerStatus = z.infer<typeof layerStatusSchema>;

export const constraintSchema = z.object({
  id: z.string().nullable().describe('Names the area as an alert region'),
  kind: layerKindSchema,
  title: z.string(),
  constraintText: z.string(),
  shade: z.string().nullable(),
  approximate: z.boolean(),
  source: z.string(),
  edition: z.string().nullable(),
  updatedAt: timeSchema,
  outdated: z.boolean(),
});
export type Constraint = z.infer<typeof constraintSchema>;

export const MAX_TAP_RADIUS_NM = 300;

export const constraintQuerySchema = z.object({
  lat: decimalBetween(-90, 90, 'lat must be between -90 and 90'),
  lon: decimalBetween(-180, 180, 'lon must be between -180 and 180'),
  date: z.iso.date('date must look like 2027-03-01').optional().describe('Today, if left out'),
  radiusNm: decimalBetween(0, MAX_TAP_RADIUS_NM, `radiusNm must be 0 to ${MAX_TAP_RADIUS_NM}`)
    .optional()
    .describe('How near an incident or the middle of a wind farm must be'),
});
export type ConstraintQuery = z.infer<typeof constraintQuerySchema>;

export const routeWarningSchema = z.object({
  kind: layerKindSchema,
  title: z.string(),
  distanceNm: z.number().describe('Sailed inside the area'),
  text: z.string(),
});
export type RouteWarning = z.infer<typeof routeWarningSchema>;
