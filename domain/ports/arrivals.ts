import * as z from 'zod';
import { timeSchema } from '../input';
import { pageOf } from '../paging';
import { defaultSpeed, speedSchema } from '../routes/figures';
import { passageIdSchema } from '../routes/passages';
import { hiddenSchema, splitChoices, unlessBlank, vesselFilterSchema } from '../vessels/filters';
import { vesselSchema } from '../vessels/vessel';
import { loadConditionSchema } from '../voyage/state';
import { sortingBy } from './traffic';

export const WAIT_DAYS = 30;
export const TREND_DAYS = 7;
export const REACH_SPEED_KN = defaultSpeed(null);

const arrivalSchema = z.object({
  vessel: vesselSchema,
  distanceNm: z.number().describe('By sea'),
  etaUtc: timeSchema.describe('Calculated'),
  loadCondition: loadConditionSchema,
});
export type Arrival = z.infer<typeof arrivalSchema>;

const expectedArrivalSchema = arrivalSchema.extend({
  predicted: z.boolean().describe('She does not report this port herself'),
  reportedEta: timeSchema.nullable(),
});
export type ExpectedArrival = z.infer<typeof expectedArrivalSchema>;

export const expectedQuerySchema = z.object(sortingBy('distanceNm', 'etaUtc'));
export type ExpectedQuery = z.output<typeof expectedQuerySchema>;

export const expectedSchema = pageOf(expectedArrivalSchema).extend({ total: z.number() });
export type Expected = z.infer<typeof expectedSchema>;

const NO_DEADLINE = 'Give "by" as a date or an ISO time, such as 2027-03-05T18:00:00Z';

/** Adds what a shorter form leaves out: the time of day, the seconds and the zone. */
const completeTime = (text: string) =>
  text
    .replace(/^[\d-]{10}$/, '$&T23:59:59')
    .replace(/T\d\d:\d\d(?!:)/, '$&:00')
    .replace(/T[\d:.]+$/, '$&Z');

const deadlineSchema = z
  .string(NO_DEADLINE)
  .transform(completeTime)
  .pipe(z.iso.datetime({ offset: true, error: NO_DEADLINE }))
  .describe('A time, or a date, which means the end of that day in UTC');

export const reachQuerySchema = vesselFilterSchema.safeExtend({
  ...expectedQuerySchema.shape,
  by: deadlineSchema,
  speedKn: unlessBlank(speedSchema).describe(`${REACH_SPEED_KN} by default`),
  avoid: unlessBlank(
    z.string().max(500).transform(splitChoices).pipe(z.array(passageIdSchema)),
  ).describe('Passages, separated by commas'),
  ids: z.stringbool().default(false).describe('Adds `vesselIds`'),
});
export type ReachQuery = z.output<typeof reachQuerySchema>;

export const reachSchema = pageOf(arrivalSchema).extend({
  total: z.number(),
  hidden: hiddenSchema,
  vesselIds: z.array(z.string()).optional().describe('Of the whole answer, in its order'),
});
export type Reach = z.infer<typeof reachSchema>;

const waitSchema = z.object({
  atAnchor: z.number(),
  medianWaitHours: z
    .number()
    .nullable()
    .describe(`At anchor before berthing, over ${WAIT_DAYS} days`),
  trendHours: z
    .number()
    .nullable()
    .describe(`The median of the last ${TREND_DAYS} days less that of the days before`),
  sampleSize: z.number(),
});
export type Wait = z.infer<typeof waitSchema>;

export const queueSchema = waitSchema.extend({
  segments: z.array(waitSchema.extend({ segment: z.string().nullable() })),
});
export type Queue = z.infer<typeof queueSchema>;
