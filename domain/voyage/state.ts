import * as z from 'zod';
import { timeSchema } from '../input';
import { passageIdSchema } from '../routes/passages';

export const loadConditionSchema = z.enum(['ballast', 'laden', 'unknown']);
export type LoadCondition = z.infer<typeof loadConditionSchema>;

const predictionSchema = z.object({
  confidence: z.enum(['high', 'medium', 'low']),
  basis: z.enum(['reported', 'ownCalls', 'similarShips', 'course']),
  reason: z.string(),
});
export type Prediction = z.infer<typeof predictionSchema>;

const etaBasisSchema = z.object({
  distanceNm: z.number(),
  via: z.array(passageIdSchema),
  speedKn: z.number(),
  speedAssumed: z.boolean().describe('She has not been seen under way'),
  stopped: z.boolean().describe('The ETA supposes that she sails now'),
});
export type EtaBasis = z.infer<typeof etaBasisSchema>;

const maybeLocode = z.string().nullable();

export const vesselStateSchema = z.object({
  imo: z.number().nullable(),
  currentPortLocode: maybeLocode,
  currentPortSince: timeSchema.nullable(),
  lastPortLocode: maybeLocode,
  lastPortDepartedAt: timeSchema.nullable(),
  reportedDest: z.string().nullable().describe('As typed. Known even without a position'),
  reportedDestLocode: maybeLocode.describe('The port that the typed destination names'),
  reportedDestLeftOver: z.boolean().describe('The text seems to belong to an earlier voyage'),
  reportedEta: timeSchema.nullable(),
  reportedEtaPassed: z.boolean(),
  predictedDestLocode: maybeLocode,
  prediction: predictionSchema.nullable(),
  etaPredicted: timeSchema.nullable().describe('Calculated, to the predicted destination'),
  etaBasis: etaBasisSchema.nullable(),
  draughtM: z.number().nullable(),
  loadCondition: loadConditionSchema,
  portNames: z.record(z.string(), z.string()).describe('The name of each port above, by locode'),
});
export type VesselState = z.infer<typeof vesselStateSchema>;
