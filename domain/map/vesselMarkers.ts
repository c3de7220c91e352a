import * as z from 'zod';
import type { LatLon } from '../geo';
import { timeSchema } from '../input';
import { SEGMENT_LEGEND, segmentColour, STALE_COLOUR } from '../vessels/segments';
import { portMarkerSchema } from './portMarkers';

export const MARKER_SHAPES = ['dot', 'hull', 'arrow'] as const;
const [DOT, HULL, ARROW] = MARKER_SHAPES.keys();

/** Names are sent and drawn from this zoom on. */
export const NAMES_FROM_ZOOM = 8;
const UNDER_WAY_KN = 1;

const vesselMarkerSchema = z
  .tuple([z.string(), z.number(), z.number(), z.int(), z.int(), z.int(), z.string().optional()])
  .describe(
    'Id, longitude, latitude, shape (0 dot, 1 hull, 2 arrow), rotation in degrees, ' +
      `legend entry (${SEGMENT_LEGEND.map(({ label }, index) => `${index} ${label}`).join(', ')}) ` +
      `and, from zoom ${NAMES_FROM_ZOOM}, name`,
  );
export type VesselMarker = z.infer<typeof vesselMarkerSchema>;

export const fleetMarkersSchema = z.object({
  asOf: timeSchema,
  fleetSize: z.int().describe('Vessels with a position, anywhere'),
  source: z.string().nullable(),
  feedSilentSince: timeSchema.nullable(),
  markers: z.array(vesselMarkerSchema),
});
export type FleetMarkers = z.infer<typeof fleetMarkersSchema>;

export const listMarkersSchema = z.object({
  lists: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      colour: z.string(),
      vessels: z.array(vesselMarkerSchema),
      ports: z.array(portMarkerSchema),
    }),
  ),
});
export type ListMarkers = z.infer<typeof listMarkersSchema>;
export type ListLayer = ListMarkers['lists'][number];

interface Motion extends LatLon {
  sogKn: number | null;
  cogDeg: number | null;
  headingDeg: number | null;
}

/** A course means nothing when the ship lies still, so then only her heading turns the marker. */
function poseOf({ sogKn, cogDeg, headingDeg }: Motion): [shape: number, rotation: number] {
  const course = cogDeg ?? headingDeg;
  if ((sogKn ?? 0) >= UNDER_WAY_KN && course !== null) return [ARROW, Math.round(course)];
  return headingDeg === null ? [DOT, 0] : [HULL, Math.round(headingDeg)];
}

const LEGEND_ENTRIES = new Map(SEGMENT_LEGEND.map(({ colour }, index) => [colour, index]));

interface Identity {
  id: string;
  name: string | null;
  segment: string | null;
  stale: boolean;
}

/** From far off, a marker has no name and is placed to about 100 m. */
export function vesselMarker(vessel: Identity, motion: Motion, close = true): VesselMarker {
  const { id, name, segment, stale } = vessel;
  const scale = close ? 1e5 : 1e3;
  const lon = Math.round(motion.lon * scale) / scale;
  const lat = Math.round(motion.lat * scale) / scale;
  const [shape, rotation] = poseOf(motion);
  const entry = LEGEND_ENTRIES.get(stale ? STALE_COLOUR : segmentColour(segment)) ?? 0;
  const marker: VesselMarker = [id, lon, lat, shape, rotation, entry];
  if (close && name) marker.push(name);
  return marker;
}
