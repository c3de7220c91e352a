import type { MultiPolygon } from 'geojson';
import * as z from 'zod';

export const tradeSchema = z.enum(['container', 'tanker', 'bulk', 'gas', 'passenger']);
export type Trade = z.infer<typeof tradeSchema>;

export const MINOR_RANK = 4;

export const portSchema = z.object({
  locode: z.string(),
  name: z.string(),
  country: z.string(),
  lat: z.number(),
  lon: z.number(),
  timeZone: z.string(),
  aliasCodes: z.array(z.string()),
  aliasNames: z.array(z.string()),
  parentLocode: z.string().nullable().describe('The port that this terminal belongs to'),
  rank: z.number().describe('1 for a world hub, 2 major, 3 regional, 4 minor or unknown'),
  trades: z.array(tradeSchema),
});
export type Port = z.infer<typeof portSchema>;

const multiPolygonSchema: z.ZodType<MultiPolygon> = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(z.array(z.array(z.number())))),
});

export const portAreaSchema = z.object({
  kind: z.enum(['berth', 'anchorage', 'mixed']).describe('A mixed area holds both'),
  source: z.enum(['imported', 'learned', 'approximate']),
  name: z.string().nullable(),
  geometry: multiPolygonSchema,
});
export type PortArea = z.infer<typeof portAreaSchema>;

const portNameSchema = portSchema.pick({ locode: true, name: true });

export const portDetailSchema = portSchema.extend({
  parent: portNameSchema.nullable(),
  terminals: z.array(portNameSchema),
  anchoragePolygon: multiPolygonSchema.describe('Every area in which a ship can count as anchored'),
  areas: z.array(portAreaSchema),
});
export type PortDetail = z.infer<typeof portDetailSchema>;

/** The code under which a port's traffic and alerts are counted: a terminal's is its parent's. */
export const trafficLocode = (port: Port): string => port.parentLocode ?? port.locode;
