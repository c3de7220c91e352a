import { kinks } from '@turf/kinks';
import * as z from 'zod';
import { wrapDegrees } from '../geo';

export const MOST_POINTS = 1000;
const TOO_MANY = 'Use at most 1,000 points';
const OFF_THE_MAP = 'Give each point as longitude (-180 to 180), then latitude (-90 to 90)';

type Points = number[][];

const pointSchema = z
  .array(z.number(OFF_THE_MAP), OFF_THE_MAP)
  .refine(([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90, {
    error: OFF_THE_MAP,
    abort: true,
  });

const samePlace = (a: number[], b: number[] | undefined) => a[0] === b?.[0] && a[1] === b[1];

/** A double tap makes one point. */
const pointsSchema = z
  .array(pointSchema, OFF_THE_MAP)
  .max(MOST_POINTS, { error: TOO_MANY, abort: true })
  .overwrite(points =>
    points.filter((point, i) => !samePlace(point, points[i - 1])).map(point => point.slice(0, 2)),
  );

const ringSchema = pointsSchema
  .overwrite(ring =>
    ring.length === 0 || samePlace(ring[0], ring.at(-1)) ? ring : [...ring, ring[0]],
  )
  .min(4, { error: 'A region needs at least three corners', abort: true });

/** The ring on a flat plane near `lon`, each side going the short way. */
const flatten = (ring: Points, lon: number): Points =>
  ring.map(([next, lat]) => [(lon = next + Math.round(lon + wrapDegrees(next - lon) - next)), lat]);

const doubleArea = (ring: Points) =>
  ring.slice(1).reduce((sum, [lon, lat], i) => sum + (lon - ring[i][0]) * (lat + ring[i][1]), 0);

function faultOf(polygons: Points[][]): string | undefined {
  if (polygons.flat(2).length > MOST_POINTS + polygons.flat().length) return TOO_MANY;
  for (const rings of polygons) {
    const coordinates = rings.map(ring => flatten(ring, rings[0][0][0]));
    if (kinks({ type: 'Polygon', coordinates }).features.length > 0) {
      return 'The outline crosses itself. Give the corners in order, round the edge';
    }
    if (Math.abs(doubleArea(coordinates[0])) < 1e-10) return 'The corners lie in a straight line';
  }
  return undefined;
}

const NO_OUTLINE = { error: 'A region needs an outline', abort: true };
const ringsSchema = z.array(ringSchema, NO_OUTLINE.error).min(1, NO_OUTLINE);

const refuse = (context: z.RefinementCtx, message: string | undefined) =>
  void (message && context.addIssue({ code: 'custom', message }));

const polygonSchema = z
  .object({ type: z.literal('Polygon'), coordinates: ringsSchema })
  .superRefine(({ coordinates }, context) => refuse(context, faultOf([coordinates])));

const multiPolygonSchema = z
  .object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(ringsSchema, NO_OUTLINE.error).min(1, NO_OUTLINE),
  })
  .superRefine(({ coordinates }, context) => refuse(context, faultOf(coordinates)));

export const areaSchema = z.discriminatedUnion(
  'type',
  [polygonSchema, multiPolygonSchema],
  'Give the region as a GeoJSON Polygon or MultiPolygon',
);
export type Area = z.infer<typeof areaSchema>;

const NO_LINE = 'A line needs two different points';

export const lineSchema = z.object(
  {
    type: z.literal('LineString', `${NO_LINE}, as a GeoJSON LineString`),
    coordinates: pointsSchema.min(2, NO_LINE),
  },
  NO_LINE,
);
export type Line = z.infer<typeof lineSchema>;
