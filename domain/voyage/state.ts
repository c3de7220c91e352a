import * as z from 'zod';
import { timeSchema } from '../input';

export const loadConditionSchema = z.enum(['ballast', 'laden', 'unknown']);
export type LoadCondition = z.infer<typeof loadConditionSchema>;

export const vesselStateSchema = z.object({
  imo: z.number().nullable(),
  lastPortLocode: z.string().nullable(),
  reportedDestLocode: z.string().nullable(),
  predictedDestLocode: z.string().nullable(),
  loadCondition: loadConditionSchema,
  etaPredicted: timeSchema.nullable(),
});
export type VesselState = z.infer<typeof vesselStateSchema>;
