import * as z from 'zod';

export const portMarkerSchema = z
  .tuple([z.string(), z.number(), z.number(), z.string()])
  .describe('Locode, longitude, latitude and name');
export type PortMarker = z.infer<typeof portMarkerSchema>;

const areaOutlineSchema = z.object({
  kind: z.string(),
  approximate: z.boolean(),
  polygons: z.array(z.array(z.array(z.array(z.number())))).describe('As in a GeoJSON MultiPolygon'),
});
export type AreaOutline = z.infer<typeof areaOutlineSchema>;

export const portMarkersSchema = z.object({
  ports: z.array(portMarkerSchema).describe('Major ports first'),
  areas: z.array(areaOutlineSchema),
});
export type PortMarkers = z.infer<typeof portMarkersSchema>;
