import * as z from 'zod';
import { requiredText } from '../input';
import { areaSchema } from './geometry';

export const newRegionSchema = z.object({
  name: requiredText(60, 'Enter a name for the region'),
  geometry: areaSchema,
});
export type NewRegion = z.output<typeof newRegionSchema>;

export const regionSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  source: z.enum(['team', 'sea', 'layer']),
  caption: z.string().describe('What kind of region it is, in words'),
  createdBy: z.string().nullable(),
});
export type RegionSummary = z.infer<typeof regionSummarySchema>;

export const regionSchema = regionSummarySchema.extend({ geometry: areaSchema });
export type Region = z.infer<typeof regionSchema>;
