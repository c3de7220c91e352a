import * as z from 'zod';
import { gradeSchema } from '../bunkers/grades';
import { latLonSchema } from '../geo';
import { decimalBetween, timeSchema } from '../input';
import { routeWarningSchema } from '../layers/layer';
import { etsSchema } from './ets';
import { consumptionSchema, speedSchema } from './figures';
import { passageIdSchema } from './passages';

const locode = z.string().max(16).optional();
const passages = z
  .array(z.string().trim().toLowerCase().pipe(passageIdSchema))
  .max(100)
  .default([]);

const metres = (what: string, most: number) =>
  decimalBetween(0.1, most, `Enter a ${what} between 0.1 and ${most} m`)
    .optional()
    .describe("In place of the vessel's own");

export const routeRequestSchema = z
  .object({
    imo: z
      .union([z.int(), z.string().max(64)])
      .optional()
      .describe('Or her MMSI or id'),
    fromLocode: locode.describe("The start, in place of the vessel's position"),
    from: latLonSchema.optional(),
    destLocode: locode,
    to: latLonSchema.optional(),
    speedKn: speedSchema.optional().describe('By default her current speed, otherwise 12'),
    consumptionTPerDay: consumptionSchema
      .optional()
      .describe('By default what is typical of her sub-segment at that speed'),
    grade: gradeSchema.default('VLSFO'),
    avoid: passages,
    allow: passages.describe('Opens passages that are closed by default'),
    lastPortLocode: locode.describe('For the EU ETS. By default the start, or her last call'),
    portBeforeLocode: locode.describe("The call before a container ship's transhipment stop"),
    loaM: metres('length', 500),
    beamM: metres('beam', 130),
    draughtM: metres('draught', 30),
  })
  .check(({ value, issues }) => {
    const refuse = (field: string, message: string) =>
      issues.push({ code: 'custom', input: value, path: [field], message });
    const { imo, fromLocode, from, destLocode, to } = value;
    if (!imo && !fromLocode && !from) refuse('imo', 'Choose a vessel or a port to start from');
    if (!destLocode && !to) refuse('destLocode', 'Choose a destination');
    if (fromLocode && from) refuse('from', 'Give fromLocode or from, not both');
    if (destLocode && to) refuse('to', 'Give destLocode or to, not both');
  });
export type RouteRequest = z.infer<typeof routeRequestSchema>;

const lineSchema = z.array(z.array(z.number()));
const polylineSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
]);
export type Polyline = z.infer<typeof polylineSchema>;

const variantSchema = z.object({
  distanceNm: z.number().describe('The length of the polyline'),
  days: z.number(),
  etaUtc: timeSchema,
  fuelT: z.number(),
  co2T: z.number(),
  co2eT: z.number().describe('With methane and nitrous oxide'),
  etsShare: z.number().nullable().describe('0, 0.5 or 1; null when an end is not a known port'),
  allowancesT: z.number().nullable().describe('EU allowances owed, after exemptions'),
  ecaNm: z.number().describe('Sailed inside emission control areas'),
  warnings: z.array(routeWarningSchema),
  via: z.array(passageIdSchema).describe('In the order sailed'),
  polyline: polylineSchema.describe('Cut in two where it crosses 180°'),
});
export type RouteVariant = z.infer<typeof variantSchema>;

export const routeResultSchema = z.object({
  id: z.string(),
  imo: z.number().nullable(),
  vesselId: z.string().nullable(),
  fromLocode: z.string().nullable(),
  destLocode: z.string().nullable(),
  lastPortLocode: z.string().nullable(),
  departUtc: timeSchema,
  speedKn: z.number(),
  consumptionTPerDay: z.number(),
  grade: gradeSchema,
  variants: z.array(variantSchema).describe('One to three, shortest first'),
  leftOut: z
    .array(z.object({ passage: passageIdSchema, reason: z.string() }))
    .describe('Passages that would have served, had the ship fitted them'),
  ets: etsSchema,
});
export type RouteResult = z.infer<typeof routeResultSchema>;
